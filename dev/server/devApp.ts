import { createApp } from '@medunitsa/server/app';
import { setCounterSessionCookie } from '@medunitsa/server/counter/sessionCookie';
import type { ServerDependencies } from '@medunitsa/server/dependencies';
import { createRouter, type Router } from '@medunitsa/server/http/router';
import { cors } from 'hono/cors';
import { createDevRoutes } from './devRoutes';
import type { SmsInbox } from './smsInbox';

/** Opening this path signs the browser in to /counter with `pharmacyKey`. */
export function buildCounterSignInPath(pharmacyKey: string): string {
  return `/dev/counter/${pharmacyKey}`;
}

/** The real server, with the /dev routes and CORS for the pages of the Metro on `metroPort`. */
export function createDevApp(
  dependencies: ServerDependencies & { smsSender: SmsInbox },
  metroPort: number,
): Router {
  const serverApp = createApp(dependencies);
  const router = createRouter();
  router.use(
    cors({ origin: (_origin, c) => `http://${new URL(c.req.url).hostname}:${metroPort}` }),
  );
  router.route('/', createDevRoutes(dependencies.smsSender));
  router.get('/dev/counter/:key', (c) => {
    setCounterSessionCookie(c, c.req.param('key'));
    return c.redirect('/counter');
  });
  router.all('*', (c) => serverApp.fetch(c.req.raw, c.env));
  return router;
}

import { once } from 'node:events';
import { LOOPBACK_HOST } from '@medunitsa/dev/server/addresses';
import { createDevRoutes } from '@medunitsa/dev/server/devRoutes';
import { spawnExpo } from '@medunitsa/dev/server/expoCli';
import type { SmsInbox } from '@medunitsa/dev/server/smsInbox';
import { createRouter, type Router } from '@medunitsa/server/http/router';
import { startHttpServer } from '@medunitsa/server/runtime/httpServer';
import { serveStatic } from '@hono/node-server/serve-static';
import { proxy } from 'hono/proxy';

const SERVER_PATHS = ['/v1/*', '/counter/*', '/health', '/openapi.json'];

/** The output of `exportWebApp`, or a running Metro. */
export type WebAppSource = { exportDirectory: string } | { metroUrl: string };

/** Writes an optimised web build of the dev entry to `outputDirectory`. */
export async function exportWebApp(outputDirectory: string): Promise<void> {
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', outputDirectory], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export failed with exitCode=${exitCode}`);
}

/** Serves the API, the /dev routes and the web app on one loopback origin. */
export async function serveWebApp(
  server: { app: Router; smsSender: SmsInbox },
  source: WebAppSource,
): Promise<{ url: string; closeServer(): Promise<void> }> {
  const site = createRouter();
  site.route('/', createDevRoutes(server.smsSender));
  site.on('ALL', SERVER_PATHS, (c) => server.app.fetch(c.req.raw, c.env));
  if ('metroUrl' in source) {
    site.all('*', (c) => {
      const { pathname, search } = new URL(c.req.url);
      return proxy(new URL(source.metroUrl).origin + pathname + search, { raw: c.req.raw });
    });
  } else {
    const root = source.exportDirectory;
    site.get('*', serveStatic({ root }), serveStatic({ root, path: 'index.html' }));
  }
  const { address, closeServer } = await startHttpServer(site, LOOPBACK_HOST, 0);
  return { url: `http://${LOOPBACK_HOST}:${address.port}`, closeServer };
}

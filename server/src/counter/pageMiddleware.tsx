import { problemSchema } from '@medunitsa/domain/contract/problem';
import type { MiddlewareHandler } from 'hono';
import { csrf } from 'hono/csrf';
import { secureHeaders } from 'hono/secure-headers';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Router } from '../http/router';
import { ErrorPage } from './views/ErrorPage';

const setSecurityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
  xFrameOptions: 'DENY',
  // With the default, `no-referrer`, forms send `Origin: null`, which fails the CSRF check.
  referrerPolicy: 'same-origin',
  // The default also covers subdomains, which can belong to other sites.
  strictTransportSecurity: 'max-age=15552000',
});

/** Behind a TLS proxy the request's URL is http, while the browser's `Origin` is https. */
const requireSameOrigin = csrf({
  origin: (origin, c) => {
    const requestUrl = new URL(c.req.url);
    return origin === requestUrl.origin || origin === `https://${requestUrl.host}`;
  },
});

/** Replaces the JSON problems of the server's error handlers with a page. */
const renderProblemPage: MiddlewareHandler = async (c, next) => {
  await next();
  if (c.res.headers.get('Content-Type') !== 'application/problem+json') return;
  const { status, detail } = problemSchema.parse(await c.res.json());
  c.res = await c.html(<ErrorPage detail={detail} />, status as ContentfulStatusCode);
};

/** Register it before any middleware that can refuse a request, such as the body limit. */
export function registerCounterMiddleware(router: Router): void {
  router.use('/counter/*', setSecurityHeaders, renderProblemPage, requireSameOrigin);
}

import type { Router } from './router';

/** The routes whose replies hold personal data or credentials, or show what was searched for. */
const PRIVATE_PATHS = [
  '/v1/cities/:city/medicines/*',
  '/v1/auth/*',
  '/v1/account/*',
  '/v1/sync/*',
  '/v1/orders/*',
  '/v1/counter/*',
  '/counter/*',
];

/** Without the header, a phone's HTTP cache keeps such replies on disk after signing out. */
export function registerCacheControl(router: Router): void {
  for (const path of PRIVATE_PATHS) {
    router.use(path, (c, next) => {
      c.header('Cache-Control', 'no-store');
      return next();
    });
  }
}

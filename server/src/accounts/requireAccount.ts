import { createUnauthorizedError } from '@medunitsa/domain/accounts/signInErrors';
import type { Context, MiddlewareHandler } from 'hono';
import type { ServerDependencies } from '../dependencies';
import { getBearerToken } from '../http/bearerToken';
import type { RouterEnv } from '../http/router';
import { authenticateSession } from './sessions';

export function requireSessionToken(c: Context): string {
  const token = getBearerToken(c);
  if (!token) throw createUnauthorizedError();
  return token;
}

/** Sets `c.var.accountId`, or refuses the request with a 401. */
export function requireAccount({
  db,
  clock,
}: Pick<ServerDependencies, 'db' | 'clock'>): MiddlewareHandler<RouterEnv> {
  return async (c, next) => {
    const accountId = await authenticateSession(db, requireSessionToken(c), clock.now());
    if (!accountId) throw createUnauthorizedError();
    c.set('accountId', accountId);
    await next();
  };
}

import { ProblemError } from '@medunitsa/domain/contract/problem';
import type { MiddlewareHandler } from 'hono';
import type { ServerDependencies } from '../dependencies';
import { getBearerToken } from '../http/bearerToken';
import type { RouterEnv } from '../http/router';
import { findKeyPharmacies } from './pharmacyKeys';

export function requirePharmacyKey({
  db,
}: Pick<ServerDependencies, 'db'>): MiddlewareHandler<RouterEnv> {
  return async (c, next) => {
    const key = getBearerToken(c);
    const pharmacies = key ? await findKeyPharmacies(db, key) : [];
    if (pharmacies.length === 0) {
      throw new ProblemError({
        status: 401,
        code: 'unauthorized',
        detail: 'Ключ аптеки не указан, неверен или отозван',
      });
    }
    c.set('pharmacies', pharmacies);
    await next();
  };
}

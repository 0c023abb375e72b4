import { cityIdSchema } from '@medunitsa/domain/contract/primitives';
import { ProblemError } from '@medunitsa/domain/contract/problem';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../db/database';
import { cities } from '../db/schema/regions';

export const cityParamsSchema = z.object({ city: cityIdSchema });

export interface CityLookup {
  /** Returns the integer key of the city; throws a 404 problem for an unknown `externalId`. */
  getCityId(externalId: string): Promise<number>;
}

export function createCityLookup(db: Database): CityLookup {
  // Only migrations change cities, so entries never expire.
  const idsByExternalId = new Map<string, number>();
  return {
    async getCityId(externalId) {
      const cachedId = idsByExternalId.get(externalId);
      if (cachedId !== undefined) return cachedId;
      const [city] = await db
        .select({ id: cities.id })
        .from(cities)
        .where(eq(cities.externalId, externalId));
      if (!city) {
        throw new ProblemError({ status: 404, code: 'city-not-found', detail: 'Город не найден' });
      }
      idsByExternalId.set(externalId, city.id);
      return city.id;
    },
  };
}

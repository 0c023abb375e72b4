import type { Region } from '@medunitsa/domain/contract/regions';
import { desc } from 'drizzle-orm';
import type { Database } from '../db/database';
import { cities, regions } from '../db/schema/regions';

export async function listRegions(db: Database): Promise<Region[]> {
  const regionRows = await db.select().from(regions).orderBy(regions.sortOrder);
  const cityRows = await db
    .select({
      id: cities.externalId,
      regionId: cities.regionId,
      name: cities.name,
      namePrepositional: cities.namePrepositional,
      lat: cities.lat,
      lon: cities.lon,
      utcOffsetMinutes: cities.utcOffsetMinutes,
    })
    .from(cities)
    .orderBy(desc(cities.population));
  return regionRows.map(({ id, name }) => ({
    id,
    name,
    cities: cityRows.filter((city) => city.regionId === id),
  }));
}

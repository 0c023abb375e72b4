import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { QueryRunner } from '../db/database';
import { pharmacies, pharmacyKeys } from '../db/schema/pharmacies';
import { cities } from '../db/schema/regions';

/** Closed pharmacies are included unless `condition` excludes them; they accept no orders. */
export function selectPharmacies(queryRunner: QueryRunner, condition: SQL): Promise<Pharmacy[]> {
  return queryRunner
    .select({
      id: pharmacies.externalId,
      cityId: cities.externalId,
      name: pharmacies.name,
      address: pharmacies.address,
      phone: sql<string>`${pharmacies.phones} -> 0 ->> 'number'`,
      phones: pharmacies.phones,
      lat: pharmacies.lat,
      lon: pharmacies.lon,
      hours: pharmacies.hours,
      is24h: pharmacies.is24h,
      utcOffsetMinutes: cities.utcOffsetMinutes,
      acceptsOrders: sql<boolean>`not ${pharmacies.isClosed} and not ${pharmacies.areOrdersPaused}
        and exists (select from ${pharmacyKeys} where ${pharmacyKeys.pharmacyId} = ${pharmacies.id})`,
    })
    .from(pharmacies)
    .innerJoin(cities, eq(cities.id, pharmacies.cityId))
    .where(condition)
    .orderBy(pharmacies.id);
}

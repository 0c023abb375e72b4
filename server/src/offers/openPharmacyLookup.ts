import type { Schedule } from '@medunitsa/domain/hours/openIntervals';
import { isOpenAt } from '@medunitsa/domain/hours/openState';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { pharmacies } from '../db/schema/pharmacies';
import { cities } from '../db/schema/regions';

export interface OpenPharmacyLookup {
  getOpenPharmacyIds(cityId: number, now: Date): Promise<number[]>;
}

type PharmacySchedule = Schedule & { id: number };

/** Keeps each city's opening hours until its directory version changes. */
export function createOpenPharmacyLookup(db: Database): OpenPharmacyLookup {
  const entriesByCityId = new Map<number, { version: number; schedules: PharmacySchedule[] }>();

  async function getSchedules(cityId: number): Promise<PharmacySchedule[]> {
    const [{ version, utcOffsetMinutes }] = await db
      .select({ version: cities.directoryVersion, utcOffsetMinutes: cities.utcOffsetMinutes })
      .from(cities)
      .where(eq(cities.id, cityId));
    const entry = entriesByCityId.get(cityId);
    if (entry?.version === version) return entry.schedules;
    const rows = await db
      .select({ id: pharmacies.id, hours: pharmacies.hours, is24h: pharmacies.is24h })
      .from(pharmacies)
      .where(eq(pharmacies.cityId, cityId));
    const schedules = rows.map((row) => ({ ...row, utcOffsetMinutes }));
    entriesByCityId.set(cityId, { version, schedules });
    return schedules;
  }

  return {
    async getOpenPharmacyIds(cityId, now) {
      const schedules = await getSchedules(cityId);
      return schedules.filter((schedule) => isOpenAt(schedule, now)).map(({ id }) => id);
    },
  };
}

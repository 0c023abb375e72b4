import { offers } from '@medunitsa/server/db/schema/offers';
import { pharmacies } from '@medunitsa/server/db/schema/pharmacies';
import { sql, type SQL } from 'drizzle-orm';
import type { PharmacyFixture } from './serverFixtures';
import type { TestServer } from './testServer';

export function isOfferOf(pharmacy: Pick<PharmacyFixture, 'id'>): SQL {
  return sql`${offers.pharmacyId} = (select id from ${pharmacies} where external_id = ${pharmacy.id})`;
}

/** The pharmacy's offer rows, hidden ones included, in medicine order. */
export function selectOfferRows(
  { db }: Pick<TestServer, 'db'>,
  pharmacy: Pick<PharmacyFixture, 'id'>,
): Promise<(typeof offers.$inferSelect)[]> {
  return db.select().from(offers).where(isOfferOf(pharmacy)).orderBy(offers.medicineId);
}

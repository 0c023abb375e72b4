import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { packs } from '../db/schema/catalogue';
import { offers } from '../db/schema/offers';
import { pharmacies } from '../db/schema/pharmacies';
import { getStockCutoff, hasAvailableQuantity, hasVisibleStock } from '../offers/offerVisibility';

/** Returns the packs that have at least one visible offer in the city. */
export async function selectStockedPackIds(
  db: Database,
  cityId: number,
  now: Date,
): Promise<Set<number>> {
  const visiblePharmacies = await db
    .select({ id: pharmacies.id })
    .from(pharmacies)
    .where(and(eq(pharmacies.cityId, cityId), hasVisibleStock(getStockCutoff(now))));
  if (visiblePharmacies.length === 0) return new Set();

  // The lateral LIMIT 1 reads about one offer per pack instead of all the city's offers.
  // "+ 0" keeps the planner on the (city, pack) index and off the primary key.
  const pharmacyIds = sql.param(visiblePharmacies.map(({ id }) => id));
  const firstOffer = db
    .select({ packId: offers.packId })
    .from(offers)
    .where(
      and(
        eq(offers.cityId, cityId),
        eq(offers.packId, packs.id),
        hasAvailableQuantity,
        sql`${offers.pharmacyId} + 0 = any(${pharmacyIds}::integer[])`,
      ),
    )
    .limit(1)
    .as('first_offer');
  const [{ packIds }] = await db
    .select({ packIds: sql<number[] | null>`json_agg(${firstOffer.packId})` })
    .from(packs)
    .crossJoinLateral(firstOffer);
  return new Set(packIds);
}

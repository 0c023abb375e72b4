import type { Kopecks } from '@medunitsa/domain/money/kopecks';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { offers } from '../db/schema/offers';
import { aggregateColumns } from './aggregateColumns';
import { availableQuantity, hasAvailableQuantity } from './offerVisibility';

export interface PackAtPharmacy {
  packId: number;
  pharmacyId: number;
}

export interface AvailableOffer extends PackAtPharmacy {
  medicineId: number;
  price: Kopecks;
  quantity: number;
}

type AvailableOffersQuery = (cityId: number, pairs: PackAtPharmacy[]) => Promise<AvailableOffer[]>;

export function prepareAvailableOffersQuery(db: Database): AvailableOffersQuery {
  const isRequestedPair = sql`(${offers.packId}, ${offers.pharmacyId}) in (select * from unnest(
    ${sql.placeholder('packIds')}::integer[], ${sql.placeholder('pharmacyIds')}::integer[]))`;
  const statement = db
    .select({
      columns: aggregateColumns<number[][]>(
        offers.packId,
        offers.pharmacyId,
        offers.medicineId,
        offers.priceKopecks,
        availableQuantity,
      ),
    })
    .from(offers)
    .where(and(eq(offers.cityId, sql.placeholder('cityId')), isRequestedPair, hasAvailableQuantity))
    .prepare('available_offers');

  return async (cityId, pairs) => {
    if (pairs.length === 0) return [];
    const [{ columns }] = await statement.execute({
      cityId,
      packIds: pairs.map((pair) => pair.packId),
      pharmacyIds: pairs.map((pair) => pair.pharmacyId),
    });
    const [packIds, pharmacyIds, medicineIds, prices, quantities] = columns;
    return packIds.map((packId, index) => ({
      packId,
      pharmacyId: pharmacyIds[index],
      medicineId: medicineIds[index],
      price: prices[index],
      quantity: quantities[index],
    }));
  };
}

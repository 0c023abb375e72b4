import { and, eq, sql } from 'drizzle-orm';
import { getPackId } from '../catalogue/loadCatalogue';
import type { Database } from '../db/database';
import { offers } from '../db/schema/offers';
import { pharmacies } from '../db/schema/pharmacies';
import type { CityScope } from './cityScope';
import { availableQuantity, priceInRoubles, selectDirectoryVersion } from './offerColumns';
import { getStockCutoff, isVisibleOffer } from './offerVisibility';

/** Resolves to JSON text in the shape of `packOffersSchema`. */
type PackOffersQuery = (scope: CityScope, medicineId: string) => Promise<string>;

/** PostgreSQL builds the offers' JSON, which reaches the client without being parsed here. */
export function preparePackOffersQuery(db: Database): PackOffersQuery {
  const cityIdPlaceholder = sql.placeholder('cityId');
  const sortedOffers = db
    .select({
      pharmacyId: sql`${pharmacies.externalId}`.as('pharmacyId'),
      medicineId: sql`${offers.medicineId}::text`.as('medicineId'),
      price: sql`${priceInRoubles}`.as('price'),
      quantity: sql`${availableQuantity}`.as('quantity'),
      updatedAt: sql`${pharmacies.stockUpdatedAt}`.as('updatedAt'),
    })
    .from(offers)
    .innerJoin(pharmacies, isVisibleOffer(cityIdPlaceholder, sql.placeholder('stockCutoff')))
    .where(
      and(
        eq(offers.packId, sql.placeholder('packId')),
        // Omits a maker imported after the catalogue snapshot, which the reply's pack would lack.
        sql`${offers.medicineId} = any(${sql.placeholder('medicineIds')})`,
      ),
    )
    .orderBy(offers.priceKopecks, offers.pharmacyId, offers.medicineId)
    .as('offer');
  const statement = db
    .select({
      directoryVersion: selectDirectoryVersion(cityIdPlaceholder),
      offersJson: sql<string | null>`array_to_json(array_agg(offer))::text`,
    })
    .from(sortedOffers)
    .prepare('pack_offers');

  return async ({ cityId, catalogue, now }, medicineId) => {
    const pack = catalogue.packIndex.getPack(medicineId);
    const [{ directoryVersion, offersJson }] = await statement.execute({
      cityId,
      stockCutoff: getStockCutoff(now),
      packId: getPackId(catalogue, pack),
      medicineIds: pack.makers.map((maker) => maker.medicineId),
    });
    return `{"directoryVersion":${directoryVersion},"pack":${JSON.stringify(pack)},"offers":${offersJson ?? '[]'}}`;
  };
}

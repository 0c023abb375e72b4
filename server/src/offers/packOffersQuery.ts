import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { getPackId } from '../catalogue/loadCatalogue';
import type { Database } from '../db/database';
import { offers } from '../db/schema/offers';
import { pharmacies } from '../db/schema/pharmacies';
import type { CityScope } from './cityScope';
import {
  availableQuantity,
  getMakerIndex,
  priceInRoubles,
  selectDirectoryVersion,
} from './offerColumns';
import { getStockCutoff, isVisibleOffer } from './offerVisibility';

/** Resolves to JSON text in the shape of `packOffersSchema`. */
type PackOffersQuery = (scope: CityScope, medicineId: string) => Promise<string>;

/** PostgreSQL builds the offers' JSON, which reaches the client without being parsed here. */
export function preparePackOffersQuery(db: Database): PackOffersQuery {
  const cityIdPlaceholder = sql.placeholder('cityId');
  // Concatenation is faster than the JSON builders, which look up the type of every value.
  const offerJson = sql`'{"pharmacyId":' || to_json(${pharmacies.externalId})::text
    || ',"medicineId":"' || ${offers.medicineId}::text
    || '","price":' || (${priceInRoubles})::text
    || ',"quantity":' || (${availableQuantity})::text
    || ',"updatedAt":' || to_json(${pharmacies.stockUpdatedAt})::text || '}'`;
  const statement = db
    .select({
      directoryVersion: selectDirectoryVersion(cityIdPlaceholder),
      offersJson: sql<string | null>`string_agg(${offerJson}, ','
        order by ${offers.priceKopecks}, ${offers.pharmacyId}, ${offers.medicineId})`,
    })
    .from(offers)
    .innerJoin(pharmacies, isVisibleOffer(cityIdPlaceholder, sql.placeholder('stockCutoff')))
    .where(
      and(
        eq(offers.packId, sql.placeholder('packId')),
        isNotNull(getMakerIndex(sql.placeholder('medicineIds'))),
      ),
    )
    .prepare('pack_offers');

  return async ({ cityId, catalogue, now }, medicineId) => {
    const pack = catalogue.packIndex.getPack(medicineId);
    const [{ directoryVersion, offersJson }] = await statement.execute({
      cityId,
      stockCutoff: getStockCutoff(now),
      packId: getPackId(catalogue, pack),
      medicineIds: pack.makers.map((maker) => maker.medicineId),
    });
    return `{"directoryVersion":${directoryVersion},"pack":${JSON.stringify(pack)},"offers":[${offersJson ?? ''}]}`;
  };
}

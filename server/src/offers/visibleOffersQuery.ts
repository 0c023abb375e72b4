import { groupItems } from '@medunitsa/domain/catalogue/collections';
import type { Pack } from '@medunitsa/domain/contract/catalogue';
import type { Kopecks } from '@medunitsa/domain/money/kopecks';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { getPackId } from '../catalogue/loadCatalogue';
import type { Database } from '../db/database';
import { offers } from '../db/schema/offers';
import { pharmacies } from '../db/schema/pharmacies';
import { cities } from '../db/schema/regions';
import type { CityScope } from './cityScope';
import {
  availableQuantity,
  getStockCutoff,
  hasAvailableQuantity,
  hasVisibleStock,
} from './offerVisibility';

export interface VisiblePharmacy {
  id: number;
  externalId: string;
  updatedAt: string;
}

export interface VisibleOffer {
  pharmacy: VisiblePharmacy;
  medicineId: number;
  price: Kopecks;
  quantity: number;
}

interface VisibleOffers {
  directoryVersion: number;
  /** Parallel to the requested packs: one unsorted group for each maker that has offers. */
  makerGroupsByPack: VisibleOffer[][][];
}

export type VisibleOffersQuery = (scope: CityScope, packs: Pack[]) => Promise<VisibleOffers>;

type PharmacyColumns = [ids: number[], externalIds: string[], updateTimes: string[]];
type OfferColumns = [
  pharmacyIds: number[],
  medicineIds: number[],
  prices: Kopecks[],
  quantities: number[],
];

/** Parallel arrays cost PostgreSQL and the driver several times less than rows or JSON objects. */
function aggregateColumns(...columns: SQLWrapper[]): SQL {
  const arrays = columns.map((column) => sql`coalesce(array_agg(${column}), '{}')`);
  return sql`json_build_array(${sql.join(arrays, sql`, `)})`;
}

/** An inner join: it drops the offers of pharmacies that are not visible. */
function joinColumns(
  [pharmacyIds, medicineIds, prices, quantities]: OfferColumns,
  [ids, externalIds, updateTimes]: PharmacyColumns,
): VisibleOffer[] {
  const pharmaciesById = new Map<number, VisiblePharmacy>();
  ids.forEach((id, index) => {
    pharmaciesById.set(id, {
      id,
      externalId: externalIds[index],
      updatedAt: updateTimes[index],
    });
  });
  const visibleOffers: VisibleOffer[] = [];
  medicineIds.forEach((medicineId, index) => {
    const pharmacy = pharmaciesById.get(pharmacyIds[index]);
    if (!pharmacy) return;
    visibleOffers.push({ pharmacy, medicineId, price: prices[index], quantity: quantities[index] });
  });
  return visibleOffers;
}

/** One statement reads everything from one snapshot. No offer is cached, so none can be stale. */
export function prepareVisibleOffersQuery(db: Database): VisibleOffersQuery {
  const cityIdPlaceholder = sql.placeholder('cityId');
  const statement = db
    .select({
      directoryVersion: cities.directoryVersion,
      pharmacyColumns: sql<PharmacyColumns>`(
        select ${aggregateColumns(pharmacies.id, pharmacies.externalId, pharmacies.stockUpdatedAt)}
        from ${pharmacies}
        where ${pharmacies.cityId} = ${cityIdPlaceholder}
          and ${hasVisibleStock(sql.placeholder('stockCutoff'))})`,
      offerColumns: sql<OfferColumns>`(
        select ${aggregateColumns(offers.pharmacyId, offers.medicineId, offers.priceKopecks, availableQuantity)}
        from ${offers}
        where ${offers.cityId} = ${cityIdPlaceholder}
          and ${offers.packId} = any(${sql.placeholder('packIds')})
          and ${hasAvailableQuantity})`,
    })
    .from(cities)
    .where(eq(cities.id, cityIdPlaceholder))
    .prepare('visible_offers');

  return async ({ cityId, catalogue, now }, packs) => {
    const [{ directoryVersion, pharmacyColumns, offerColumns }] = await statement.execute({
      cityId,
      stockCutoff: getStockCutoff(now),
      packIds: packs.map((pack) => getPackId(catalogue, pack)),
    });
    const offersByMedicineId = groupItems(
      joinColumns(offerColumns, pharmacyColumns),
      (offer) => offer.medicineId,
    );
    // This omits a maker imported after the catalogue snapshot, which the reply's pack does not list.
    const makerGroupsByPack = packs.map(({ makers }) =>
      makers
        .map((maker) => offersByMedicineId.get(Number(maker.medicineId)))
        .filter((group) => group !== undefined),
    );
    return { directoryVersion, makerGroupsByPack };
  };
}

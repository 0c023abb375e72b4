import type { Pack, ProductPack } from '@medunitsa/domain/contract/catalogue';
import { countDistinct, min, sql } from 'drizzle-orm';
import { getPackId } from '../catalogue/loadCatalogue';
import type { Database } from '../db/database';
import { offers } from '../db/schema/offers';
import { pharmacies } from '../db/schema/pharmacies';
import type { CityScope } from './cityScope';
import { getStockCutoff, isVisibleOffer } from './offerVisibility';

/** Adds each pack's lowest price, and counts its pharmacies: all, and those in `openPharmacyIds`. */
export async function selectPackPrices(
  db: Database,
  { cityId, catalogue, now }: CityScope,
  packs: Pack[],
  openPharmacyIds: number[] = [],
): Promise<ProductPack[]> {
  const packIds = packs.map((pack) => getPackId(catalogue, pack));
  const rows = await db
    .select({
      packId: offers.packId,
      lowestPrice: min(offers.priceKopecks),
      pharmacyCount: countDistinct(offers.pharmacyId),
      openPharmacyCount: sql`count(distinct ${offers.pharmacyId})
        filter (where ${offers.pharmacyId} = any(${sql.param(openPharmacyIds)}))`.mapWith(Number),
    })
    .from(offers)
    .innerJoin(pharmacies, isVisibleOffer(cityId, getStockCutoff(now)))
    .where(sql`${offers.packId} = any(${sql.param(packIds)})`)
    .groupBy(offers.packId);
  const pricesByPackId = new Map(rows.map(({ packId, ...prices }) => [packId, prices]));
  return packs.map((pack, index) => ({
    ...pack,
    lowestPrice: null,
    pharmacyCount: 0,
    openPharmacyCount: 0,
    ...pricesByPackId.get(packIds[index]),
  }));
}

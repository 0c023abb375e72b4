import type { Pack, ProductPack } from '@medunitsa/domain/contract/catalogue';
import { min, sql, type SQL } from 'drizzle-orm';
import { getPackId } from '../catalogue/loadCatalogue';
import type { Database } from '../db/database';
import { offers } from '../db/schema/offers';
import { pharmacies } from '../db/schema/pharmacies';
import type { CityScope } from './cityScope';
import { getStockCutoff, isVisibleOffer } from './offerVisibility';

function sumSetBits(mask: SQL.Aliased): SQL<number> {
  return sql`coalesce(sum(bit_count(${mask}::bit(64))), 0)::integer`;
}

/** Adds each pack's lowest price, and counts its pharmacies: all, and those in `openPharmacyIds`. */
export async function selectPackPrices(
  db: Database,
  { cityId, catalogue, now }: CityScope,
  packs: Pack[],
  openPharmacyIds: number[] = [],
): Promise<ProductPack[]> {
  const packIds = packs.map((pack) => getPackId(catalogue, pack));
  // A pharmacy counts once however many makers it has. count(distinct) would sort every offer;
  // a bit mask for each block of 64 pharmacy ids allows a parallel hash aggregate.
  const pharmacyMask = sql`bit_or(1::bigint << (${offers.pharmacyId} % 64))`;
  const isOpen = sql`${offers.pharmacyId} = any(${sql.param(openPharmacyIds)})`;
  const blocks = db
    .select({
      packId: offers.packId,
      lowestPrice: min(offers.priceKopecks).as('lowest_price'),
      mask: sql`${pharmacyMask}`.as('mask'),
      openMask: sql`${pharmacyMask} filter (where ${isOpen})`.as('open_mask'),
    })
    .from(offers)
    .innerJoin(pharmacies, isVisibleOffer(cityId, getStockCutoff(now)))
    .where(sql`${offers.packId} = any(${sql.param(packIds)})`)
    .groupBy(offers.packId, sql`${offers.pharmacyId} / 64`)
    .as('blocks');
  const rows = await db
    .select({
      packId: blocks.packId,
      lowestPrice: sql<number>`min(${blocks.lowestPrice})`,
      pharmacyCount: sumSetBits(blocks.mask),
      openPharmacyCount: sumSetBits(blocks.openMask),
    })
    .from(blocks)
    .groupBy(blocks.packId);
  const pricesByPackId = new Map(rows.map(({ packId, ...prices }) => [packId, prices]));
  return packs.map((pack, index) => ({
    ...pack,
    lowestPrice: null,
    pharmacyCount: 0,
    openPharmacyCount: 0,
    ...pricesByPackId.get(packIds[index]),
  }));
}

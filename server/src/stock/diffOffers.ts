import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { offers } from '../db/schema/offers';
import type { UploadedOffer } from './mergeBatches';
import type { StockUploadMode } from './stockRow';

export interface OfferDiff {
  /** The number of offers in stock before the upload. */
  storedCount: number;
  addedOffers: UploadedOffer[];
  changedOffers: UploadedOffer[];
  removedMedicineIds: number[];
}

interface StoredOffers {
  medicineIds: number[];
  onHandCounts: number[];
  prices: number[];
}

/** Parallel JSON arrays cost the event loop far less than thousands of result rows. */
async function selectStoredOffers(tx: Transaction, pharmacyId: number): Promise<StoredOffers> {
  const [storedOffers] = await tx
    .select({
      medicineIds: sql<number[]>`coalesce(json_agg(${offers.medicineId}), '[]')`,
      onHandCounts: sql<number[]>`coalesce(json_agg(${offers.onHand}), '[]')`,
      prices: sql<number[]>`coalesce(json_agg(${offers.priceKopecks}), '[]')`,
    })
    .from(offers)
    .where(sql`${eq(offers.pharmacyId, pharmacyId)} and ${offers.onHand} > 0`);
  return storedOffers;
}

/** Compares an upload with the offers of a pharmacy that the caller has locked. */
export async function diffOffers(
  tx: Transaction,
  pharmacyId: number,
  uploadedOffers: Map<number, UploadedOffer>,
  mode: StockUploadMode,
): Promise<OfferDiff> {
  const { medicineIds, onHandCounts, prices } = await selectStoredOffers(tx, pharmacyId);
  const changedOffers: UploadedOffer[] = [];
  const removedMedicineIds: number[] = [];
  medicineIds.forEach((medicineId, index) => {
    const uploaded = uploadedOffers.get(medicineId);
    const isSoldOut = uploaded ? uploaded.onHand === 0 : mode === 'snapshot';
    if (isSoldOut) {
      removedMedicineIds.push(medicineId);
    } else if (
      uploaded &&
      (uploaded.onHand !== onHandCounts[index] || uploaded.price !== prices[index])
    ) {
      changedOffers.push(uploaded);
    }
  });
  const storedIds = new Set(medicineIds);
  const addedOffers = [...uploadedOffers.values()].filter(
    ({ medicineId, onHand }) => onHand > 0 && !storedIds.has(medicineId),
  );
  return { storedCount: medicineIds.length, addedOffers, changedOffers, removedMedicineIds };
}

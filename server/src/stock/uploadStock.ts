import type { SkippedRow, StockReport } from '@medunitsa/domain/contract/stock';
import { addMinutes } from 'date-fns';
import { eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { pharmacies } from '../db/schema/pharmacies';
import { cities } from '../db/schema/regions';
import type { ServerDependencies } from '../dependencies';
import { sortByLineNumber } from '../files/skippedRows';
import { lockPharmacies, type LockedPharmacy } from '../pharmacies/lockPharmacy';
import { createPharmacyNotFoundError } from '../pharmacies/pharmacyNotFound';
import { assertSnapshotIsPlausible } from './assertSnapshotIsPlausible';
import { getBarcodeIndex, type BarcodeIndex } from './barcodeIndex';
import { diffOffers, type OfferDiff } from './diffOffers';
import { mergeBatches } from './mergeBatches';
import type { StockRow, StockUploadMode } from './stockRow';
import { saveUnmatchedBarcodes } from './unmatchedBarcodes';
import { writeOffers } from './writeOffers';

export type StockDependencies = Pick<ServerDependencies, 'db' | 'clock'>;

export interface StockUploadOptions {
  mode: StockUploadMode;
  /** Accepts an empty or sharply smaller snapshot. */
  isConfirmed: boolean;
}

export interface GroupedStockRows {
  /** Keyed by external id. */
  rowsByPharmacyId: Map<string, StockRow[]>;
  /** Rows that belong to none of those pharmacies. They are only reported. */
  skippedRows: SkippedRow[];
}

interface UploadContext extends StockUploadOptions {
  barcodeIndex: BarcodeIndex;
  now: Date;
}

interface PharmacyResult {
  rowCount: number;
  offerCount: number;
  diff: OfferDiff;
  skippedRows: SkippedRow[];
}

/** The ISO date of `now` in the city. */
async function getCityDate(tx: Transaction, cityId: number, now: Date): Promise<string> {
  const [{ utcOffsetMinutes }] = await tx
    .select({ utcOffsetMinutes: cities.utcOffsetMinutes })
    .from(cities)
    .where(eq(cities.id, cityId));
  return addMinutes(now, utcOffsetMinutes).toISOString().slice(0, 10);
}

async function applyPharmacyStock(
  tx: Transaction,
  pharmacy: LockedPharmacy,
  rows: StockRow[],
  { barcodeIndex, now, mode, isConfirmed }: UploadContext,
): Promise<PharmacyResult> {
  const today = await getCityDate(tx, pharmacy.cityId, now);
  const stock = mergeBatches(rows, { barcodeIndex, mode, today });
  const { offersByMedicineId, skippedRows } = stock;
  const diff = await diffOffers(tx, pharmacy.id, offersByMedicineId, mode);
  if (mode === 'snapshot' && !isConfirmed) {
    assertSnapshotIsPlausible(pharmacy.externalId, diff, skippedRows);
  }
  // Changes without a usable row are no evidence that the stored prices are current.
  if (mode === 'snapshot' || offersByMedicineId.size > 0) {
    await tx.update(pharmacies).set({ stockUpdatedAt: now }).where(eq(pharmacies.id, pharmacy.id));
  }
  await writeOffers(tx, pharmacy, diff);
  await saveUnmatchedBarcodes(tx, pharmacy.id, stock, mode);
  const offerCount = [...offersByMedicineId.values()].filter(({ onHand }) => onHand > 0).length;
  return { rowCount: rows.length, offerCount, diff, skippedRows };
}

function buildReport(results: PharmacyResult[], unassignedRows: SkippedRow[]): StockReport {
  const sumResults = (getCount: (result: PharmacyResult) => number): number =>
    results.reduce((sum, result) => sum + getCount(result), 0);
  const skippedRows = [...unassignedRows, ...results.flatMap((result) => result.skippedRows)];
  return {
    pharmacyCount: results.length,
    rowCount: sumResults(({ rowCount }) => rowCount) + unassignedRows.length,
    skippedRowCount: skippedRows.length,
    offerCount: sumResults(({ offerCount }) => offerCount),
    addedOfferCount: sumResults(({ diff }) => diff.addedOffers.length),
    changedOfferCount: sumResults(({ diff }) => diff.changedOffers.length),
    removedOfferCount: sumResults(({ diff }) => diff.removedMedicineIds.length),
    skippedRows: sortByLineNumber(skippedRows),
  };
}

/** One transaction for all the pharmacies: a refusal for any of them changes nothing. */
export function uploadGroupedStock(
  { db, clock }: StockDependencies,
  { rowsByPharmacyId, skippedRows }: GroupedStockRows,
  options: StockUploadOptions,
): Promise<StockReport> {
  return db.transaction(async (tx) => {
    const barcodeIndex = await getBarcodeIndex(db, tx);
    const lockedPharmacies = await lockPharmacies(
      tx,
      inArray(pharmacies.externalId, [...rowsByPharmacyId.keys()]),
    );
    const context = { ...options, barcodeIndex, now: clock.now() };
    const results: PharmacyResult[] = [];
    for (const [pharmacyId, rows] of rowsByPharmacyId) {
      const pharmacy = lockedPharmacies.find(({ externalId }) => externalId === pharmacyId);
      if (!pharmacy) throw createPharmacyNotFoundError(pharmacyId);
      results.push(await applyPharmacyStock(tx, pharmacy, rows, context));
    }
    return buildReport(results, skippedRows);
  });
}

/** `pharmacyId` is the external id. */
export function uploadStock(
  dependencies: StockDependencies,
  { pharmacyId, rows, ...options }: StockUploadOptions & { pharmacyId: string; rows: StockRow[] },
): Promise<StockReport> {
  const rowsByPharmacyId = new Map([[pharmacyId, rows]]);
  return uploadGroupedStock(dependencies, { rowsByPharmacyId, skippedRows: [] }, options);
}

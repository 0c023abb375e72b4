import { convertToKopecks } from '@medunitsa/domain/money/kopecks';
import { uploadStock, type StockDependencies } from '@medunitsa/server/stock/uploadStock';
import { subHours } from 'date-fns';
import type { SeedMedicine } from './seedMedicines';
import type { SeedPharmacy } from './seedPharmacies';
import { hashToFraction, pickByHash } from './seededRandom';

export interface Seed {
  medicines: SeedMedicine[];
  pharmacies: SeedPharmacy[];
}

const IN_STOCK_PROBABILITY: Record<SeedMedicine['availability'], number> = {
  common: 0.85,
  usual: 0.45,
  rare: 0.08,
  absent: 0,
};
const QUANTITIES = [1, 1, 1, 1, 2, 2, 3, 4, 5, 8, 12, 30];

/** Each pharmacy uploads once in this period, and its stock differs from period to period. */
const UPLOAD_PERIOD_MINUTES = 10;
/** The probability that an offer departs from its usual price and quantity in a period. */
const CHANGE_PROBABILITY = 0.025;
const CONCURRENT_UPLOAD_COUNT = 4;

function getEpochMinute(time: Date): number {
  return Math.floor(time.getTime() / 60_000);
}

function isInStock(pharmacy: SeedPharmacy, medicine: SeedMedicine): boolean {
  const probability = IN_STOCK_PROBABILITY[medicine.availability] * pharmacy.assortmentFactor;
  return hashToFraction(pharmacy.id, medicine.row.barcode) < probability;
}

function generateOffer(
  pharmacy: SeedPharmacy,
  { row: { barcode }, typicalPriceRoubles }: SeedMedicine,
  periodIndex: number,
): { barcode: string; quantity: number; price: number } {
  const isChanged = hashToFraction(pharmacy.id, barcode, periodIndex) < CHANGE_PROBABILITY;
  const keys = [pharmacy.id, barcode, isChanged ? periodIndex : 'usual'];
  const priceFactor = pharmacy.priceFactor * (0.9 + 0.2 * hashToFraction(...keys, 'price'));
  const priceRoubles = typicalPriceRoubles * priceFactor;
  return {
    barcode,
    quantity: pickByHash(QUANTITIES, ...keys, 'quantity'),
    price: convertToKopecks(Number(priceRoubles.toFixed(priceRoubles < 200 ? 1 : 0))),
  };
}

async function uploadSnapshot(
  { db, clock }: StockDependencies,
  pharmacy: SeedPharmacy,
  medicines: SeedMedicine[],
): Promise<void> {
  const uploadTime = subHours(clock.now(), pharmacy.stockAgeHours);
  const periodIndex = Math.floor(getEpochMinute(uploadTime) / UPLOAD_PERIOD_MINUTES);
  const rows = medicines
    .filter((medicine) => isInStock(pharmacy, medicine))
    .map((medicine, index) => ({
      lineNumber: index + 1,
      ...generateOffer(pharmacy, medicine, periodIndex),
    }));
  await uploadStock(
    { db, clock: { now: () => uploadTime } },
    { pharmacyId: pharmacy.id, rows, mode: 'snapshot', isConfirmed: true },
  );
}

export async function uploadSeedStock(dependencies: StockDependencies, seed: Seed): Promise<void> {
  for (let start = 0; start < seed.pharmacies.length; start += CONCURRENT_UPLOAD_COUNT) {
    const batch = seed.pharmacies.slice(start, start + CONCURRENT_UPLOAD_COUNT);
    await Promise.all(
      batch.map((pharmacy) => uploadSnapshot(dependencies, pharmacy, seed.medicines)),
    );
  }
}

/** Uploads for the pharmacies that are due in the current minute. Call it once a minute. */
export async function refreshSeedStock(dependencies: StockDependencies, seed: Seed): Promise<void> {
  const minute = getEpochMinute(dependencies.clock.now());
  const pharmacies = seed.pharmacies.filter(
    (_, index) => index % UPLOAD_PERIOD_MINUTES === minute % UPLOAD_PERIOD_MINUTES,
  );
  await uploadSeedStock(dependencies, { ...seed, pharmacies });
}

import { importCatalogue } from '@medunitsa/server/catalogue/importCatalogue';
import type { Database } from '@medunitsa/server/db/database';
import { cities } from '@medunitsa/server/db/schema/regions';
import { importPharmacies } from '@medunitsa/server/pharmacies/importPharmacies';
import { findKeyPharmacies, issuePharmacyKey } from '@medunitsa/server/pharmacies/pharmacyKeys';
import { setOrdersPaused } from '@medunitsa/server/pharmacies/setOrdersPaused';
import type { StockDependencies } from '@medunitsa/server/stock/uploadStock';
import { claimDatabase } from './seedMarker';
import { readSeedMedicines } from './seedMedicines';
import { generateSeedPharmacies, PAUSED_PHARMACY_IDS } from './seedPharmacies';
import { uploadSeedStock, type Seed } from './seedStock';

export interface ImportedSeed extends Seed {
  /** A new key for all the seeded pharmacies. Earlier keys stay valid. */
  pharmacyKey: string;
}

async function pauseOrders(db: Database, pharmacyKey: string): Promise<void> {
  for (const { id, externalId } of await findKeyPharmacies(db, pharmacyKey)) {
    if (PAUSED_PHARMACY_IDS.includes(externalId)) await setOrdersPaused(db, id, true);
  }
}

/**
 * Seeds a migrated database, or returns null and changes nothing if it holds other data.
 * Every step can be repeated, so a later call completes one that was interrupted.
 */
export async function seedDatabase(dependencies: StockDependencies): Promise<ImportedSeed | null> {
  const { db } = dependencies;
  if (!(await claimDatabase(db))) return null;

  const medicines = readSeedMedicines();
  const pharmacies = generateSeedPharmacies(await db.select().from(cities).orderBy(cities.id));
  await importCatalogue(
    db,
    medicines.map(({ row }) => row),
  );
  await importPharmacies(db, pharmacies);
  const pharmacyKey = await issuePharmacyKey(
    db,
    pharmacies.map(({ id }) => id),
  );
  await pauseOrders(db, pharmacyKey);
  await uploadSeedStock(dependencies, { medicines, pharmacies });
  return { medicines, pharmacies, pharmacyKey };
}

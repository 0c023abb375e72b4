import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { pharmacies } from '../db/schema/pharmacies';
import { incrementDirectoryVersions } from './incrementDirectoryVersions';
import { createPharmacyNotFoundError } from './pharmacyNotFound';

/** A closed pharmacy leaves the directory and offers; its orders and their holds are kept. */
export function setPharmacyClosed(
  db: Database,
  externalId: string,
  isClosed: boolean,
): Promise<void> {
  return db.transaction(async (tx) => {
    const changedPharmacies = await tx
      .update(pharmacies)
      .set({ isClosed })
      .where(eq(pharmacies.externalId, externalId))
      .returning({ cityId: pharmacies.cityId });
    if (changedPharmacies.length === 0) throw createPharmacyNotFoundError(externalId);
    await incrementDirectoryVersions(tx, changedPharmacies);
  });
}

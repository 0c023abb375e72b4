import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../db/database';
import { pharmacies } from '../db/schema/pharmacies';
import { incrementDirectoryVersions } from './incrementDirectoryVersions';

export function setOrdersPaused(
  db: Database,
  pharmacyId: number,
  isPaused: boolean,
): Promise<void> {
  return db.transaction(async (tx) => {
    const changedPharmacies = await tx
      .update(pharmacies)
      .set({ areOrdersPaused: isPaused })
      .where(and(eq(pharmacies.id, pharmacyId), ne(pharmacies.areOrdersPaused, isPaused)))
      .returning({ cityId: pharmacies.cityId });
    await incrementDirectoryVersions(tx, changedPharmacies);
  });
}

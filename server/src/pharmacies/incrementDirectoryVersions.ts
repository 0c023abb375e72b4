import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { cities } from '../db/schema/regions';

/** Call it last in a transaction: city rows are locked after pharmacies, in ascending id order. */
export async function incrementDirectoryVersions(
  tx: Transaction,
  changedPharmacies: { cityId: number }[],
): Promise<void> {
  const cityIds = [...new Set(changedPharmacies.map(({ cityId }) => cityId))];
  for (const cityId of cityIds.sort((left, right) => left - right)) {
    await tx
      .update(cities)
      .set({ directoryVersion: sql`${cities.directoryVersion} + 1` })
      .where(eq(cities.id, cityId));
  }
}

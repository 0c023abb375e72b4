import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { pharmacies } from '../db/schema/pharmacies';

export interface LockedPharmacy {
  id: number;
  externalId: string;
  cityId: number;
  isClosed: boolean;
}

/** Takes the lock of `lockPharmacy` on every pharmacy that matches, in ascending id order. */
export async function lockPharmacies(tx: Transaction, condition: SQL): Promise<LockedPharmacy[]> {
  const { id, externalId, cityId, isClosed } = pharmacies;
  const lockedPharmacies = await tx
    .select({ id, externalId, cityId, isClosed })
    .from(pharmacies)
    .where(condition)
    .orderBy(id)
    .for('no key update');
  const lockedIds = lockedPharmacies.map((pharmacy) => pharmacy.id);
  await tx
    .update(pharmacies)
    .set({ revision: sql`${pharmacies.revision} + 1` })
    .where(inArray(id, lockedIds));
  return lockedPharmacies;
}

/**
 * Every transaction that writes a pharmacy's offers or orders takes this lock before it locks any of
 * those rows, so uploads and orders cannot deadlock. Lock several pharmacies in ascending id order.
 * It also increments the pharmacy's revision, which invalidates its offers in every process's cache.
 */
export async function lockPharmacy(tx: Transaction, pharmacyId: number): Promise<void> {
  await lockPharmacies(tx, eq(pharmacies.id, pharmacyId));
}

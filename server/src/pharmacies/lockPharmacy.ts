import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { pharmacies } from '../db/schema/pharmacies';

/**
 * Every transaction that writes a pharmacy's offers or orders takes this lock before it locks any of
 * those rows, so uploads and orders cannot deadlock. Lock several pharmacies in ascending id order.
 */
export async function lockPharmacy(tx: Transaction, pharmacyId: number): Promise<void> {
  await tx
    .select({ id: pharmacies.id })
    .from(pharmacies)
    .where(eq(pharmacies.id, pharmacyId))
    .for('no key update');
}

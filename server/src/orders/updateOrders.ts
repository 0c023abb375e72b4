import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { orderRevisions, orders } from '../db/schema/orders';

/**
 * Writes `values` and gives each matching order a new revision. The advisory lock lasts until the
 * commit, so revisions become visible in ascending order and a polling cursor cannot skip one.
 * The lock is shared by all pharmacies: call this last, with every other lock already taken.
 */
export async function updateOrders(
  tx: Transaction,
  condition: SQL,
  values: Partial<typeof orders.$inferInsert> = {},
): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${orderRevisions.seqName}))`);
  await tx
    .update(orders)
    .set({ ...values, revision: sql`nextval(${orderRevisions.seqName})` })
    .where(condition);
}

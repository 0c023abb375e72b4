import type { Order } from '@medunitsa/domain/contract/orders';
import { lockAccount } from '../accounts/accountQueries';
import { voidOrderIds } from '../db/schema/orders';
import type { ServerDependencies } from '../dependencies';
import { findAccountOrder } from './accountOrders';

/** Returns the account's order with `orderId`, or null after making the id void for good. */
export function settleOrder(
  { db, clock }: Pick<ServerDependencies, 'db' | 'clock'>,
  reference: { accountId: string; orderId: string },
): Promise<Order | null> {
  return db.transaction(async (tx) => {
    // Waits for a request that has claimed the id; a later one finds the id void.
    await lockAccount(tx, reference.accountId);
    const order = await findAccountOrder(tx, reference, clock.now());
    if (!order) await tx.insert(voidOrderIds).values(reference).onConflictDoNothing();
    return order;
  });
}

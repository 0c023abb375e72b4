import { applyExpiry } from '@medunitsa/domain/orders/transitionOrder';
import { and, eq, lt } from 'drizzle-orm';
import { orders } from '../db/schema/orders';
import type { ServerDependencies } from '../dependencies';
import { lockOrder } from './lockOrder';
import { saveTransition } from './saveTransition';

/** Stores the expiry of overdue orders and releases their holds. Safe to run in every process. */
export async function expireOrders({
  db,
  clock,
}: Pick<ServerDependencies, 'db' | 'clock'>): Promise<void> {
  const now = clock.now();
  const overdueOrders = await db
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.status, 'ready'), lt(orders.pickupBy, now)));

  for (const { id } of overdueOrders) {
    await db.transaction(async (tx) => {
      const storedOrder = await lockOrder(tx, id);
      await saveTransition(tx, storedOrder, applyExpiry(storedOrder.order, now));
    });
  }
}

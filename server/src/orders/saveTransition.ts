import type { Order } from '@medunitsa/domain/contract/orders';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { orderHistory, orders } from '../db/schema/orders';
import { applyStockEffects } from './applyStockEffects';
import type { StoredOrder } from './selectOrders';
import { updateOrders } from './updateOrders';

/**
 * Stores the state of `order`, its new history rows and its effect on stock. Returns false when the
 * state is already stored. The caller holds the pharmacy's lock.
 */
export async function saveTransition(
  tx: Transaction,
  { order: previousOrder, pharmacyId }: StoredOrder,
  order: Order,
): Promise<boolean> {
  if (order.status === previousOrder.status) return false;

  const historyRows = order.history.map(({ status, changedAt }, entryIndex) => ({
    orderId: order.id,
    entryIndex,
    status,
    changedAt: new Date(changedAt),
  }));
  await tx.insert(orderHistory).values(historyRows.slice(previousOrder.history.length));
  await applyStockEffects(tx, { order, pharmacyId });
  // A second update of the row would recheck its foreign key and lock the account out of order.
  await updateOrders(tx, eq(orders.id, order.id), {
    status: order.status,
    statusUpdatedAt: new Date(order.statusUpdatedAt),
    pickupBy: order.pickupBy === null ? null : new Date(order.pickupBy),
    rejectionReason: order.rejectionReason,
  });
  return true;
}

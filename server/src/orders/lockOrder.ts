import { createOrderNotFoundError } from '@medunitsa/domain/orders/orderProblems';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { orders } from '../db/schema/orders';
import { lockPharmacy } from '../pharmacies/lockPharmacy';
import { selectOrders, type StoredOrder } from './selectOrders';

/** Locks the order's pharmacy, then reads the order. Throws a 404 outside `ownerCondition`. */
export async function lockOrder(
  tx: Transaction,
  orderId: string,
  ownerCondition?: SQL,
): Promise<StoredOrder> {
  const where = and(eq(orders.id, orderId), ownerCondition);
  const [row] = await tx.select({ pharmacyId: orders.pharmacyId }).from(orders).where(where);
  if (!row) throw createOrderNotFoundError();
  await lockPharmacy(tx, row.pharmacyId);

  const [storedOrder] = await selectOrders(tx, { where });
  // The owning account can be deleted during the wait for the lock.
  if (!storedOrder) throw createOrderNotFoundError();
  return storedOrder;
}

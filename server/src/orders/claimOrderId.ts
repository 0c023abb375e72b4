import type { Order, OrderRequest } from '@medunitsa/domain/contract/orders';
import { assertSameRequest } from '@medunitsa/domain/orders/assertSameRequest';
import {
  createOrderIdConflictError,
  createOrderIdVoidError,
} from '@medunitsa/domain/orders/orderProblems';
import { and, eq, sql } from 'drizzle-orm';
import { lockAccount } from '../accounts/accountQueries';
import type { Transaction } from '../db/database';
import { orderLines, orders, voidOrderIds } from '../db/schema/orders';
import { selectOrders } from './selectOrders';

async function readOriginalRequest(tx: Transaction, order: Order): Promise<OrderRequest> {
  const items = await tx
    .select({
      medicineId: sql<string>`${orderLines.medicineId}::text`,
      qty: orderLines.qty,
      price: orderLines.requestedPriceKopecks,
    })
    .from(orderLines)
    .where(eq(orderLines.orderId, order.id));
  const { id, pharmacyId, customerName, customerPhone, comment } = order;
  return { id, pharmacyId, customerName, customerPhone, comment, items };
}

/**
 * Claims `request.id` until `tx` ends: the account's lock makes repeats, settlement and deletion
 * wait. Returns the order that an earlier copy of `request` made, or null if the id is unused.
 */
export async function claimOrderId(
  tx: Transaction,
  accountId: string,
  request: OrderRequest,
): Promise<Order | null> {
  await lockAccount(tx, accountId);

  const [storedOrder] = await selectOrders(tx, { where: eq(orders.id, request.id) });
  if (storedOrder) {
    if (storedOrder.order.userId !== accountId) throw createOrderIdConflictError();
    assertSameRequest(await readOriginalRequest(tx, storedOrder.order), request);
    return storedOrder.order;
  }

  const voidCount = await tx.$count(
    voidOrderIds,
    and(eq(voidOrderIds.accountId, accountId), eq(voidOrderIds.orderId, request.id)),
  );
  if (voidCount > 0) throw createOrderIdVoidError();
  return null;
}

import { randomInt } from 'node:crypto';
import { packDescriptionSchema } from '@medunitsa/domain/contract/catalogue';
import type { Order, OrderRequest } from '@medunitsa/domain/contract/orders';
import { createOrderIdConflictError } from '@medunitsa/domain/orders/orderProblems';
import { mergeRequestedLines } from '@medunitsa/domain/orders/requestedLines';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { orderHistory, orderLines, orders } from '../db/schema/orders';
import { applyStockEffects } from './applyStockEffects';
import { updateOrders } from './updateOrders';

const MAX_NUMBER_ATTEMPT_COUNT = 100;

/** Random, so that a number tells nothing about other orders; no leading zero to drop. */
export function generateOrderNumber(): string {
  return String(randomInt(100_000, 1_000_000));
}

/** Returns the stored number, which differs from `order.number` when that one is taken. */
async function insertOrderRow(tx: Transaction, order: Order, pharmacyId: number): Promise<string> {
  const row = {
    id: order.id,
    checkoutId: order.checkoutId,
    accountId: order.userId,
    pharmacyId,
    pharmacy: order.pharmacy,
    customerName: order.customerName,
    customerPhone: order.customerPhone,
    comment: order.comment,
    status: order.status,
    createdAt: new Date(order.createdAt),
    statusUpdatedAt: new Date(order.statusUpdatedAt),
  };
  let { number } = order;
  for (let attempt = 0; attempt < MAX_NUMBER_ATTEMPT_COUNT; attempt += 1) {
    const { rowCount } = await tx
      .insert(orders)
      .values({ ...row, number })
      .onConflictDoNothing();
    if (rowCount === 1) return number;
    // Another account can commit the same id after this transaction has looked for it.
    if ((await tx.$count(orders, eq(orders.id, order.id))) > 0) throw createOrderIdConflictError();
    number = generateOrderNumber();
  }
  throw new Error(`No free order number for pharmacyId=${pharmacyId}`);
}

/** Stores the order built from `request` and holds its stock. The caller holds the pharmacy's lock. */
export async function insertOrder(
  tx: Transaction,
  order: Order,
  { request, pharmacyId }: { request: OrderRequest; pharmacyId: number },
): Promise<Order> {
  const number = await insertOrderRow(tx, order, pharmacyId);
  const requestedLines = mergeRequestedLines(request.items);
  await tx.insert(orderLines).values(
    order.items.map((line, lineIndex) => ({
      orderId: order.id,
      medicineId: Number(line.medicineId),
      lineIndex,
      pack: packDescriptionSchema.parse(line),
      manufacturer: line.manufacturer,
      qty: line.qty,
      priceKopecks: line.price,
      requestedPriceKopecks: requestedLines[lineIndex].price,
    })),
  );
  await tx.insert(orderHistory).values({
    orderId: order.id,
    entryIndex: 0,
    status: order.status,
    changedAt: new Date(order.createdAt),
  });
  await applyStockEffects(tx, { order, pharmacyId });
  await updateOrders(tx, eq(orders.id, order.id));
  return { ...order, number };
}

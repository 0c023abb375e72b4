import type { Order } from '@medunitsa/domain/contract/orders';
import { applyExpiry } from '@medunitsa/domain/orders/transitionOrder';
import { and, desc, eq, inArray, or } from 'drizzle-orm';
import type { QueryRunner } from '../db/database';
import { orders } from '../db/schema/orders';
import { belongsToAccount, holdsStock } from './orderConditions';
import { selectOrders } from './selectOrders';

/** Bounds a reply that the phone polls and stores whole. */
export const MAX_LISTED_ORDER_COUNT = 200;

export async function findAccountOrder(
  queryRunner: QueryRunner,
  { accountId, orderId }: { accountId: string; orderId: string },
  now: Date,
): Promise<Order | null> {
  const [storedOrder] = await selectOrders(queryRunner, {
    where: and(belongsToAccount(accountId), eq(orders.id, orderId)),
  });
  return storedOrder ? applyExpiry(storedOrder.order, now) : null;
}

/** The account's latest orders and all its live ones, newest first. */
export async function listAccountOrders(
  queryRunner: QueryRunner,
  accountId: string,
  now: Date,
): Promise<Order[]> {
  const latestIds = queryRunner
    .select({ id: orders.id })
    .from(orders)
    .where(belongsToAccount(accountId))
    .orderBy(desc(orders.createdAt))
    .limit(MAX_LISTED_ORDER_COUNT);
  const storedOrders = await selectOrders(queryRunner, {
    where: and(belongsToAccount(accountId), or(holdsStock, inArray(orders.id, latestIds))),
  });
  return storedOrders.map(({ order }) => applyExpiry(order, now));
}

import type { CounterOrder } from '@medunitsa/domain/contract/counter';
import { isLiveState } from '@medunitsa/domain/orders/orderStates';
import { applyExpiry } from '@medunitsa/domain/orders/transitionOrder';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import type { QueryRunner } from '../db/database';
import { offers } from '../db/schema/offers';
import { orderLines, orders } from '../db/schema/orders';
import type { ServerDependencies } from '../dependencies';
import type { PharmacyReference } from '../http/router';
import { belongsToPharmacies } from '../orders/orderConditions';
import { selectOrders, type StoredOrder } from '../orders/selectOrders';

/** Applies expiry, and adds to each live order the lines whose stock is below what is held. */
export async function buildCounterOrders(
  queryRunner: QueryRunner,
  storedOrders: StoredOrder[],
  now: Date,
): Promise<CounterOrder[]> {
  if (storedOrders.length === 0) return [];
  const currentOrders = storedOrders.map(({ order }) => applyExpiry(order, now));
  const liveIds = currentOrders.filter(({ status }) => isLiveState(status)).map(({ id }) => id);
  const shortageRows = await queryRunner
    .select({
      orderId: orders.id,
      shortage: {
        medicineId: sql<string>`${offers.medicineId}::text`,
        onHand: offers.onHand,
        held: offers.held,
      },
    })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .innerJoin(
      offers,
      and(eq(offers.pharmacyId, orders.pharmacyId), eq(offers.medicineId, orderLines.medicineId)),
    )
    .where(and(inArray(orders.id, liveIds), lt(offers.onHand, offers.held)));

  return currentOrders.map((order) => ({
    ...order,
    shortages: shortageRows.filter((row) => row.orderId === order.id).map((row) => row.shortage),
  }));
}

/** Newest first. At most one is live, and at most one belongs to each pharmacy. */
export async function findOrdersByNumber(
  { db, clock }: Pick<ServerDependencies, 'db' | 'clock'>,
  pharmacies: PharmacyReference[],
  number: string,
): Promise<CounterOrder[]> {
  const storedOrders = await selectOrders(db, {
    where: and(belongsToPharmacies(pharmacies), eq(orders.number, number)),
  });
  return buildCounterOrders(db, storedOrders, clock.now());
}

import { isLiveState } from '@medunitsa/domain/orders/orderStates';
import { getOnHandAfterPickup, rebaseOnHand } from '@medunitsa/domain/orders/pickupStock';
import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { offers } from '../db/schema/offers';
import { orderLines, orders } from '../db/schema/orders';
import type { StoredOrder } from './selectOrders';

type PharmacyOrder = Pick<StoredOrder, 'order' | 'pharmacyId'>;

/** Joins the order's lines to their offers. */
function matchLineOffers({ order, pharmacyId }: PharmacyOrder): SQL | undefined {
  return and(
    eq(orderLines.orderId, order.id),
    eq(offers.pharmacyId, pharmacyId),
    eq(offers.medicineId, orderLines.medicineId),
  );
}

async function changeHeld(tx: Transaction, target: PharmacyOrder, sign: 1 | -1): Promise<void> {
  await tx
    .update(offers)
    .set({ held: sql`${offers.held} + ${sign} * ${orderLines.qty}` })
    .from(orderLines)
    .where(matchLineOffers(target));
}

async function recordBaselines(tx: Transaction, target: PharmacyOrder): Promise<void> {
  await tx
    .update(orderLines)
    .set({ baselineOnHand: offers.onHand })
    .from(offers)
    .where(matchLineOffers(target));
}

async function markMissingLines(tx: Transaction, target: PharmacyOrder): Promise<void> {
  const { order, pharmacyId } = target;
  const medicineIds = order.items
    .filter((line) => line.isMissing)
    .map((line) => Number(line.medicineId));
  await tx
    .update(orderLines)
    .set({ isMissing: true })
    .where(and(eq(orderLines.orderId, order.id), inArray(orderLines.medicineId, medicineIds)));
  await tx
    .update(offers)
    .set({ onHand: 0 })
    .where(and(eq(offers.pharmacyId, pharmacyId), inArray(offers.medicineId, medicineIds)));
}

async function subtractCollectedPacks(tx: Transaction, target: PharmacyOrder): Promise<void> {
  const { order, pharmacyId } = target;
  const { orderId, medicineId, qty, baselineOnHand } = orderLines;
  const collectedLines = await tx
    .select({ medicineId, qty, baselineOnHand, onHand: offers.onHand })
    .from(orderLines)
    .innerJoin(offers, matchLineOffers(target));
  const otherReadyLines = await tx
    .select({ orderId, medicineId, baselineOnHand })
    .from(orderLines)
    .innerJoin(orders, eq(orders.id, orderId))
    .where(
      and(eq(orders.pharmacyId, pharmacyId), eq(orders.status, 'ready'), ne(orderId, order.id)),
    );

  for (const line of collectedLines) {
    await tx
      .update(offers)
      .set({ onHand: getOnHandAfterPickup(line) })
      .where(and(eq(offers.pharmacyId, pharmacyId), eq(offers.medicineId, line.medicineId)));
    for (const otherLine of otherReadyLines) {
      if (otherLine.medicineId !== line.medicineId) continue;
      await tx
        .update(orderLines)
        .set({ baselineOnHand: rebaseOnHand(otherLine.baselineOnHand, line) })
        .where(and(eq(orderId, otherLine.orderId), eq(medicineId, line.medicineId)));
    }
  }
}

/** Changes held and on hand for the state that `target.order` has just entered. */
export async function applyStockEffects(tx: Transaction, target: PharmacyOrder): Promise<void> {
  const { status } = target.order;
  if (status === 'submitted') await changeHeld(tx, target, 1);
  if (status === 'ready') await recordBaselines(tx, target);
  if (status === 'rejected') await markMissingLines(tx, target);
  if (status === 'completed') await subtractCollectedPacks(tx, target);
  if (!isLiveState(status)) await changeHeld(tx, target, -1);
}

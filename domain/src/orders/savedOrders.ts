import type { Order } from '../contract/orders';
import { compareStrings } from '../offers/pharmacyCandidates';
import { isLiveState } from '../orders/orderStates';

/** With 20 live orders of 50 lines each, this keeps the saved value under Android's 2 MB. */
const MAX_SAVED_RECENT_ORDER_COUNT = 40;

/**
 * Newest first. Replies can arrive out of order, so an order that `receivedOrders` lacks is kept,
 * and so is a saved version with a longer history.
 */
export function mergeOrders(
  savedOrders: readonly Order[],
  receivedOrders: readonly Order[],
): Order[] {
  const ordersById = new Map(savedOrders.map((order) => [order.id, order]));
  for (const order of receivedOrders) {
    const savedHistoryLength = ordersById.get(order.id)?.history.length ?? 0;
    if (order.history.length >= savedHistoryLength) ordersById.set(order.id, order);
  }
  return [...ordersById.values()].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
      compareStrings(first.id, second.id),
  );
}

/** The orders to keep for offline reading. `orders` must be newest first. */
export function selectOfflineOrders(orders: readonly Order[]): Order[] {
  return orders.filter(
    (order, index) => index < MAX_SAVED_RECENT_ORDER_COUNT || isLiveState(order.status),
  );
}

import { orderSchema, type Order } from '@medunitsa/domain/contract/orders';
import { mergeOrders, selectOfflineOrders } from '@medunitsa/domain/orders/savedOrders';
import { applyExpiry } from '@medunitsa/domain/orders/transitionOrder';
import { useMemo } from 'react';
import { z } from 'zod';
import { useNow } from '../hooks/useNow';
import { createPersistedStore } from './persistedStore';

/** Memory holds every received order; storage, a bounded selection. */
const savedOrdersSchema = z.codec(z.array(orderSchema), z.custom<Order[]>(), {
  decode: (orders) => orders,
  encode: selectOfflineOrders,
});

export const useOrdersStore = createPersistedStore({
  name: 'orders',
  version: 1,
  scope: 'account',
  schema: z.object({ orders: savedOrdersSchema, savedAt: z.number().nullable() }),
  initialState: { orders: [], savedAt: null },
});

/** A deadline before `savedAt` on an order that is still ready means that the clock is ahead. */
function applyLocalExpiry(order: Order, savedAt: number, now: Date): Order {
  const isClockAhead = order.pickupBy !== null && Date.parse(order.pickupBy) < savedAt;
  return isClockAhead ? order : applyExpiry(order, now);
}

/** Newest first. An order whose deadline has passed since the last reply is expired. */
export function useSavedOrders(): Order[] {
  const { orders, savedAt } = useOrdersStore();
  const now = useNow();
  return useMemo(
    () => orders.map((order) => applyLocalExpiry(order, savedAt ?? 0, now)),
    [orders, savedAt, now],
  );
}

export function saveOrders(receivedOrders: readonly Order[]): void {
  useOrdersStore.setState(({ orders }) => ({
    orders: mergeOrders(orders, receivedOrders),
    savedAt: Date.now(),
  }));
}

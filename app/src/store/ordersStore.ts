import { orderSchema, type Order } from '@medunitsa/domain/contract/orders';
import { mergeOrders, selectOfflineOrders } from '@medunitsa/domain/orders/savedOrders';
import { z } from 'zod';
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

/** Newest first. */
export function useSavedOrders(): Order[] {
  return useOrdersStore((state) => state.orders);
}

export function saveOrders(receivedOrders: readonly Order[]): void {
  useOrdersStore.setState(({ orders }) => ({
    orders: mergeOrders(orders, receivedOrders),
    savedAt: Date.now(),
  }));
}

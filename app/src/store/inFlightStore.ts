import { listPendingOrderIds } from '@medunitsa/domain/cart/checkout';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useCartStore } from './cartStore';

/** Not persisted: after a restart nothing is in flight, so every pending order is unknown. */
export const useInFlightStore = create<{ orderIds: string[] }>(() => ({ orderIds: [] }));

export function markInFlight(orderId: string): void {
  useInFlightStore.setState(({ orderIds }) => ({ orderIds: [...orderIds, orderId] }));
}

export function clearInFlight(orderId: string): void {
  useInFlightStore.setState(({ orderIds }) => ({
    orderIds: orderIds.filter((id) => id !== orderId),
  }));
}

export function isInFlight(orderId: string): boolean {
  return useInFlightStore.getState().orderIds.includes(orderId);
}

/** The pending orders whose request has ended without a definite outcome. */
export function useUnknownOrderIds(): string[] {
  const pendingOrderIds = useCartStore(useShallow(listPendingOrderIds));
  const inFlightOrderIds = useInFlightStore((state) => state.orderIds);
  return pendingOrderIds.filter((orderId) => !inFlightOrderIds.includes(orderId));
}

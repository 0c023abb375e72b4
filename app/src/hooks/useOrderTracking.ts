import { isLiveState } from '@medunitsa/domain/orders/orderStates';
import { useOrdersStore } from '../store/ordersStore';
import { useOrdersQuery } from './useOrdersQuery';
import { useSettlementQuery } from './useSettlementQuery';

const POLL_INTERVAL_MS = 10_000;

/** While the app is in the foreground, polls live orders and settles those of unknown outcome. */
export function useOrderTracking(): void {
  const hasLiveOrder = useOrdersStore(({ orders }) =>
    orders.some((order) => isLiveState(order.status)),
  );
  useOrdersQuery(hasLiveOrder && POLL_INTERVAL_MS);
  useSettlementQuery(POLL_INTERVAL_MS);
}

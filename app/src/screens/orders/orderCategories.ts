import type { Order } from '@medunitsa/domain/contract/orders';
import { isLiveState } from '@medunitsa/domain/orders/orderStates';

export const ORDER_CATEGORIES = ['live', 'completed', 'closed'] as const;
export type OrderCategory = (typeof ORDER_CATEGORIES)[number];

function getCategory({ status }: Order): OrderCategory {
  if (isLiveState(status)) return 'live';
  return status === 'completed' ? 'completed' : 'closed';
}

/** Orders that are ready to collect come first. */
export function selectCategoryOrders(orders: readonly Order[], category: OrderCategory): Order[] {
  return orders
    .filter((order) => getCategory(order) === category)
    .sort((first, second) => Number(second.status === 'ready') - Number(first.status === 'ready'));
}

/** Live orders if there are any, else the category of the newest order, such as a rejected one. */
export function getDefaultCategory(orders: readonly Order[]): OrderCategory {
  const categories = orders.map(getCategory);
  return categories.includes('live') ? 'live' : (categories.at(0) ?? 'live');
}

import type { Order } from '../contract/orders';
import { isTransitionAllowed } from './orderStates';
import { transitionOrder } from './transitionOrder';

/** Includes `rejectionReason`, which is free text and can name the shopper. */
export const ERASED_PERSONAL_FIELDS = {
  customerName: '',
  customerPhone: '',
  comment: '',
  rejectionReason: null,
} satisfies Partial<Order>;

/** Returns the order after its account's deletion: cancelled if possible, and anonymous. */
export function anonymiseOrder(order: Order, now: Date): Order {
  const finalOrder = isTransitionAllowed(order.status, 'cancelled', 'shopper')
    ? transitionOrder(order, { status: 'cancelled', actor: 'shopper' }, now)
    : order;
  return { ...finalOrder, ...ERASED_PERSONAL_FIELDS, userId: null };
}

import { addHours } from 'date-fns/addHours';
import type { StatusRequest } from '../contract/counter';
import type { Order, OrderState } from '../contract/orders';
import { ProblemError } from '../contract/problem';
import { isTransitionAllowed, PICKUP_WINDOW_HOURS, type OrderActor } from './orderStates';

export interface OrderTransition extends Omit<StatusRequest, 'status'> {
  status: OrderState;
  actor: OrderActor;
}

/** Why a transition is refused, by the order's current state. */
const REFUSAL_DETAILS: Record<OrderState, string> = {
  submitted: 'Заказ ещё не подтверждён',
  confirmed: 'Заказ уже подтверждён, но ещё не готов к выдаче',
  ready: 'Заказ уже готов к выдаче',
  completed: 'Заказ уже получен',
  rejected: 'Заказ уже отклонён аптекой',
  cancelled: 'Заказ уже отменён покупателем',
  expired: 'Срок брони истёк',
};

function enterState(order: Order, status: OrderState, changedAt: string): Order {
  return {
    ...order,
    status,
    statusUpdatedAt: changedAt,
    history: [...order.history, { status, changedAt }],
  };
}

function addRejectionDetails(order: Order, transition: OrderTransition): Order {
  const missingIds = transition.missingMedicineIds ?? [];
  const unknownId = missingIds.find((id) => order.items.every((line) => line.medicineId !== id));
  if (unknownId !== undefined) {
    throw new ProblemError({
      status: 400,
      code: 'invalid-request',
      detail: `В заказе нет лекарства с кодом ${unknownId}`,
    });
  }
  return {
    ...order,
    rejectionReason: transition.reason || null,
    items: order.items.map((line) => ({
      ...line,
      isMissing: missingIds.includes(line.medicineId),
    })),
  };
}

/** Returns an overdue `ready` order as expired at its deadline, and any other order unchanged. */
export function applyExpiry(order: Order, now: Date): Order {
  if (order.pickupBy === null || !isTransitionAllowed(order.status, 'expired', 'system')) {
    return order;
  }
  const isOverdue = Date.parse(order.pickupBy) < now.getTime();
  return isOverdue ? enterState(order, 'expired', order.pickupBy) : order;
}

/**
 * Returns the order after `transition`, or throws a 409 that names its current state.
 * An order that is already in `transition.status` is returned unchanged.
 */
export function transitionOrder(storedOrder: Order, transition: OrderTransition, now: Date): Order {
  const { status, actor } = transition;
  let order = applyExpiry(storedOrder, now);
  if (order.status === status) return order;
  if (transition.confirm && status === 'ready' && order.status === 'submitted') {
    order = transitionOrder(order, { status: 'confirmed', actor }, now);
  }
  // Only `applyExpiry` enters `expired`, so that no order expires before its deadline.
  if (status === 'expired' || !isTransitionAllowed(order.status, status, actor)) {
    throw new ProblemError({
      status: 409,
      code: 'invalid-transition',
      detail: REFUSAL_DETAILS[order.status],
    });
  }
  order = enterState(order, status, now.toISOString());
  if (status === 'rejected') return addRejectionDetails(order, transition);
  if (status === 'ready') {
    return { ...order, pickupBy: addHours(now, PICKUP_WINDOW_HOURS).toISOString() };
  }
  return order;
}

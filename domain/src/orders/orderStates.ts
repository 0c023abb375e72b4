import type { OrderState } from '../contract/orders';

export type OrderActor = 'shopper' | 'pharmacy' | 'system';

/** For each state, the states that can follow it and the actor allowed to make the transition. */
const ORDER_TRANSITIONS: Record<OrderState, Partial<Record<OrderState, OrderActor>>> = {
  submitted: { confirmed: 'pharmacy', rejected: 'pharmacy', cancelled: 'shopper' },
  confirmed: { ready: 'pharmacy', cancelled: 'shopper' },
  ready: { completed: 'pharmacy', expired: 'system' },
  completed: {},
  rejected: {},
  cancelled: {},
  expired: {},
};

/** The states in which an order holds stock. */
export const LIVE_ORDER_STATES: readonly OrderState[] = ['submitted', 'confirmed', 'ready'];

export const PICKUP_WINDOW_HOURS = 48;

export function isTransitionAllowed(from: OrderState, to: OrderState, actor: OrderActor): boolean {
  return ORDER_TRANSITIONS[from][to] === actor;
}

export function isLiveState(state: OrderState): boolean {
  return LIVE_ORDER_STATES.includes(state);
}

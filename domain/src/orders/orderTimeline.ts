import type { Order, OrderState } from '../contract/orders';
import { isLiveState, LIVE_ORDER_STATES } from './orderStates';

const SUCCESS_PATH: readonly OrderState[] = [...LIVE_ORDER_STATES, 'completed'];

export interface TimelineStep {
  status: OrderState;
  progress: 'done' | 'current' | 'upcoming' | 'failed';
  /** Null for an upcoming step. */
  changedAt: string | null;
}

function getProgress(status: OrderState, orderStatus: OrderState): TimelineStep['progress'] {
  if (!SUCCESS_PATH.includes(status)) return 'failed';
  return status === orderStatus && isLiveState(status) ? 'current' : 'done';
}

/** The order's history, followed by the states that remain before a live order is collected. */
export function buildTimeline(order: Pick<Order, 'status' | 'history'>): TimelineStep[] {
  const upcomingStates = isLiveState(order.status)
    ? SUCCESS_PATH.slice(SUCCESS_PATH.indexOf(order.status) + 1)
    : [];
  return [
    ...order.history.map((entry) => ({
      ...entry,
      progress: getProgress(entry.status, order.status),
    })),
    ...upcomingStates.map((status): TimelineStep => ({
      status,
      progress: 'upcoming',
      changedAt: null,
    })),
  ];
}

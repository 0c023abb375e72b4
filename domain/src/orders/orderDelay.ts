import { differenceInHours } from 'date-fns/differenceInHours';
import type { Order } from '../contract/orders';
import { listOpenIntervals, type Schedule } from '../hours/openIntervals';
import { countOpeningMinutes } from '../hours/openState';

const UNANSWERED_AFTER_OPENING_MINUTES = 10;
const NOT_READY_AFTER_HOURS = 24;

type OrderTiming = Pick<Order, 'status' | 'statusUpdatedAt' | 'pickupBy'> & { pharmacy: Schedule };

/** `unanswered`: 10 opening minutes in `submitted`. `not-ready`: 24 hours in `confirmed`. */
export type OrderDelay = 'unanswered' | 'not-ready';

export function getOrderDelay(order: OrderTiming, now: Date): OrderDelay | null {
  const statusUpdatedAt = new Date(order.statusUpdatedAt);
  if (order.status === 'submitted') {
    const openingMinutes = countOpeningMinutes(order.pharmacy, statusUpdatedAt, now);
    return openingMinutes >= UNANSWERED_AFTER_OPENING_MINUTES ? 'unanswered' : null;
  }
  if (order.status === 'confirmed') {
    return differenceInHours(now, statusUpdatedAt) >= NOT_READY_AFTER_HOURS ? 'not-ready' : null;
  }
  return null;
}

export type PickupWarning =
  /** `closesAt` is the last closing before `pickupBy`, and so the effective deadline. */
  { kind: 'closes-before-deadline'; closesAt: Date } | { kind: 'closed-until-deadline' };

/** Null unless the order is `ready` and the pharmacy is closed when `pickupBy` arrives. */
export function getPickupWarning(order: OrderTiming, now: Date): PickupWarning | null {
  if (order.status !== 'ready' || order.pickupBy === null) return null;
  const deadline = new Date(order.pickupBy);
  if (deadline <= now) return null;

  const lastInterval = listOpenIntervals(order.pharmacy, now, deadline).at(-1);
  if (!lastInterval) return { kind: 'closed-until-deadline' };
  if (lastInterval.endMs === deadline.getTime()) return null;
  return { kind: 'closes-before-deadline', closesAt: new Date(lastInterval.endMs) };
}

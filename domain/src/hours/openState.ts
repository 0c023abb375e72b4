import { addHours } from 'date-fns/addHours';
import { millisecondsInMinute } from 'date-fns/constants';
import { containsTime, listOpenIntervals, listShifts, type Schedule } from './openIntervals';

const CLOSING_SOON_MINUTES = 45;
// Hours repeat weekly, so a state that lasts eight days never changes.
const LOOKAHEAD_HOURS = 8 * 24;

export type OpenState =
  | { kind: 'always-open' }
  | { kind: 'open'; closesAt: Date; closesForBreak: boolean }
  | { kind: 'closing-soon'; closesAt: Date; closesForBreak: boolean; minutesLeft: number }
  | { kind: 'on-break'; opensAt: Date }
  /** `opensAt` is null when every weekday is a day off. */
  | { kind: 'closed'; opensAt: Date | null };

/** Reads only yesterday's and today's hours, so it suits filtering a whole city. */
export function isOpenAt(pharmacy: Schedule, now: Date): boolean {
  if (pharmacy.is24h) return true;
  const nowMs = now.getTime();
  return listShifts(pharmacy, now, now).some(
    (shift) =>
      containsTime(shift, nowMs) &&
      !shift.breaks.some((shiftBreak) => containsTime(shiftBreak, nowMs)),
  );
}

/** A closed period is a break when one shift contains both its start and the reopening. */
function isBreak(pharmacy: Schedule, closedAt: Date, reopensAtMs: number): boolean {
  return listShifts(pharmacy, closedAt, closedAt).some(
    (shift) => containsTime(shift, closedAt.getTime()) && containsTime(shift, reopensAtMs),
  );
}

export function getOpenState(pharmacy: Schedule, now: Date): OpenState {
  const lookaheadEnd = addHours(now, LOOKAHEAD_HOURS);
  const intervals = listOpenIntervals(pharmacy, now, lookaheadEnd);
  if (intervals.length === 0) return { kind: 'closed', opensAt: null };

  const { startMs, endMs } = intervals[0];
  if (startMs > now.getTime()) {
    return {
      kind: isBreak(pharmacy, now, startMs) ? 'on-break' : 'closed',
      opensAt: new Date(startMs),
    };
  }
  if (endMs === lookaheadEnd.getTime()) return { kind: 'always-open' };

  const closesAt = new Date(endMs);
  const closesForBreak = intervals.length > 1 && isBreak(pharmacy, closesAt, intervals[1].startMs);
  const minutesLeft = Math.ceil((endMs - now.getTime()) / millisecondsInMinute);
  return minutesLeft <= CLOSING_SOON_MINUTES
    ? { kind: 'closing-soon', closesAt, closesForBreak, minutesLeft }
    : { kind: 'open', closesAt, closesForBreak };
}

/** The first instant in `from`..`to` at which the pharmacy is open, or null. */
export function findFirstOpenTime(
  pharmacy: Schedule,
  from: Date,
  to: Date = addHours(from, LOOKAHEAD_HOURS),
): Date | null {
  const intervals = listOpenIntervals(pharmacy, from, to);
  return intervals.length > 0 ? new Date(intervals[0].startMs) : null;
}

/** The whole minutes in `from`..`to` during which the pharmacy is open. */
export function countOpeningMinutes(pharmacy: Schedule, from: Date, to: Date): number {
  const openMs = listOpenIntervals(pharmacy, from, to).reduce(
    (total, { startMs, endMs }) => total + endMs - startMs,
    0,
  );
  return Math.floor(openMs / millisecondsInMinute);
}

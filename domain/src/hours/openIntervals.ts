import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { DayHours, Pharmacy } from '../contract/pharmacies';
import { getCityDayNumber, getCityDayStartMs, getWeekdayOfDayNumber } from '../time/cityTime';

export type Schedule = Pick<Pharmacy, 'hours' | 'is24h' | 'utcOffsetMinutes'>;

/** Epoch milliseconds; `startMs` is inclusive and `endMs` is exclusive. */
interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** One day's hours from opening to closing, which may fall on the next calendar day. */
interface Shift extends TimeInterval {
  breaks: TimeInterval[];
}

export function containsTime(interval: TimeInterval, timeMs: number): boolean {
  return interval.startMs <= timeMs && timeMs < interval.endMs;
}

/** Converts "HH:MM" to milliseconds since midnight. */
function parseClockTime(clockTime: string): number {
  return (
    Number(clockTime.slice(0, 2)) * millisecondsInHour +
    Number(clockTime.slice(3)) * millisecondsInMinute
  );
}

/** An `end` at or before `start` falls on the next day. */
function buildInterval(dayStartMs: number, start: string, end: string): TimeInterval {
  const endDayStartMs = end <= start ? dayStartMs + millisecondsInDay : dayStartMs;
  return {
    startMs: dayStartMs + parseClockTime(start),
    endMs: endDayStartMs + parseClockTime(end),
  };
}

function buildShift(dayStartMs: number, { open, close, breaks = [] }: DayHours): Shift {
  const { startMs, endMs } = buildInterval(dayStartMs, open, close);
  return {
    startMs,
    endMs,
    // A break that starts before `open` belongs to the part of the shift after midnight.
    breaks: breaks.map(({ start, end }) =>
      buildInterval(start < open ? dayStartMs + millisecondsInDay : dayStartMs, start, end),
    ),
  };
}

/** The shifts that can overlap `from`..`to`, including the one that starts on the day before. */
export function listShifts({ hours, utcOffsetMinutes }: Schedule, from: Date, to: Date): Shift[] {
  const shifts: Shift[] = [];
  const firstDayNumber = getCityDayNumber(from, utcOffsetMinutes) - 1;
  const lastDayNumber = getCityDayNumber(to, utcOffsetMinutes);
  for (let dayNumber = firstDayNumber; dayNumber <= lastDayNumber; dayNumber++) {
    const dayHours = hours[getWeekdayOfDayNumber(dayNumber)];
    if (dayHours) shifts.push(buildShift(getCityDayStartMs(dayNumber, utcOffsetMinutes), dayHours));
  }
  return shifts;
}

function splitAtBreaks(shift: Shift): TimeInterval[] {
  const intervals: TimeInterval[] = [];
  let startMs = shift.startMs;
  for (const shiftBreak of [...shift.breaks].sort(compareByStart)) {
    intervals.push({ startMs, endMs: Math.min(shiftBreak.startMs, shift.endMs) });
    startMs = Math.max(startMs, shiftBreak.endMs);
  }
  intervals.push({ startMs, endMs: shift.endMs });
  return intervals;
}

function compareByStart(first: TimeInterval, second: TimeInterval): number {
  return first.startMs - second.startMs;
}

function mergeIntervals(intervals: TimeInterval[]): TimeInterval[] {
  const merged: TimeInterval[] = [];
  for (const interval of [...intervals].sort(compareByStart)) {
    const previous = merged.at(-1);
    if (previous && interval.startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, interval.endMs);
    } else {
      merged.push({ ...interval });
    }
  }
  return merged;
}

/** The uninterrupted open periods, clipped to `from`..`to`, in ascending order. */
export function listOpenIntervals(schedule: Schedule, from: Date, to: Date): TimeInterval[] {
  const intervals = schedule.is24h
    ? [{ startMs: -Infinity, endMs: Infinity }]
    : listShifts(schedule, from, to).flatMap(splitAtBreaks);
  return mergeIntervals(
    intervals
      .map(({ startMs, endMs }) => ({
        startMs: Math.max(startMs, from.getTime()),
        endMs: Math.min(endMs, to.getTime()),
      }))
      .filter(({ startMs, endMs }) => startMs < endMs),
  );
}

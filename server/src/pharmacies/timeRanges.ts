import type { DayHours } from '@medunitsa/domain/contract/pharmacies';

/** Minutes since the midnight that starts the day; the next day's times exceed 1,440. */
export interface TimeRange {
  start: number;
  end: number;
}

const MINUTES_PER_DAY = 24 * 60;
const NOON = 12 * 60;
const TIME = String.raw`\d\d?(?:[:.][0-5]\d(?::00)?)?`;
const HYPHENATED_TIME = String.raw`\d\d?-[0-5]\d`;
export const TIME_RANGE = `(?:${HYPHENATED_TIME}-${HYPHENATED_TIME}|${TIME}-${TIME})(?!\\d)`;

function parseTime(text: string): number {
  const [hours, minutes = 0] = text.split(/[:.]/).map(Number);
  return hours * 60 + minutes;
}

function parseTimeRange(text: string): TimeRange | null {
  const [start, end] = text
    .replace(/^(\d+)-(\d+)-(\d+)-(\d+)$/, '$1:$2-$3:$4')
    .split('-')
    .map(parseTime);
  // «9-6» can end at 18:00 as well as at 06:00, and «8-30» can be a single time.
  const isAmbiguous =
    /^\d+-\d+$/.test(text) && ((start <= NOON && end <= start) || end > MINUTES_PER_DAY);
  if (isAmbiguous || start >= MINUTES_PER_DAY) return null;
  if (start === 0 && end === MINUTES_PER_DAY - 1) return { start, end: MINUTES_PER_DAY };
  return { start, end: end <= start ? end + MINUTES_PER_DAY : end };
}

/** Returns null unless the ranges follow one another within 24 hours. */
export function parseTimeRanges(text: string): TimeRange[] | null {
  const ranges: TimeRange[] = [];
  for (const [rangeText] of text.matchAll(new RegExp(TIME_RANGE, 'g'))) {
    const range = parseTimeRange(rangeText);
    if (!range) return null;
    const previousEnd = ranges.at(-1)?.end ?? 0;
    const offset = previousEnd >= MINUTES_PER_DAY ? MINUTES_PER_DAY : 0;
    if (range.start + offset < previousEnd) return null;
    ranges.push({ start: range.start + offset, end: range.end + offset });
    if (range.end + offset - ranges[0].start > MINUTES_PER_DAY) return null;
  }
  return ranges;
}

/** Splits the range that contains `breakRange`, if there is one. */
export function subtractRange(ranges: TimeRange[], breakRange: TimeRange): TimeRange[] {
  return ranges.flatMap((range) => {
    const offset = breakRange.start <= range.start ? MINUTES_PER_DAY : 0;
    if (breakRange.end + offset >= range.end) return [range];
    return [
      { start: range.start, end: breakRange.start + offset },
      { start: breakRange.end + offset, end: range.end },
    ];
  });
}

function formatTime(minutes: number): string {
  const parts = [Math.floor(minutes / 60) % 24, minutes % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

export function convertToDayHours(ranges: TimeRange[]): DayHours | null {
  if (ranges.length === 0) return null;
  const { end } = ranges[ranges.length - 1];
  const breaks = ranges
    .slice(1)
    .map((range, index) => ({ start: formatTime(ranges[index].end), end: formatTime(range.start) }))
    .filter((gap) => gap.start !== gap.end);
  return {
    open: formatTime(ranges[0].start),
    close: end === MINUTES_PER_DAY ? '24:00' : formatTime(end),
    ...(breaks.length > 0 && { breaks }),
  };
}

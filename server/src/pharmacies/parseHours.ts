import { WEEKDAYS, type Pharmacy, type WeeklyHours } from '@medunitsa/domain/contract/pharmacies';
import { DAY_CODES, DAY_LIST, normaliseHoursText } from './normaliseHoursText';
import {
  convertToDayHours,
  parseTimeRanges,
  subtractRange,
  TIME_RANGE,
  type TimeRange,
} from './timeRanges';

interface HoursRule {
  /** A break rule without ranges is «без перерыва». */
  isBreak: boolean;
  /** Monday is 0. Null when the rule names no days. */
  dayIndexes: number[] | null;
  ranges: TimeRange[];
  /** Whether punctuation separates the rule from the previous one. */
  isSeparated: boolean;
}

const ALL_DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
const RULE_PATTERN = new RegExp(
  `(?<separator>[,;. ]*)(?:(?<selector>${DAY_LIST}|break)[ -]*)?` +
    `(?<times>off|nobreak|${TIME_RANGE}(?:[, ]+${TIME_RANGE})*)`,
  'gy',
);

function parseDayList(text: string): number[] {
  return text
    .split(/[, ]+/)
    .filter((selector) => selector !== 'ph')
    .flatMap((selector) => {
      const [first, last = first] = selector.split('-').map((code) => DAY_CODES.indexOf(code));
      const dayCount = ((last - first + 7) % 7) + 1;
      return Array.from({ length: dayCount }, (_, offset) => (first + offset) % 7);
    });
}

function parseRules(text: string): HoursRule[] | null {
  const unparsedText = text.replace(RULE_PATTERN, '');
  if (/[^,;. ]/.test(unparsedText)) return null;
  const rules: HoursRule[] = [];
  for (const match of text.matchAll(RULE_PATTERN)) {
    const { separator, selector, times } = match.groups ?? {};
    const ranges = parseTimeRanges(times);
    if (!ranges) return null;
    const isBreak = selector === 'break' || times === 'nobreak';
    const dayIndexes = selector && !isBreak ? parseDayList(selector) : null;
    rules.push({ isBreak, dayIndexes, ranges, isSeparated: separator.trim() !== '' });
  }
  return rules;
}

function isAmbiguousSequence(previous: HoursRule, rule: HoursRule): boolean {
  if (previous.isBreak || rule.isBreak) return false;
  // In «8-20 пн-пт, сб 9-18» the first days belong to the times before them.
  if (rule.dayIndexes) return !previous.dayIndexes && !rule.isSeparated;
  // In «9-13; 14-18» the second range can be the afternoon, not a rule that replaces the first.
  const previousEnd = previous.ranges.at(-1)?.end ?? Infinity;
  return rule.ranges.length === 0 || rule.ranges[0].start >= previousEnd;
}

/** Returns each day's open ranges, or null when a break is outside all hours that it follows. */
function applyRules(rules: HoursRule[]): TimeRange[][] | null {
  const week: TimeRange[][] = ALL_DAY_INDEXES.map(() => []);
  let previousRuleDays: number[] = [];
  let daysSinceLastBreak: number[] = [];
  for (const rule of rules) {
    if (!rule.isBreak) {
      previousRuleDays = rule.dayIndexes ?? ALL_DAY_INDEXES;
      daysSinceLastBreak.push(...previousRuleDays);
      for (const day of previousRuleDays) week[day] = rule.ranges;
      continue;
    }
    const days = rule.isSeparated ? daysSinceLastBreak : previousRuleDays;
    for (const breakRange of rule.ranges) {
      const openRanges = days.flatMap((day) => week[day]);
      if (subtractRange(openRanges, breakRange).length === openRanges.length) return null;
      for (const day of days) week[day] = subtractRange(week[day], breakRange);
    }
    daysSinceLastBreak = [];
  }
  return week;
}

function isAlwaysOpen(hours: WeeklyHours): boolean {
  const openingTime = hours['1']?.open;
  const closingTime = openingTime === '00:00' ? '24:00' : openingTime;
  return Object.values(hours).every(
    (day) => day !== null && day.open === openingTime && day.close === closingTime && !day.breaks,
  );
}

/**
 * Reads OpenStreetMap's weekly notation and plain Russian; returns null for anything else.
 * A later rule wins, `PH` is ignored, no days means daily, and unnamed days are closed.
 */
export function parseHours(text: string): Pick<Pharmacy, 'hours' | 'is24h'> | null {
  const rules = parseRules(normaliseHoursText(text));
  if (!rules || rules.slice(1).some((rule, index) => isAmbiguousSequence(rules[index], rule))) {
    return null;
  }
  const week = applyRules(rules);
  if (!week || week.every((ranges) => ranges.length === 0)) return null;
  const hours = Object.fromEntries(
    WEEKDAYS.map((weekday, index) => [weekday, convertToDayHours(week[index])]),
  ) as WeeklyHours;
  return { hours, is24h: isAlwaysOpen(hours) };
}

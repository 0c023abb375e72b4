import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseHours } from './parseHours';

const FULL = { open: '08:00', close: '21:00' };
const SHORT = { open: '10:00', close: '16:00' };
const breaks = [{ start: '13:00', end: '14:00' }];

const parseWeek = (text) => Object.values(parseHours(text).hours);
const buildWeek = (workday, saturday = workday, sunday = saturday) => [
  ...Array(5).fill(workday),
  saturday,
  sunday,
];

test.each([
  ['08:00-21:00', buildWeek(FULL)],
  ['PH,Mo-Su 08:00-21:00', buildWeek(FULL)],
  ['08:00-21:00; PH off', buildWeek(FULL)],
  ['Mo-Fr 08:00-21:00', buildWeek(FULL, null)],
  ['Mo-Sa 08:00-21:00, Sa, Su 10:00-16:00', buildWeek(FULL, SHORT)],
  ['Su-Fr 08:00-21:00', buildWeek(FULL, null, FULL)],
  ['08:00-13:00, 14:00-21:00', buildWeek({ ...FULL, breaks })],
  ['08:00-00:00', buildWeek({ open: '08:00', close: '24:00' })],
  ['08:00-02:00', buildWeek({ open: '08:00', close: '02:00' })],
  ['08:00-26:00', buildWeek({ open: '08:00', close: '02:00' })],
  ['пн-пт с 8:00 до 21:00, вс выходной', buildWeek(FULL, null)],
  ['Пн.–Пт.: 8.00–21.00\nСб.: 10–16', buildWeek(FULL, SHORT, null)],
  ['с понедельника по пятницу с 8-00 до 21-00', buildWeek(FULL, null)],
  ['ежедневно 8-21, без перерыва и выходных', buildWeek(FULL)],
  ['будни 8-21, выходные 10-16', buildWeek(FULL, SHORT)],
  ['8-21, выходные: сб и вс', buildWeek(FULL, null)],
  ['пн-пт 8-21, сб-вс 10-16 (обед 13-14)', buildWeek(FULL, { ...SHORT, breaks })],
  ['пн-пт 8-21, сб-вс 10-16, перерыв 13-14', buildWeek({ ...FULL, breaks }, { ...SHORT, breaks })],
])('parses %j', (text, expectedWeek) => {
  expect(parseWeek(text)).toEqual(expectedWeek);
});

test.each([
  ['24/7', true],
  ['Круглосуточно', true],
  ['Mo-Su 00:00-23:59', true],
  ['08:00-08:00', true],
  ['24/7; Su off', false],
  ['круглосуточно, перерыв 03:00-03:30', false],
  ['с 8 до 24 ч', false],
])('"%s" has is24h=%s', (text, expected) => {
  expect(parseHours(text).is24h).toBe(expected);
});

test.each([
  '',
  'до 21:00',
  'с 8-30',
  '9-6',
  '8-21, сб до 16-00',
  '8-20 пн-пт, сб 9-18',
  '9-13; 14-18',
  '25:00-26:00',
  '08:00-14:00,13:00-21:00',
  '8-12, обед 13-14',
  '8-21, кроме вс',
  'Jan-Mar 08:00-21:00',
  'off',
])('rejects "%s"', (text) => {
  expect(parseHours(text)).toBeNull();
});

const times = fc
  .tuple(fc.integer({ min: 1, max: 23 }), fc.nat(59))
  .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));
const weeks = fc
  .array(fc.option(fc.record({ open: times, close: times })), { minLength: 7, maxLength: 7 })
  .filter((week) => week.some(Boolean));

test.each([
  [
    'OpenStreetMap notation',
    'Mo Tu We Th Fr Sa Su',
    (day) => (day ? `${day.open}-${day.close};` : 'off;'),
  ],
  [
    'Russian',
    'пн вт ср чт пт сб вс',
    (day) => (day ? `с ${day.open} до ${day.close},` : 'выходной,'),
  ],
])('parses any week written in %s', (_, dayNames, formatDay) => {
  fc.assert(
    fc.property(weeks, (week) => {
      const rules = dayNames.split(' ').map((name, index) => `${name} ${formatDay(week[index])}`);
      expect(parseWeek(rules.join(' '))).toEqual(week);
    }),
    { seed: 5, numRuns: 500 },
  );
});

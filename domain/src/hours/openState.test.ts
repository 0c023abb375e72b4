import { describeInDeviceTimeZones } from '@medunitsa/test/support/deviceTimeZones';
import { buildPharmacy, buildWeeklyHours } from '@medunitsa/test/support/domainFixtures';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { WEEKDAYS } from '../contract/pharmacies';
import { countOpeningMinutes, getOpenState, isOpenAt } from './openState';

const DATES = { Sun: '2027-01-10', Mon: '2027-01-11', Tue: '2027-01-12', NextMon: '2027-01-18' };

function parseCityTime(text) {
  const [day, time] = text.split(' ');
  return new Date(`${DATES[day]}T${time}+07:00`);
}

function buildSchedule(dayHours, overrides = {}) {
  return buildPharmacy({ hours: buildWeeklyHours(dayHours, overrides) });
}

const daytime = buildSchedule({ open: '09:00', close: '21:00' });
const withBreak = buildSchedule({
  open: '09:00',
  close: '21:00',
  breaks: [{ start: '14:00', end: '15:00' }],
});

describeInDeviceTimeZones(() => {
  test.each([
    ['Novosibirsk', 420, false],
    ['Omsk', 360, true],
    ['Tyumen', 300, true],
  ])(
    'at 14:30 UTC, 09:00–21:00 in %s (offset %i) is open: %s',
    (_city, utcOffsetMinutes, expected) => {
      expect(isOpenAt({ ...daytime, utcOffsetMinutes }, new Date('2027-01-11T14:30Z'))).toBe(
        expected,
      );
    },
  );

  test('Sunday 08:00–02:00 is open on Monday at 01:00 though Monday is a day off', () => {
    const pharmacy = buildSchedule(null, { 7: { open: '08:00', close: '02:00' } });
    expect(isOpenAt(pharmacy, parseCityTime('Mon 01:00'))).toBe(true);
  });

  test('Sunday 08:00–02:00 is closed on Sunday at 01:00', () => {
    const pharmacy = buildSchedule(null, { 7: { open: '08:00', close: '02:00' } });
    expect(isOpenAt(pharmacy, parseCityTime('Sun 01:00'))).toBe(false);
  });

  test('24:00 closes at the next midnight', () => {
    const pharmacy = buildSchedule({ open: '08:00', close: '24:00' });
    expect(getOpenState(pharmacy, parseCityTime('Mon 22:00'))).toEqual({
      kind: 'open',
      closesAt: parseCityTime('Tue 00:00'),
      closesForBreak: false,
    });
  });

  test('a break reports when it ends', () => {
    expect(getOpenState(withBreak, parseCityTime('Mon 14:00'))).toEqual({
      kind: 'on-break',
      opensAt: parseCityTime('Mon 15:00'),
    });
  });
});

test.each([
  ['Mon 08:59:59', false],
  ['Mon 09:00', true],
  ['Mon 20:59:59', true],
  ['Mon 21:00', false],
])('09:00–21:00 is open at %s: %s', (time, expected) => {
  expect(isOpenAt(daytime, parseCityTime(time))).toBe(expected);
});

test.each([
  ['Mon 20:15', 45],
  ['Mon 20:40', 20],
  ['Mon 20:59:30', 1],
])('at %s it closes in %i minutes', (time, minutesLeft) => {
  expect(getOpenState(daytime, parseCityTime(time))).toMatchObject({
    kind: 'closing-soon',
    minutesLeft,
  });
});

test('an approaching break is distinguished from closing for the day', () => {
  expect(getOpenState(withBreak, parseCityTime('Mon 13:50'))).toMatchObject({
    closesAt: parseCityTime('Mon 14:00'),
    closesForBreak: true,
  });
});

test('a break after midnight belongs to the previous day', () => {
  const pharmacy = buildSchedule(null, {
    7: { open: '20:00', close: '08:00', breaks: [{ start: '03:00', end: '03:30' }] },
  });
  expect(getOpenState(pharmacy, parseCityTime('Mon 03:10'))).toEqual({
    kind: 'on-break',
    opensAt: parseCityTime('Mon 03:30'),
  });
});

test('after closing it reports the next opening', () => {
  expect(getOpenState(daytime, parseCityTime('Mon 22:00'))).toEqual({
    kind: 'closed',
    opensAt: parseCityTime('Tue 09:00'),
  });
});

test('the next opening can be a week away', () => {
  const pharmacy = buildSchedule(null, { 1: { open: '09:00', close: '10:00' } });
  expect(getOpenState(pharmacy, parseCityTime('Mon 10:00'))).toEqual({
    kind: 'closed',
    opensAt: parseCityTime('NextMon 09:00'),
  });
});

test('a pharmacy with no working day has no next opening', () => {
  expect(getOpenState(buildSchedule(null), parseCityTime('Mon 12:00'))).toEqual({
    kind: 'closed',
    opensAt: null,
  });
});

test('adjacent days do not close at midnight', () => {
  const pharmacy = buildSchedule(null, {
    7: { open: '08:00', close: '24:00' },
    1: { open: '00:00', close: '20:00' },
  });
  expect(getOpenState(pharmacy, parseCityTime('Sun 23:50'))).toMatchObject({
    kind: 'open',
    closesAt: parseCityTime('Mon 20:00'),
  });
});

test.each([
  ['the 24-hour flag', { ...daytime, is24h: true }],
  ['daily 08:00–08:00', buildSchedule({ open: '08:00', close: '08:00' })],
])('%s is always open', (_name, pharmacy) => {
  expect(getOpenState(pharmacy, parseCityTime('Mon 07:50'))).toEqual({ kind: 'always-open' });
});

test.each([
  ['skip the night', 'Mon 20:55', 'Tue 09:04', 9],
  ['skip a break', 'Mon 13:58', 'Mon 15:01', 3],
  ['add up over a week', 'Mon 00:00', 'NextMon 00:00', 7 * 11 * 60],
  ['are 0 for a reversed range', 'Mon 12:00', 'Mon 11:00', 0],
])('opening minutes %s', (_name, from, to, expectedMinutes) => {
  expect(countOpeningMinutes(withBreak, parseCityTime(from), parseCityTime(to))).toBe(
    expectedMinutes,
  );
});

test('getOpenState and isOpenAt agree for any hours', () => {
  const timeArbitrary = fc.constantFrom('00:00', '02:00', '08:00', '13:30', '14:00', '22:00');
  const dayHoursArbitrary = fc.record({
    open: timeArbitrary,
    close: fc.oneof(timeArbitrary, fc.constant('24:00')),
    breaks: fc.array(fc.record({ start: timeArbitrary, end: timeArbitrary }), { maxLength: 2 }),
  });
  const hoursArbitrary = fc.dictionary(fc.constantFrom(...WEEKDAYS), dayHoursArbitrary);

  fc.assert(
    fc.property(hoursArbitrary, fc.nat(7 * 48), (hours, halfHourCount) => {
      const pharmacy = buildSchedule(null, hours);
      const now = new Date(parseCityTime('Mon 00:00').getTime() + halfHourCount * 30 * 60_000);
      const { kind } = getOpenState(pharmacy, now);
      expect(kind !== 'closed' && kind !== 'on-break').toBe(isOpenAt(pharmacy, now));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

import { describeInDeviceTimeZones } from '@medunitsa/test/support/deviceTimeZones';
import { expect, test } from 'vitest';
import { getCityDayDifference, getCityWeekday } from './cityTime';
import { formatCityDateTime, formatCityTime } from './formatCityTime';

const NOVOSIBIRSK_OFFSET = 420;
const TYUMEN_OFFSET = 300;

describeInDeviceTimeZones(() => {
  test('formats a date and time in the city offset', () => {
    expect(formatCityDateTime(new Date('2027-01-07T07:30Z'), NOVOSIBIRSK_OFFSET)).toBe(
      '7 января, 14:30',
    );
  });

  test('formats a time past the city midnight with the next date', () => {
    expect(formatCityDateTime(new Date('2026-12-31T17:05Z'), NOVOSIBIRSK_OFFSET)).toBe(
      '1 января, 00:05',
    );
  });

  test('formats a time that daylight saving skips in New York', () => {
    expect(formatCityTime(new Date('2027-03-14T02:30+07:00'), NOVOSIBIRSK_OFFSET)).toBe('02:30');
  });

  test('one instant can be Monday in Novosibirsk and Sunday in Tyumen', () => {
    const date = new Date('2027-01-10T18:00Z');
    expect(getCityWeekday(date, NOVOSIBIRSK_OFFSET)).toBe('1');
    expect(getCityWeekday(date, TYUMEN_OFFSET)).toBe('7');
  });

  test.each([
    ['2027-01-06T23:59+07:00', -1],
    ['2027-01-07T00:00+07:00', 0],
    ['2027-01-08T00:00+07:00', 1],
    ['2027-01-09T00:00+07:00', 2],
  ])('%s is %i calendar days from 7 January, 23:50', (timestamp, expectedDifference) => {
    const now = new Date('2027-01-07T23:50+07:00');
    expect(getCityDayDifference(new Date(timestamp), now, NOVOSIBIRSK_OFFSET)).toBe(
      expectedDifference,
    );
  });
});

import { buildPharmacy, buildWeeklyHours } from '@medunitsa/test/support/domainFixtures';
import { formatOpenState } from './openStateLabel';

const DAY_HOURS = { open: '08:00', close: '22:00', breaks: [{ start: '14:00', end: '15:00' }] };

// 7 January 2027 is a Thursday.
test.each([
  ['07T02:00', 'Откроется в 08:00'],
  ['07T09:00', 'Открыто, перерыв с 14:00'],
  ['07T13:50', 'Перерыв через 10 мин'],
  ['07T14:10', 'Перерыв до 15:00'],
  ['07T16:00', 'Открыто до 22:00'],
  ['07T21:40', 'Закроется через 20 мин'],
  ['07T22:00', 'Откроется завтра в 08:00'],
  ['08T23:00', 'Откроется в понедельник в 08:00'],
])('a weekday pharmacy at 2027-01-%s reads «%s»', (time, expectedLabel) => {
  const pharmacy = buildPharmacy({ hours: buildWeeklyHours(DAY_HOURS, { 6: null, 7: null }) });

  expect(formatOpenState(pharmacy, new Date(`2027-01-${time}+07:00`))).toBe(expectedLabel);
});

test.each([
  ['Круглосуточно', { is24h: true }],
  ['Закрыто', { hours: buildWeeklyHours(null) }],
  ['Откроется 14 января в 08:00', { hours: buildWeeklyHours(null, { 4: DAY_HOURS }) }],
])('a schedule with no change this week reads «%s»', (expectedLabel, fields) => {
  expect(formatOpenState(buildPharmacy(fields), new Date('2027-01-07T23:00+07:00'))).toBe(
    expectedLabel,
  );
});

test.each([
  ['Novosibirsk', 420, 'Откроется завтра в 09:00'],
  ['Omsk', 360, 'Закроется через 30 мин'],
  ['Tyumen', 300, 'Открыто до 21:00'],
])('14:30 UTC is read in the time of %s', (_, utcOffsetMinutes, expectedLabel) => {
  expect(formatOpenState(buildPharmacy({ utcOffsetMinutes }), new Date('2027-01-07T14:30Z'))).toBe(
    expectedLabel,
  );
});

import { buildPharmacy } from '@medunitsa/test/support/domainFixtures';
import { expect, test } from 'vitest';
import { addCallRecord, listUnexpiredCalls, MAX_CALL_RECORD_COUNT } from './callHistory';

function addCall(calls, time, pharmacy = buildPharmacy()) {
  return addCallRecord(calls, pharmacy, pharmacy.phones[0], new Date(time));
}

test.each([
  [420, '+07:00'],
  [300, '+05:00'],
])('a call expires at midnight in a city with offset %i', (utcOffsetMinutes, zone) => {
  const calls = addCall([], `2027-01-07T09:00${zone}`, buildPharmacy({ utcOffsetMinutes }));

  expect(listUnexpiredCalls(calls, new Date(`2027-01-07T23:59${zone}`))).toHaveLength(1);
  expect(listUnexpiredCalls(calls, new Date(`2027-01-08T00:00${zone}`))).toEqual([]);
});

test('a call just before midnight is kept for an hour', () => {
  const calls = addCall([], '2027-01-07T23:55+07:00');

  expect(listUnexpiredCalls(calls, new Date('2027-01-08T00:54+07:00'))).toHaveLength(1);
  expect(listUnexpiredCalls(calls, new Date('2027-01-08T00:55+07:00'))).toEqual([]);
});

test('a new call drops expired records', () => {
  const calls = addCall([], '2027-01-07T09:00+07:00');

  expect(addCall(calls, '2027-01-08T09:00+07:00')).toHaveLength(1);
});

test('the newest records are kept at the limit', () => {
  const [record] = addCall([], '2027-01-07T09:00+07:00');
  const fullHistory = new Array(MAX_CALL_RECORD_COUNT).fill(record);

  const calls = addCall(fullHistory, '2027-01-07T10:00+07:00', buildPharmacy({ id: 'newest' }));

  expect(calls).toHaveLength(MAX_CALL_RECORD_COUNT);
  expect(calls[0].pharmacyId).toBe('newest');
});

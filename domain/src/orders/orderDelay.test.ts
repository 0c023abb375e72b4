import { buildPharmacy } from '@medunitsa/test/support/domainFixtures';
import { expect, test } from 'vitest';
import { getOrderDelay, getPickupWarning } from './orderDelay';

function parseCityTime(dayAndTime) {
  return new Date(`2027-01-${dayAndTime}+07:00`);
}

/** An order at a 09:00–21:00 pharmacy. */
function buildOrder(status, statusUpdatedAt, pickupBy = null) {
  return {
    status,
    statusUpdatedAt: parseCityTime(statusUpdatedAt).toISOString(),
    pickupBy: pickupBy && parseCityTime(pickupBy).toISOString(),
    pharmacy: buildPharmacy(),
  };
}

test.each([
  ['submitted', '11T12:00', '11T12:09:59', null],
  ['submitted', '11T12:00', '11T12:10', 'unanswered'],
  ['submitted', '11T02:00', '11T09:09', null],
  ['submitted', '11T20:55', '12T09:05', 'unanswered'],
  ['confirmed', '11T12:00', '12T11:59', null],
  ['confirmed', '11T12:00', '12T12:00', 'not-ready'],
  ['ready', '11T12:00', '13T11:00', null],
  ['cancelled', '11T12:00', '20T12:00', null],
])('an order %s at %s has, at %s, the delay %s', (status, statusUpdatedAt, now, expectedDelay) => {
  expect(getOrderDelay(buildOrder(status, statusUpdatedAt), parseCityTime(now))).toBe(
    expectedDelay,
  );
});

test('a deadline at night gives the last closing before it', () => {
  const order = buildOrder('ready', '11T08:30', '13T08:30');
  expect(getPickupWarning(order, parseCityTime('11T10:00'))).toEqual({
    kind: 'closes-before-deadline',
    closesAt: parseCityTime('12T21:00'),
  });
});

test('warns when the pharmacy does not reopen before the deadline', () => {
  const order = buildOrder('ready', '11T08:30', '13T08:30');
  expect(getPickupWarning(order, parseCityTime('12T22:00'))).toEqual({
    kind: 'closed-until-deadline',
  });
});

test.each([
  ['the deadline is within opening hours', buildOrder('ready', '11T12:00', '13T12:00')],
  ['the deadline equals the closing time', buildOrder('ready', '11T21:00', '13T21:00')],
  ['the deadline has passed', buildOrder('ready', '10T08:30', '12T08:30')],
  ['the order is completed', buildOrder('completed', '11T12:00', '13T08:30')],
])('gives no pickup warning when %s', (_name, order) => {
  expect(getPickupWarning(order, parseCityTime('12T10:00'))).toBeNull();
});

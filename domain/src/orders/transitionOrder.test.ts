import { buildSubmittedOrder, ORDER_TIME } from '@medunitsa/test/support/orderDomainFixtures';
import { expect, test } from 'vitest';
import { applyExpiry, transitionOrder } from './transitionOrder';

const DEADLINE = '2027-01-09T07:30:00.000Z';
const AFTER_DEADLINE = new Date('2027-01-09T07:30:00.001Z');

function transitionNewOrder(transition) {
  return transitionOrder(buildSubmittedOrder(), { actor: 'pharmacy', ...transition }, ORDER_TIME);
}

const readyOrder = transitionNewOrder({ status: 'ready', confirm: true });

test('ready sets the deadline 48 hours ahead', () => {
  expect(readyOrder.pickupBy).toBe(DEADLINE);
});

test('ready with confirm records both transitions', () => {
  const states = readyOrder.history.map(({ status }) => status);
  expect(states).toEqual(['submitted', 'confirmed', 'ready']);
});

test('repeating ready does not extend the deadline', () => {
  const nextDay = new Date('2027-01-08T07:30:00Z');
  const order = transitionOrder(readyOrder, { status: 'ready', actor: 'pharmacy' }, nextDay);
  expect(order).toEqual(readyOrder);
});

test('an order is still ready at its deadline', () => {
  expect(applyExpiry(readyOrder, new Date(DEADLINE)).status).toBe('ready');
});

test('an overdue order has expired at its deadline', () => {
  expect(applyExpiry(readyOrder, AFTER_DEADLINE)).toMatchObject({
    status: 'expired',
    statusUpdatedAt: DEADLINE,
  });
});

test('an order cannot be expired before its deadline', () => {
  const transition = { status: 'expired', actor: 'system' };
  expect(() => transitionOrder(readyOrder, transition, ORDER_TIME)).toThrow('invalid-transition');
});

test('an empty rejection reason is stored as null', () => {
  expect(transitionNewOrder({ status: 'rejected', reason: '' }).rejectionReason).toBeNull();
});

test('a rejection cannot name a medicine outside the order', () => {
  const transition = { status: 'rejected', missingMedicineIds: ['2'] };
  expect(() => transitionNewOrder(transition)).toThrow('invalid-request');
});

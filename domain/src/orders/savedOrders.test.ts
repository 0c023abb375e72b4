import { buildSubmittedOrder, ORDER_TIME } from '@medunitsa/test/support/orderDomainFixtures';
import { addMinutes } from 'date-fns/addMinutes';
import { expect, test } from 'vitest';
import { mergeOrders, selectOfflineOrders } from './savedOrders';
import { transitionOrder } from './transitionOrder';

const SUBMITTED_ORDER = buildSubmittedOrder();
const CANCELLED_ORDER = transitionOrder(
  SUBMITTED_ORDER,
  { status: 'cancelled', actor: 'shopper' },
  ORDER_TIME,
);

test('a newer version replaces the saved one', () => {
  expect(mergeOrders([SUBMITTED_ORDER], [CANCELLED_ORDER])).toEqual([CANCELLED_ORDER]);
});

test('a late reply does not undo a cancellation', () => {
  expect(mergeOrders([CANCELLED_ORDER], [SUBMITTED_ORDER])).toEqual([CANCELLED_ORDER]);
});

test('a late reply does not drop an order placed since', () => {
  const newOrder = buildSubmittedOrder({ id: 'new' }, { now: addMinutes(ORDER_TIME, 1) });

  expect(mergeOrders([newOrder], [SUBMITTED_ORDER])).toEqual([newOrder, SUBMITTED_ORDER]);
});

test('keeps the 40 newest orders and every live one for offline reading', () => {
  const orders = [...Array(50).fill(CANCELLED_ORDER), SUBMITTED_ORDER];

  expect(selectOfflineOrders(orders)).toEqual([...orders.slice(0, 40), SUBMITTED_ORDER]);
});

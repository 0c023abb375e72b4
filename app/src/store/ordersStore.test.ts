import { transitionOrder } from '@medunitsa/domain/orders/transitionOrder';
import { buildSubmittedOrder } from '@medunitsa/test/support/orderDomainFixtures';
import { renderHook } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';
import { useOrdersStore, useSavedOrders } from './ordersStore';

function getDisplayedStatus({ readyHoursAgo, savedHoursAgo }) {
  const order = transitionOrder(
    buildSubmittedOrder(),
    { status: 'ready', confirm: true, actor: 'pharmacy' },
    subHours(new Date(), readyHoursAgo),
  );
  const savedAt = subHours(new Date(), savedHoursAgo).getTime();
  useOrdersStore.setState({ orders: [order], savedAt });
  return renderHook(useSavedOrders).result.current[0].status;
}

test('a saved order is ready until its deadline', () => {
  expect(getDisplayedStatus({ readyHoursAgo: 47, savedHoursAgo: 40 })).toBe('ready');
});

test('an order whose deadline has passed since the last reply is expired', () => {
  expect(getDisplayedStatus({ readyHoursAgo: 49, savedHoursAgo: 40 })).toBe('expired');
});

test('a phone clock that runs ahead does not expire an order that the server calls ready', () => {
  expect(getDisplayedStatus({ readyHoursAgo: 49, savedHoursAgo: 0 })).toBe('ready');
});

import { buildPack, buildPharmacy } from '@medunitsa/test/support/domainFixtures';
import {
  buildOrderableOffer,
  buildSubmittedOrder,
} from '@medunitsa/test/support/orderDomainFixtures';
import { expect, test } from 'vitest';

function buildLine(qty, price = 10_000) {
  return { medicineId: '1', qty, price };
}

test('totals 19.99 × 3 as 59.97', () => {
  const offers = [buildOrderableOffer({ price: 1999 })];
  expect(buildSubmittedOrder({ items: [buildLine(3, 1999)] }, { offers }).total).toBe(5997);
});

test('applies a price that has fallen', () => {
  const order = buildSubmittedOrder({ items: [buildLine(1, 12_000)] });
  expect(order.items[0].price).toBe(10_000);
});

test('refuses a price that has risen', () => {
  expect(() => buildSubmittedOrder({ items: [buildLine(1, 9999)] })).toThrow('offer-changed');
});

test('stores two lines of one medicine as one', () => {
  const order = buildSubmittedOrder({ items: [buildLine(1), buildLine(2)] });
  expect(order.items).toMatchObject([{ medicineId: '1', qty: 3 }]);
});

test('refuses two lines of one medicine that sum to more than 99', () => {
  const offers = [buildOrderableOffer({ quantity: 500 })];
  const items = [buildLine(99), buildLine(1)];
  expect(() => buildSubmittedOrder({ items }, { offers })).toThrow('invalid-request');
});

test('refuses a restricted medicine', () => {
  const offers = [buildOrderableOffer({ pack: buildPack({ restricted: true }) })];
  expect(() => buildSubmittedOrder({}, { offers })).toThrow('medicine-restricted');
});

test('ignores a restricted offer that the request does not name', () => {
  const pack = buildPack({ restricted: true });
  const offers = [buildOrderableOffer({ medicineId: '2', pack }), buildOrderableOffer()];
  expect(buildSubmittedOrder({}, { offers }).items).toMatchObject([{ medicineId: '1' }]);
});

test('refuses a pharmacy that takes no orders', () => {
  const pharmacy = buildPharmacy({ acceptsOrders: false });
  expect(() => buildSubmittedOrder({}, { pharmacy })).toThrow('orders-not-accepted');
});

test('accepts the 20th live order', () => {
  expect(buildSubmittedOrder({}, { liveOrderCount: 19 }).status).toBe('submitted');
});

test('refuses the 21st live order', () => {
  expect(() => buildSubmittedOrder({}, { liveOrderCount: 20 })).toThrow('too-many-live-orders');
});

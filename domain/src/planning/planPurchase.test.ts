import { EVENING } from '@medunitsa/test/support/domainArbitraries';
import {
  buildCityContext,
  buildCoordinates,
  buildListItem,
  buildPack,
  buildPharmacy,
  CITY_CENTRE,
} from '@medunitsa/test/support/domainFixtures';
import { expect, test } from 'vitest';
import { MAX_LINE_QUANTITY, MAX_PRICE_KOPECKS } from '../contract/limits';
import { planPurchase } from './planPurchase';

const pharmacies = [
  buildPharmacy({ id: 'near', ...buildCoordinates(1) }),
  buildPharmacy({ id: 'middle', ...buildCoordinates(3) }),
  buildPharmacy({ id: 'far', ...buildCoordinates(8) }),
  buildPharmacy({ id: 'paused', acceptsOrders: false }),
];
const context = buildCityContext(pharmacies, CITY_CENTRE);
const options = { filters: { only24h: false, onlyOpenNow: false }, reachKm: null, now: EVENING };

function buildItems(...pricesByPharmacyId) {
  return pricesByPharmacyId.map((prices, index) =>
    buildListItem(
      String(index),
      Object.entries(prices).map(([pharmacyId, price]) => ({ pharmacyId, price })),
    ),
  );
}

function listStopIds({ plans }) {
  return plans.map((plan) => plan.stops.map((stop) => stop.pharmacy.id));
}

test('a plan lists what to collect at each stop, nearest first', () => {
  const items = buildItems({ near: 500, far: 100 }, { near: 200, far: 900 });
  expect(planPurchase(items, context, options).plans[1].stops).toMatchObject([
    { pharmacy: { id: 'near' }, lines: [{ item: items[1] }], subtotal: 200 },
    { pharmacy: { id: 'far' }, lines: [{ item: items[0] }], subtotal: 100 },
  ]);
});

test('omits a plan with more stops that neither covers more nor costs less', () => {
  const items = buildItems({ near: 100, far: 100 }, { middle: 200, far: 200 });
  expect(listStopIds(planPurchase(items, context, options))).toEqual([['far']]);
});

test('a saving compares only plans of equal coverage', () => {
  const items = buildItems({ near: 100 }, { near: 500, far: 200 }, { middle: 400 });
  expect(planPurchase(items, context, options).plans).toMatchObject([
    { coveredCount: 2, total: 600, saving: 0 },
    { coveredCount: 3, total: 1000, saving: 0 },
    { coveredCount: 3, total: 700, saving: 300 },
  ]);
});

test('coverage outranks the highest possible line total', () => {
  const items = [
    ...buildItems({ near: 1, far: MAX_PRICE_KOPECKS }),
    buildListItem(
      '1',
      [{ pharmacyId: 'far', price: MAX_PRICE_KOPECKS, quantity: MAX_LINE_QUANTITY }],
      { qty: MAX_LINE_QUANTITY },
    ),
  ];
  expect(listStopIds(planPurchase(items, context, options))[0]).toEqual(['far']);
});

test('excludes a pharmacy that accepts no orders', () => {
  const items = buildItems({ paused: 100, far: 900 });
  expect(listStopIds(planPurchase(items, context, options))).toEqual([['far']]);
});

test('reports a restricted medicine as uncovered', () => {
  const [item, otherItem] = buildItems({ near: 100 }, { near: 200 });
  const restrictedItem = { ...otherItem, pack: buildPack({ restricted: true }) };
  expect(planPurchase([item, restrictedItem], context, options).plans).toMatchObject([
    { total: 100, uncoveredItems: [restrictedItem] },
  ]);
});

test('excludes pharmacies beyond the reach', () => {
  const items = buildItems({ near: 300, middle: 200, far: 100 });
  expect(listStopIds(planPurchase(items, context, { ...options, reachKm: 5 }))).toEqual([
    ['middle'],
  ]);
});

test('ignores the reach without a position', () => {
  const items = buildItems({ near: 300, far: 100 });
  const result = planPurchase(items, buildCityContext(pharmacies), { ...options, reachKm: 2 });
  expect(listStopIds(result)).toEqual([['far']]);
});

test('keeps the requested maker when another costs the same', () => {
  const item = buildListItem('2', [
    { pharmacyId: 'near', medicineId: '1', quantity: 9 },
    { pharmacyId: 'near', medicineId: '2', quantity: 1 },
  ]);
  const [plan] = planPurchase([item], context, options).plans;
  expect(plan.stops[0].lines[0].offer.medicineId).toBe('2');
});

test('an empty list has no plans', () => {
  expect(planPurchase([], context, options).plans).toEqual([]);
});

test.each([
  [12, true],
  [13, false],
])('a list of %i items has isExact %s', (itemCount, expected) => {
  const items = buildItems(...new Array(itemCount).fill({ near: 100 }));
  expect(planPurchase(items, context, options).isExact).toBe(expected);
});

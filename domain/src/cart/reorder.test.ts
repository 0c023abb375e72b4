import { describeCart } from '@medunitsa/test/support/cartFixtures';
import {
  buildCoordinates,
  buildListItem,
  buildPharmacy,
  buildWeeklyHours,
} from '@medunitsa/test/support/domainFixtures';
import { buildSubmittedOrder, ORDER_TIME } from '@medunitsa/test/support/orderDomainFixtures';
import { expect, test } from 'vitest';
import { EMPTY_CART } from './cart';
import { applyReorder, planReorder } from './reorder';

const ORIGINAL = buildPharmacy({ id: 'original' });
const SUBMITTED_ORDER = buildSubmittedOrder({}, { pharmacy: ORIGINAL });
const [FIRST_LINE] = SUBMITTED_ORDER.items;
const ORDER = {
  ...SUBMITTED_ORDER,
  items: [FIRST_LINE, { ...FIRST_LINE, medicineId: '2', isMissing: true }],
};

/** Medicines 1 and 2 cost 120 roubles in each of `stockedPharmacyIds`. */
function buildTestReorder(
  mode,
  { stockedPharmacyIds = ['original', 'near', 'far'], nearFields = {} } = {},
) {
  const offers = stockedPharmacyIds.map((pharmacyId) => ({ pharmacyId, price: 12_000 }));
  const cityOffers = {
    cityId: 'novosibirsk',
    items: [buildListItem('1', offers), buildListItem('2', offers)],
    pharmacies: [
      ORIGINAL,
      buildPharmacy({ id: 'far', ...buildCoordinates(5) }),
      buildPharmacy({ id: 'near', ...buildCoordinates(1), ...nearFields }),
    ],
  };
  const plan = planReorder({ order: ORDER, mode, cityOffers, now: ORDER_TIME });
  return { cart: applyReorder(EMPTY_CART, plan), notFoundLines: plan.notFoundLines };
}

test("repeats an order at today's prices", () => {
  expect(buildTestReorder('same-pharmacy').cart.groups).toMatchObject([
    { pharmacy: { id: 'original' }, lines: [{ price: 12_000 }, { price: 12_000 }] },
  ]);
});

test('keeps the sold-out lines of a repeated order', () => {
  const { cart } = buildTestReorder('same-pharmacy', { stockedPharmacyIds: [] });

  expect(cart.groups[0].lines).toMatchObject([{ available: 0 }, { available: 0 }]);
});

test('moves only the missing line, to the nearest other pharmacy', () => {
  expect(describeCart(buildTestReorder('missing-elsewhere').cart)).toEqual([
    'near: 2 × 1',
    'original: 1 × 1',
  ]);
});

test.each([
  ['is closed', { hours: buildWeeklyHours(null) }],
  ['takes no orders', { acceptsOrders: false }],
])('skips a nearer pharmacy that %s', (_description, nearFields) => {
  expect(describeCart(buildTestReorder('all-elsewhere', { nearFields }).cart)).toEqual([
    'far: 1 × 1',
    'far: 2 × 1',
  ]);
});

test('reports a line that no other pharmacy has and keeps it in the cart', () => {
  const { cart, notFoundLines } = buildTestReorder('missing-elsewhere', {
    stockedPharmacyIds: ['original'],
  });

  expect(notFoundLines).toMatchObject([{ medicineId: '2' }]);
  expect(describeCart(cart)).toEqual(['original: 2 × 1', 'original: 1 × 1']);
});

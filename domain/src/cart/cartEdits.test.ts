import {
  buildCart,
  buildGroup,
  buildLine,
  buildLockedGroup,
  describeCart,
} from '@medunitsa/test/support/cartFixtures';
import { buildOffer, buildPack, buildPharmacy } from '@medunitsa/test/support/domainFixtures';
import { expect, test } from 'vitest';
import { EMPTY_CART, hasPriceIncrease, sumGroupTotals } from './cart';
import { acceptLinePrice, ensureLines, ensureOffers, setLineQuantity } from './cartEdits';

const PHARMACY = buildPharmacy({ id: 'a' });
const LINE_KEY = { pharmacyId: 'a', medicineId: '1' };
const SELECTION = { pack: buildPack(), offer: buildOffer(LINE_KEY), qty: 1 };

test('totals 19.99 × 3 as 59.97', () => {
  expect(sumGroupTotals([buildGroup('a', [{ price: 1999, qty: 3 }])])).toBe(5997);
});

test.each([
  { addedQty: 1, expectedQty: 2 },
  { addedQty: 2, expectedQty: 2 },
  { addedQty: 3, expectedQty: 3 },
])('adding $addedQty to a line of 2 gives $expectedQty', ({ addedQty, expectedQty }) => {
  const cart = buildCart(buildGroup('a', [{ qty: 2 }]));

  const editedCart = ensureLines(cart, PHARMACY, [buildLine({ qty: addedQty })]);

  expect(describeCart(editedCart)).toEqual([`a: 1 × ${expectedQty}`]);
});

test('adding a line again does not accept its higher price', () => {
  const cart = ensureLines(buildCart(buildGroup('a')), PHARMACY, [buildLine({ price: 12_000 })]);

  expect(cart.groups[0].lines[0]).toMatchObject({ price: 10_000, currentPrice: 12_000 });
});

test.each([
  ['sold-out', { available: 0 }],
  ['short', { qty: 3, available: 1 }],
  ['repriced', { currentPrice: 12_000 }],
])('a pack added in another pharmacy replaces only its %s line', (_description, refusal) => {
  const cart = buildCart(
    buildGroup('b', [refusal, { medicineId: '2', available: 0 }]),
    buildGroup('c'),
  );

  const editedCart = ensureOffers(cart, PHARMACY, [SELECTION]);

  expect(describeCart(editedCart)).toEqual(['b: 2 × 1', 'c: 1 × 1', 'a: 1 × 1']);
});

test('a repriced line that is selected again still needs its price accepted', () => {
  const cart = buildCart(buildGroup('a', [{ price: 9000, currentPrice: 10_000 }]));

  const [line] = ensureOffers(cart, PHARMACY, [SELECTION]).groups[0].lines;

  expect(hasPriceIncrease(line)).toBe(true);
});

test('a cart of 50 lines accepts the replacement of a sold-out line', () => {
  const lines = Array.from({ length: 49 }, (_, index) => ({ medicineId: `medicine-${index}` }));
  const cart = buildCart(buildGroup('b', [...lines, { available: 0 }]));

  expect(describeCart(ensureOffers(cart, PHARMACY, [SELECTION]))).toContain('a: 1 × 1');
});

test('replacing the only line keeps the checkout', () => {
  const checkout = { id: 'current', startedAt: '2027-01-07T07:30:00Z' };
  const cart = { groups: [buildGroup('b', [{ available: 0 }])], checkout };

  expect(ensureOffers(cart, PHARMACY, [SELECTION]).checkout).toBe(checkout);
});

test('refuses a quantity of 100', () => {
  expect(() => setLineQuantity(buildCart(buildGroup('a')), LINE_KEY, 100)).toThrow(
    'cart-quantity-too-large',
  );
});

test('refuses a 51st line', () => {
  const lines = Array.from({ length: 50 }, (_, index) => ({ medicineId: `medicine-${index}` }));

  expect(() => ensureLines(buildCart(buildGroup('b', lines)), PHARMACY, [buildLine()])).toThrow(
    'too-many-cart-lines',
  );
});

test('removes a group with its last line', () => {
  expect(setLineQuantity(buildCart(buildGroup('a')), LINE_KEY, 0).groups).toEqual([]);
});

test('refuses to edit a locked group', () => {
  expect(() => setLineQuantity(buildCart(buildLockedGroup('a')), LINE_KEY, 0)).toThrow(
    'cart-group-locked',
  );
});

test('accepting one price does not accept a later increase', () => {
  const cart = buildCart(buildGroup('a', [{ currentPrice: 13_000 }]));

  const [line] = acceptLinePrice(cart, LINE_KEY, 12_000).groups[0].lines;

  expect(hasPriceIncrease(line)).toBe(true);
});

test('the first line of an empty cart drops the previous checkout', () => {
  const cart = { ...EMPTY_CART, checkout: { id: 'previous', startedAt: '2027-01-07T07:30:00Z' } };

  expect(ensureLines(cart, PHARMACY, [buildLine()]).checkout).toBeNull();
});

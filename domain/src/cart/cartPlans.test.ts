import {
  buildCart,
  buildGroup,
  buildLockedGroup,
  describeCart,
} from '@medunitsa/test/support/cartFixtures';
import {
  buildCityContext,
  buildListItem,
  buildPack,
  buildPharmacy,
} from '@medunitsa/test/support/domainFixtures';
import { expect, test } from 'vitest';
import { planPurchase } from '../planning/planPurchase';
import { listEditableGroups, listLines } from './cart';
import {
  applyPlan,
  buildPlanItems,
  getCartSaving,
  isPlanApplied,
  listReplacedManufacturers,
} from './cartPlans';

const CITY_ID = 'novosibirsk';
const PACK = buildPack({
  makers: [
    { medicineId: '1', manufacturer: 'Фармстандарт' },
    { medicineId: '11', manufacturer: 'Синтез' },
  ],
});
const CHEAP_OFFER = { pharmacyId: 'cheap', medicineId: '11', price: 7000, quantity: 200 };
const QUERIED_ITEMS = [buildListItem('1', [CHEAP_OFFER], { pack: PACK }), buildListItem('2', [])];

function planCart(cart) {
  const items = buildPlanItems(listLines(listEditableGroups(cart, CITY_ID)), QUERIED_ITEMS);
  const context = buildCityContext([buildPharmacy({ id: 'cheap' })]);
  const filters = { only24h: false, onlyOpenNow: false };
  return planPurchase(items, context, { filters, reachKm: null, now: new Date(0) }).plans[0];
}

test('sums one pack across pharmacies and makers', () => {
  const cart = buildCart(buildGroup('a', [{ qty: 2 }]), buildGroup('b', [{ medicineId: '11' }]));

  expect(describeCart(applyPlan(cart, CITY_ID, planCart(cart)))).toEqual(['cheap: 11 × 3']);
});

test('keeps a line that the plan does not cover', () => {
  const cart = buildCart(buildGroup('a', [{}, { medicineId: '2' }]));

  expect(describeCart(applyPlan(cart, CITY_ID, planCart(cart)))).toEqual([
    'a: 2 × 1',
    'cheap: 11 × 1',
  ]);
});

test('keeps a locked group that has the same pack', () => {
  const cart = buildCart(buildLockedGroup('a'), buildGroup('b'));

  expect(describeCart(applyPlan(cart, CITY_ID, planCart(cart)))).toEqual([
    'a: 1 × 1',
    'cheap: 11 × 1',
  ]);
});

test('does not plan a quantity that one line cannot hold', () => {
  const cart = buildCart(buildGroup('a', [{ qty: 60 }]), buildGroup('b', [{ qty: 60 }]));

  expect(planCart(cart)).toBeUndefined();
});

test('does not count an uncovered line as a saving', () => {
  const cart = buildCart(buildGroup('a', [{ qty: 2 }, { medicineId: '2' }]));

  expect(getCartSaving(cart, CITY_ID, planCart(cart))).toBe(6000);
});

test('recognises a plan only once it is applied', () => {
  const cart = buildCart(buildGroup('a'));
  const plan = planCart(cart);

  expect(isPlanApplied(cart, CITY_ID, plan)).toBe(false);
  expect(isPlanApplied(applyPlan(cart, CITY_ID, plan), CITY_ID, plan)).toBe(true);
});

test('names the replaced maker when the cart has several makers of a pack', () => {
  const cart = buildCart(buildGroup('a', [{ medicineId: '11', manufacturer: 'Синтез' }, {}]));
  const [planLine] = planCart(cart).stops[0].lines;

  expect(listReplacedManufacturers(listLines(cart.groups), planLine)).toEqual(['Фармстандарт']);
});

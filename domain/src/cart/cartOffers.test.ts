import { buildCart, buildGroup, buildLockedGroup } from '@medunitsa/test/support/cartFixtures';
import { buildListItem, buildPharmacy } from '@medunitsa/test/support/domainFixtures';
import { expect, test } from 'vitest';
import { refreshCart } from './cartOffers';

function refreshGroup(group, offers, overrides = {}) {
  const items = [
    buildListItem(
      '1',
      offers.map((offer) => ({ pharmacyId: 'a', ...offer })),
    ),
  ];
  const pharmacies = [buildPharmacy({ id: 'a' })];
  const cityOffers = { cityId: 'novosibirsk', items, pharmacies, ...overrides };
  return refreshCart(buildCart(group), cityOffers).groups[0];
}

test('a higher price waits for acceptance', () => {
  const { lines } = refreshGroup(buildGroup('a'), [{ price: 12_000 }]);

  expect(lines[0]).toMatchObject({ price: 10_000, currentPrice: 12_000 });
});

test('a lower price applies at once', () => {
  expect(refreshGroup(buildGroup('a'), [{ price: 9000 }]).lines[0].price).toBe(9000);
});

test('a shortage keeps the requested quantity', () => {
  const { lines } = refreshGroup(buildGroup('a', [{ qty: 3 }]), [{ quantity: 1 }]);

  expect(lines[0]).toMatchObject({ qty: 3, available: 1 });
});

test('a line without an offer in its pharmacy is sold out', () => {
  expect(refreshGroup(buildGroup('a'), [{ pharmacyId: 'b' }]).lines[0].available).toBe(0);
});

test('a line that the search did not include is unchanged', () => {
  const group = buildGroup('a', [{ medicineId: '2' }]);

  expect(refreshGroup(group, [])).toEqual(group);
});

test('a locked group is unchanged', () => {
  const group = buildLockedGroup('a');

  expect(refreshGroup(group, [])).toEqual(group);
});

test('a group of another city is unchanged', () => {
  const group = buildGroup('a');

  expect(refreshGroup(group, [], { cityId: 'tomsk' })).toEqual(group);
});

test('a pharmacy that left the directory takes no orders', () => {
  expect(refreshGroup(buildGroup('a'), [], { pharmacies: [] }).pharmacy.acceptsOrders).toBe(false);
});

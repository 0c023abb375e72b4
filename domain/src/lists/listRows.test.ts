import {
  cityContextArbitrary,
  createListArbitrary,
  EVENING,
  filtersArbitrary,
  passesEveningFilters,
  sortOrderArbitrary,
} from '@medunitsa/test/support/domainArbitraries';
import {
  buildCityContext,
  buildListItem,
  buildPharmacy,
} from '@medunitsa/test/support/domainFixtures';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateDistanceKm } from '../geo/distance';
import { applyOfferFilters } from '../offers/offerFilters';
import { getListCoverage } from './listCoverage';
import { buildListRows, sortListRows } from './listRows';

function buildExpectedRow(items, context, pharmacy) {
  const lineTotals = items
    .map(({ offers, qty }) =>
      Math.min(
        ...offers
          .filter((offer) => offer.pharmacyId === pharmacy.id && offer.quantity >= qty)
          .map((offer) => offer.price * qty),
      ),
    )
    .filter(Number.isFinite);
  return {
    id: pharmacy.id,
    coveredCount: lineTotals.length,
    price: lineTotals.reduce((total, lineTotal) => total + lineTotal, 0),
    distance: calculateDistanceKm(context.position ?? context.cityCentre, pharmacy),
  };
}

function buildExpectedRanking(items, context, filters, sortOrder) {
  const tieBreaker = sortOrder === 'price' ? 'distance' : 'price';
  const offers = items.flatMap((item) => item.offers);
  return [...context.pharmaciesById.values()]
    .filter((pharmacy) => passesEveningFilters(pharmacy, filters))
    .filter((pharmacy) => offers.some((offer) => offer.pharmacyId === pharmacy.id))
    .map((pharmacy) => buildExpectedRow(items, context, pharmacy))
    .sort(
      (first, second) =>
        second.coveredCount - first.coveredCount ||
        first[sortOrder] - second[sortOrder] ||
        first[tieBreaker] - second[tieBreaker],
    );
}

function getSinglePharmacyCoverage(items) {
  const [row] = buildListRows(items, buildCityContext([buildPharmacy()]));
  return getListCoverage(items, row);
}

test('the ranking equals a brute-force model', () => {
  fc.assert(
    fc.property(
      createListArbitrary(1, 6),
      cityContextArbitrary,
      filtersArbitrary,
      sortOrderArbitrary,
      (items, context, filters, sortOrder) => {
        const rows = applyOfferFilters(buildListRows(items, context), filters, EVENING);
        expect(
          sortListRows(rows, sortOrder).map((row) => ({
            id: row.pharmacy.id,
            coveredCount: row.coveredCount,
            price: row.subtotal,
            distance: row.distanceKm,
          })),
        ).toEqual(buildExpectedRanking(items, context, filters, sortOrder));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('separates covered, short and missing items', () => {
  const items = [
    buildListItem('1', [{ quantity: 2 }], { qty: 2 }),
    buildListItem('2', [{ quantity: 1 }], { qty: 2 }),
    buildListItem('3', []),
  ];
  expect(getSinglePharmacyCoverage(items)).toEqual({
    covered: [{ item: items[0], offer: items[0].offers[0] }],
    short: [{ item: items[1], offer: items[1].offers[0] }],
    missing: [items[2]],
  });
});

test('an item is priced by the cheapest offer that has the whole quantity', () => {
  const offers = [
    { medicineId: '1', price: 1000, quantity: 1 },
    { medicineId: '2', price: 3000, quantity: 9 },
    { medicineId: '3', price: 2000, quantity: 2 },
  ];
  const { covered } = getSinglePharmacyCoverage([buildListItem('1', offers, { qty: 2 })]);
  expect(covered).toMatchObject([{ offer: offers[2] }]);
});

test('a short item reports the largest offer, not the sum across makers', () => {
  const offers = [
    { medicineId: '1', price: 1000, quantity: 1 },
    { medicineId: '2', price: 3000, quantity: 2 },
  ];
  const { short } = getSinglePharmacyCoverage([buildListItem('1', offers, { qty: 3 })]);
  expect(short).toMatchObject([{ offer: offers[1] }]);
});

import {
  cityContextArbitrary,
  createListItemArbitrary,
  EVENING,
  filtersArbitrary,
  passesEveningFilters,
  sortOrderArbitrary,
} from '@medunitsa/test/support/domainArbitraries';
import {
  buildCityContext,
  buildCoordinates,
  buildOffer,
  buildPharmacy,
} from '@medunitsa/test/support/domainFixtures';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateDistanceKm } from '../geo/distance';
import { applyOfferFilters } from './offerFilters';
import { buildOfferRows, sortOfferRows } from './offerRows';

function buildExpectedRows(offers, context, filters, sortOrder) {
  const rows = [...context.pharmaciesById.values()]
    .filter((pharmacy) => passesEveningFilters(pharmacy, filters))
    .map((pharmacy) => ({
      id: pharmacy.id,
      distance: calculateDistanceKm(context.position ?? context.cityCentre, pharmacy),
      price: Math.min(
        ...offers.filter((offer) => offer.pharmacyId === pharmacy.id).map((offer) => offer.price),
      ),
    }))
    .filter((row) => row.price < Infinity);
  const tieBreaker = sortOrder === 'price' ? 'distance' : 'price';
  return rows.sort(
    (first, second) =>
      first[sortOrder] - second[sortOrder] || first[tieBreaker] - second[tieBreaker],
  );
}

test('grouping, filtering and sorting equal a brute-force model', () => {
  fc.assert(
    fc.property(
      createListItemArbitrary(0),
      cityContextArbitrary,
      filtersArbitrary,
      sortOrderArbitrary,
      ({ offers }, context, filters, sortOrder) => {
        const rows = applyOfferFilters(buildOfferRows(offers, context), filters, EVENING);
        expect(
          sortOfferRows(rows, sortOrder).map((row) => ({
            id: row.pharmacy.id,
            distance: row.distanceKm,
            price: row.offer.price,
          })),
        ).toEqual(buildExpectedRows(offers, context, filters, sortOrder));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('a row keeps the other makers, cheapest first', () => {
  const offers = [15_000, 9000, 12_000].map((price, index) =>
    buildOffer({ medicineId: String(index), price }),
  );
  expect(buildOfferRows(offers, buildCityContext([buildPharmacy()]))).toMatchObject([
    { offer: offers[1], otherOffers: [offers[2], offers[0]] },
  ]);
});

test('at an equal price a row shows the maker with the larger quantity', () => {
  const offers = [
    buildOffer({ medicineId: '1', quantity: 1 }),
    buildOffer({ medicineId: '2', quantity: 4 }),
  ];
  const [row] = buildOfferRows(offers, buildCityContext([buildPharmacy()]));
  expect(row.offer.medicineId).toBe('2');
});

test('omits an offer whose pharmacy is not in the directory', () => {
  expect(buildOfferRows([buildOffer()], buildCityContext([]))).toEqual([]);
});

test.each([
  ['the position', buildCoordinates(2), 1],
  ['the city centre without a position', null, 3],
])('measures distance from %s', (_name, position, expectedDistanceKm) => {
  const context = buildCityContext([buildPharmacy(buildCoordinates(3))], position);
  expect(buildOfferRows([buildOffer()], context)[0].distanceKm).toBeCloseTo(expectedDistanceKm);
});

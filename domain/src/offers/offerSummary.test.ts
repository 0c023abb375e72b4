import {
  cityContextArbitrary,
  createListItemArbitrary,
  EVENING,
} from '@medunitsa/test/support/domainArbitraries';
import { buildOffer, buildPharmacy, CITY_CENTRE } from '@medunitsa/test/support/domainFixtures';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildOfferRows, sortOfferRows } from './offerRows';
import { summariseOfferRows } from './offerSummary';

function buildRow({ id, price, distanceKm, is24h }) {
  return {
    pharmacy: buildPharmacy({ id, is24h }),
    distanceKm,
    offer: buildOffer({ pharmacyId: id, price }),
    otherOffers: [],
  };
}

const closedRow = buildRow({ id: 'a', price: 15_000, distanceKm: 1, is24h: false });
const nearestOpenRow = buildRow({ id: 'b', price: 12_000, distanceKm: 2, is24h: true });
const cheapestRow = buildRow({ id: 'c', price: 9000, distanceKm: 3, is24h: true });
const rows = [nearestOpenRow, cheapestRow, closedRow];

test('gives the price range and the pharmacy count', () => {
  expect(summariseOfferRows(rows, { position: null }, EVENING)).toMatchObject({
    lowestPrice: 9000,
    highestPrice: 15_000,
    pharmacyCount: 3,
  });
});

test('gives the extra cost at the nearest open pharmacy', () => {
  const { nearestOpen } = summariseOfferRows(rows, { position: CITY_CENTRE }, EVENING);
  expect(nearestOpen).toEqual({ row: nearestOpenRow, extraCost: 3000 });
});

test('has no nearest open pharmacy when all are closed', () => {
  expect(
    summariseOfferRows([closedRow], { position: CITY_CENTRE }, EVENING).nearestOpen,
  ).toBeNull();
});

test('nothing is nearest without a position', () => {
  expect(summariseOfferRows(rows, { position: null }, EVENING)).toMatchObject({
    nearestRow: null,
    nearestOpen: null,
  });
});

test('no rows have no summary', () => {
  expect(summariseOfferRows([], { position: CITY_CENTRE }, EVENING)).toBeNull();
});

test('the cheapest and the nearest rows are the first rows of their sorts', () => {
  fc.assert(
    fc.property(createListItemArbitrary(0), cityContextArbitrary, ({ offers }, context) => {
      fc.pre(offers.length > 0 && context.position !== null);
      const offerRows = buildOfferRows(offers, context);
      const summary = summariseOfferRows(offerRows, context, EVENING);
      expect(summary.cheapestRow).toBe(sortOfferRows(offerRows, 'price')[0]);
      expect(summary.nearestRow).toBe(sortOfferRows(offerRows, 'distance')[0]);
    }),
    { seed: 1, numRuns: 200 },
  );
});

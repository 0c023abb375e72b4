import {
  cityContextArbitrary,
  createListArbitrary,
  EVENING,
  filtersArbitrary,
  passesEveningFilters,
} from '@medunitsa/test/support/domainArbitraries';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateDistanceKm } from '../geo/distance';
import { planPurchase } from './planPurchase';

const optionsArbitrary = fc.record({
  filters: filtersArbitrary,
  reachKm: fc.constantFrom(null, null, 2, 5),
  now: fc.constant(EVENING),
});

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

function listCombinations(values, size) {
  if (size === 0) return [[]];
  return values.flatMap((value, index) =>
    listCombinations(values.slice(index + 1), size - 1).map((rest) => [value, ...rest]),
  );
}

function sumDistancesInMetres(stops) {
  return Math.round(sumValues(stops.map((stop) => stop.distanceKm)) * 1000);
}

function scorePlan({ stops, coveredCount, total }) {
  return { stopCount: stops.length, coveredCount, total, metres: sumDistancesInMetres(stops) };
}

function scoreCombination(items, stops) {
  const pharmacyIds = stops.map((stop) => stop.pharmacy.id);
  const lineTotals = items
    .filter((item) => !item.pack.restricted)
    .map(({ offers, qty }) =>
      Math.min(
        ...offers
          .filter((offer) => pharmacyIds.includes(offer.pharmacyId) && offer.quantity >= qty)
          .map((offer) => offer.price * qty),
      ),
    )
    .filter(Number.isFinite);
  return scorePlan({ stops, coveredCount: lineTotals.length, total: sumValues(lineTotals) });
}

function compareScores(first, second) {
  return second.coveredCount - first.coveredCount || first.total - second.total;
}

/** Scores every combination of one, two and three eligible pharmacies. */
function findExpectedScores(items, context, { filters, reachKm }) {
  const candidates = [...context.pharmaciesById.values()]
    .filter((pharmacy) => pharmacy.acceptsOrders && passesEveningFilters(pharmacy, filters))
    .map((pharmacy) => ({
      pharmacy,
      distanceKm: calculateDistanceKm(context.position ?? context.cityCentre, pharmacy),
    }))
    .filter(({ distanceKm }) => !context.position || reachKm === null || distanceKm <= reachKm);

  const scores = [];
  for (const stopCount of [1, 2, 3]) {
    const [bestScore] = listCombinations(candidates, stopCount)
      .map((stops) => scoreCombination(items, stops))
      .sort((first, second) => compareScores(first, second) || first.metres - second.metres);
    const previousScore = scores.at(-1) ?? { coveredCount: 0, total: 0 };
    if (bestScore && compareScores(bestScore, previousScore) < 0) scores.push(bestScore);
  }
  return scores;
}

test('plans for up to 12 items equal brute force', () => {
  fc.assert(
    fc.property(
      createListArbitrary(1, 12),
      cityContextArbitrary,
      optionsArbitrary,
      (items, context, options) => {
        const { plans } = planPurchase(items, context, options);
        expect(plans.map(scorePlan)).toEqual(findExpectedScores(items, context, options));
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test('the first plan for a long list is the best single pharmacy', () => {
  fc.assert(
    fc.property(
      createListArbitrary(20, 50),
      cityContextArbitrary,
      optionsArbitrary,
      (items, context, options) => {
        const { plans } = planPurchase(items, context, options);
        expect(plans.map(scorePlan)[0]).toEqual(findExpectedScores(items, context, options)[0]);
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

test('each further plan for a long list has more stops and a better score', () => {
  fc.assert(
    fc.property(
      createListArbitrary(20, 50),
      cityContextArbitrary,
      optionsArbitrary,
      (items, context, options) => {
        const { plans } = planPurchase(items, context, options);
        fc.pre(plans.length > 1);
        for (let index = 1; index < plans.length; index++) {
          expect(plans[index].stops.length).toBeGreaterThan(plans[index - 1].stops.length);
          expect(compareScores(plans[index], plans[index - 1])).toBeLessThan(0);
        }
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

test('a plan has the coverage and total that its pharmacies offer', () => {
  fc.assert(
    fc.property(
      createListArbitrary(1, 50),
      cityContextArbitrary,
      optionsArbitrary,
      (items, context, options) => {
        const { plans } = planPurchase(items, context, options);
        expect(plans.map(scorePlan)).toEqual(
          plans.map((plan) => scoreCombination(items, plan.stops)),
        );
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

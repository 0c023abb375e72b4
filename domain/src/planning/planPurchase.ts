import type { ListItemOffers } from '../contract/listSearch';
import { getListCoverage, type ItemOffer } from '../lists/listCoverage';
import { buildListRows, type ListRow } from '../lists/listRows';
import { sumLineTotals, type Kopecks } from '../money/kopecks';
import { applyOfferFilters, type OfferFilters } from '../offers/offerFilters';
import {
  compareByDistance,
  type CityContext,
  type PharmacyCandidate,
} from '../offers/pharmacyCandidates';
import { buildCostMatrix } from './costMatrix';
import { findExactSelections } from './exactSolver';
import { findHeuristicSelections } from './heuristicSolver';

const MAX_EXACT_ITEM_COUNT = 12;

export interface PlanOptions {
  filters: OfferFilters;
  /** Null for the whole city. Ignored without a position. */
  reachKm: number | null;
  now: Date;
}

export interface PlanStop extends PharmacyCandidate {
  /** The maker changes where `offer.medicineId` differs from `item.medicineId`. */
  lines: ItemOffer[];
  subtotal: Kopecks;
}

export interface Plan {
  /** Nearest first. */
  stops: PlanStop[];
  coveredCount: number;
  /** Includes the restricted items, which cannot be ordered. */
  uncoveredItems: ListItemOffers[];
  total: Kopecks;
  /** Relative to the plan with the fewest stops that covers as many items; 0 for that plan. */
  saving: Kopecks;
}

export interface PlanningResult {
  /** Up to three, fewest stops first. Each covers more or costs less than the one before it. */
  plans: Plan[];
  /** When false, a cheaper plan may exist, so none may be called the cheapest. */
  isExact: boolean;
}

function selectEligibleRows(
  items: readonly ListItemOffers[],
  context: CityContext,
  { filters, reachKm, now }: PlanOptions,
): ListRow[] {
  const maxDistanceKm = context.position && reachKm !== null ? reachKm : Infinity;
  const rows = buildListRows(items, context).filter(
    (row) => row.pharmacy.acceptsOrders && row.coveredCount > 0 && row.distanceKm <= maxDistanceKm,
  );
  return applyOfferFilters(rows, filters, now);
}

/** Assigns each item to the cheapest of `rows`; to the nearest one on a tie. */
function buildStops(items: readonly ListItemOffers[], rows: readonly ListRow[]): PlanStop[] {
  const rowsByDistance = [...rows].sort(compareByDistance);
  const cheapestLines = new Map<ListItemOffers, ItemOffer>();
  for (const line of rowsByDistance.flatMap((row) => getListCoverage(items, row).covered)) {
    const cheapestLine = cheapestLines.get(line.item);
    if (!cheapestLine || line.offer.price < cheapestLine.offer.price)
      cheapestLines.set(line.item, line);
  }
  const planLines = items.flatMap((item) => cheapestLines.get(item) ?? []);

  return rowsByDistance
    .map(({ pharmacy, distanceKm }) => {
      const lines = planLines.filter((line) => line.offer.pharmacyId === pharmacy.id);
      const subtotal = sumLineTotals(
        lines.map(({ item, offer }) => ({ price: offer.price, qty: item.qty })),
      );
      return { pharmacy, distanceKm, lines, subtotal };
    })
    .filter((stop) => stop.lines.length > 0);
}

function buildPlan(items: readonly ListItemOffers[], stops: PlanStop[]): Plan {
  const coveredItems = new Set(stops.flatMap((stop) => stop.lines.map((line) => line.item)));
  return {
    stops,
    coveredCount: coveredItems.size,
    uncoveredItems: items.filter((item) => !coveredItems.has(item)),
    total: stops.reduce((total, stop) => total + stop.subtotal, 0),
    saving: 0,
  };
}

function comparePlans(first: Plan, second: Plan): number {
  return second.coveredCount - first.coveredCount || first.total - second.total;
}

/** Keeps each plan that is better than all plans with as many stops or fewer, and sets `saving`. */
function selectImprovingPlans(plans: readonly Plan[]): Plan[] {
  const sortedPlans = [...plans].sort(
    (first, second) => first.stops.length - second.stops.length || comparePlans(first, second),
  );
  const selectedPlans: Plan[] = [];
  for (const plan of sortedPlans) {
    const previousPlan = selectedPlans.at(-1);
    if (previousPlan && comparePlans(plan, previousPlan) >= 0) continue;
    const baseline =
      selectedPlans.find(({ coveredCount }) => coveredCount === plan.coveredCount) ?? plan;
    selectedPlans.push({ ...plan, saving: baseline.total - plan.total });
  }
  return selectedPlans;
}

/**
 * The best ways to order `items` from one, two and three pharmacies: the most items covered, then
 * the lowest total, then the lowest sum of distances.
 */
export function planPurchase(
  items: readonly ListItemOffers[],
  context: CityContext,
  options: PlanOptions,
): PlanningResult {
  const orderableItems = items.filter((item) => !item.pack.restricted && item.offers.length > 0);
  const rows = selectEligibleRows(orderableItems, context, options);
  if (rows.length === 0) return { plans: [], isExact: true };

  const matrix = buildCostMatrix(orderableItems, rows);
  const isExact = matrix.itemCount <= MAX_EXACT_ITEM_COUNT;
  const selections = isExact ? findExactSelections(matrix) : findHeuristicSelections(matrix);
  const plans = selections.map((selection) => {
    const selectedRows = selection.map((pharmacyIndex) => matrix.rows[pharmacyIndex]);
    return buildPlan(items, buildStops(orderableItems, selectedRows));
  });
  return { plans: selectImprovingPlans(plans), isExact };
}

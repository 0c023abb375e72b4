import type { ListItem } from '../contract/listSearch';
import { MAX_PRICE_KOPECKS } from '../contract/limits';
import { coversItem, type ListRow } from '../lists/listRows';
import { compareByDistance } from '../offers/pharmacyCandidates';

/** The solvers' input. Pharmacies are indexed in ascending order of distance. */
export interface CostMatrix {
  itemCount: number;
  /**
   * `costs[pharmacyIndex][itemIndex]` is price × qty. An uncovered item costs more than any total,
   * so the lowest sum means the most items covered, then the lowest total.
   */
  costs: number[][];
  /** Parallel to `costs`. */
  rows: ListRow[];
}

/** Distinct pharmacy indexes of a `CostMatrix`. */
export type PharmacySelection = number[];

export function buildCostMatrix(items: readonly ListItem[], rows: readonly ListRow[]): CostMatrix {
  const uncoveredCost = items.reduce((total, item) => total + MAX_PRICE_KOPECKS * item.qty, 1);
  const matrix: CostMatrix = { itemCount: items.length, costs: [], rows: [] };
  const nearestCostsBySubtotal = new Map<number, number[]>();

  for (const row of [...rows].sort(compareByDistance)) {
    const costs = items.map((item, itemIndex) => {
      const offer = row.bestOffers[itemIndex];
      return offer && coversItem(offer, item) ? offer.price * item.qty : uncoveredCost;
    });
    // A chain's branches often have identical costs; only the nearest can be in a best plan.
    const nearestCosts = nearestCostsBySubtotal.get(row.subtotal);
    if (!nearestCosts) nearestCostsBySubtotal.set(row.subtotal, costs);
    else if (nearestCosts.every((cost, itemIndex) => cost === costs[itemIndex])) continue;

    matrix.costs.push(costs);
    matrix.rows.push(row);
  }
  return matrix;
}

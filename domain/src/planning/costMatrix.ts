import type { ListItem } from '../contract/listSearch';
import { MAX_PRICE_KOPECKS } from '../contract/limits';
import { coversItem, type ListRow } from '../lists/listRows';

/** The solvers' input. Pharmacies are indexed in ascending order of distance. */
export interface CostMatrix {
  itemCount: number;
  /**
   * `costs[pharmacyIndex][itemIndex]` is price × qty. An uncovered item costs more than any total,
   * so the lowest sum means the most items covered, then the lowest total.
   */
  costs: number[][];
  distancesKm: number[];
}

/** Distinct pharmacy indexes of a `CostMatrix`. */
export type PharmacySelection = number[];

export function buildCostMatrix(
  items: readonly ListItem[],
  rowsByDistance: readonly ListRow[],
): CostMatrix {
  const uncoveredCost = items.reduce((total, item) => total + MAX_PRICE_KOPECKS * item.qty, 1);
  return {
    itemCount: items.length,
    costs: rowsByDistance.map((row) =>
      items.map((item, itemIndex) => {
        const offer = row.bestOffers[itemIndex];
        return offer && coversItem(offer, item) ? offer.price * item.qty : uncoveredCost;
      }),
    ),
    distancesKm: rowsByDistance.map((row) => row.distanceKm),
  };
}

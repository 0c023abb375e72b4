import type { CostMatrix, PharmacySelection } from './costMatrix';
import { extendSolution, rankSinglePharmacies, sumCosts } from './heuristicSolver';

/** The best way found to buy one subset of the items. */
interface Purchase {
  cost: number;
  /** The sum over `pharmacyIndexes`. */
  distanceKm: number;
  pharmacyIndexes: number[];
}

/** Indexed by subset: a bitmask with one bit for each item. The empty subset is never read. */
type PurchaseTable = Purchase[];

/** Any value gives the same result; those from 0.3 to 0.45 prune best. */
const REFERENCE_COST_QUANTILE = 0.35;

/**
 * Subtracts a reference cost from each item, and puts the items whose costs vary most first. Neither
 * changes the best selection; both tighten the bound in `findSinglePharmacyPurchases`.
 */
function normaliseCosts({ costs, itemCount }: CostMatrix): number[][] {
  const columns = Array.from({ length: itemCount }, (_, itemIndex) => {
    const column = costs.map((pharmacyCosts) => pharmacyCosts[itemIndex]);
    const sortedColumn = new Float64Array(column).sort();
    const referenceCost = sortedColumn[Math.floor(column.length * REFERENCE_COST_QUANTILE)];
    const spread = column.reduce((total, cost) => total + Math.abs(cost - referenceCost), 0);
    return { itemIndex, referenceCost, spread };
  }).sort((first, second) => second.spread - first.spread);

  return costs.map((pharmacyCosts) =>
    columns.map(({ itemIndex, referenceCost }) => pharmacyCosts[itemIndex] - referenceCost),
  );
}

/** For each subset, the highest of `subsetCosts` among it and its extensions by later items. */
function findHighestExtensionCosts(subsetCosts: readonly number[]): number[] {
  const highestCosts = subsetCosts.slice();
  for (let lastItemBit = subsetCosts.length >> 1; lastItemBit > 0; lastItemBit >>= 1) {
    for (let subset = 0; subset < lastItemBit; subset++) {
      const extensionCost = highestCosts[subset | lastItemBit];
      if (extensionCost > highestCosts[subset]) highestCosts[subset] = extensionCost;
    }
  }
  return highestCosts;
}

/** For each item, the most by which later items can lower a subset's normalised cost. */
function sumLaterSavings(itemCosts: readonly number[]): number[] {
  const savings = new Array<number>(itemCosts.length).fill(0);
  for (let itemIndex = itemCosts.length - 1; itemIndex > 0; itemIndex--) {
    savings[itemIndex - 1] = savings[itemIndex] - Math.min(itemCosts[itemIndex], 0);
  }
  return savings;
}

function findLowestItemCosts(costs: readonly number[][]): number[] {
  return costs[0].map((_, itemIndex) =>
    Math.min(...costs.map((itemCosts) => itemCosts[itemIndex])),
  );
}

/**
 * For each subset, the lowest cost at which it makes a plan dearer than `knownSelection`, even with
 * every other item at its lowest cost.
 */
function findProhibitiveCosts(
  costs: readonly number[][],
  knownSelection: PharmacySelection,
): number[] {
  const lowestItemCosts = findLowestItemCosts(costs);
  const knownItemCosts = findLowestItemCosts(
    knownSelection.map((pharmacyIndex) => costs[pharmacyIndex]),
  );
  let subsetCosts = [sumCosts(knownItemCosts) - sumCosts(lowestItemCosts) + 1];
  for (const itemCost of lowestItemCosts) {
    subsetCosts = subsetCosts.concat(subsetCosts.map((cost) => cost + itemCost));
  }
  return subsetCosts;
}

/**
 * The cheapest pharmacy for every subset; nearer pharmacies come first, so they win ties. A subset
 * that fits in no plan as cheap as `knownSelection` keeps its initial entry, which loses every split.
 */
function findSinglePharmacyPurchases(
  matrix: CostMatrix,
  knownSelection: PharmacySelection,
): PurchaseTable {
  const { itemCount, rows } = matrix;
  const subsetCount = 1 << itemCount;
  const costs = normaliseCosts(matrix);
  const prohibitiveCosts = findProhibitiveCosts(costs, knownSelection);
  const lowestCosts = prohibitiveCosts.slice();
  const cheapestPharmacyIndexes = new Array<number>(subsetCount).fill(0);
  let costLimits: number[] = [];

  costs.forEach((itemCosts, pharmacyIndex) => {
    // `lowestCosts` only falls, so older limits stay valid. They are renewed at powers of two.
    if ((pharmacyIndex & (pharmacyIndex - 1)) === 0) {
      costLimits = findHighestExtensionCosts(lowestCosts);
    }
    const laterSavings = sumLaterSavings(itemCosts);

    function extendSubset(subset: number, subsetCost: number, firstItemIndex: number): void {
      for (let itemIndex = firstItemIndex; itemIndex < itemCount; itemIndex++) {
        const extendedSubset = subset | (1 << itemIndex);
        const cost = subsetCost + itemCosts[itemIndex];
        if (cost >= prohibitiveCosts[extendedSubset]) continue;
        // This pharmacy can win neither the subset nor any extension of it.
        if (cost - laterSavings[itemIndex] >= costLimits[extendedSubset]) continue;

        if (cost < lowestCosts[extendedSubset]) {
          lowestCosts[extendedSubset] = cost;
          cheapestPharmacyIndexes[extendedSubset] = pharmacyIndex;
        }
        if (itemIndex + 1 < itemCount) extendSubset(extendedSubset, cost, itemIndex + 1);
      }
    }
    extendSubset(0, 0, 0);
  });

  return cheapestPharmacyIndexes.map((pharmacyIndex, subset) => ({
    cost: lowestCosts[subset],
    distanceKm: rows[pharmacyIndex].distanceKm,
    pharmacyIndexes: [pharmacyIndex],
  }));
}

/**
 * The best split of `subset` into a part bought at one pharmacy and a remainder from
 * `remainderPurchases`. The first part holds the highest item, which skips mirrored splits.
 */
function findBestSplit(
  subset: number,
  singlePurchases: PurchaseTable,
  remainderPurchases: PurchaseTable,
): Purchase {
  const highestItemBit = 1 << (31 - Math.clz32(subset));
  const otherItems = subset & ~highestItemBit;
  let best = singlePurchases[subset];
  // `(remainder - 1) & otherItems` enumerates the non-empty subsets of `otherItems`.
  for (let remainder = otherItems; remainder > 0; remainder = (remainder - 1) & otherItems) {
    const first = singlePurchases[subset ^ remainder];
    const second = remainderPurchases[remainder];
    const cost = first.cost + second.cost;
    if (cost > best.cost) continue;

    const distanceKm = first.distanceKm + second.distanceKm;
    if (cost < best.cost || distanceKm < best.distanceKm) {
      best = {
        cost,
        distanceKm,
        pharmacyIndexes: first.pharmacyIndexes.concat(second.pharmacyIndexes),
      };
    }
  }
  return best;
}

/** The best selections of at most one, two and three pharmacies. Takes O(3^itemCount) time. */
export function findExactSelections(matrix: CostMatrix): PharmacySelection[] {
  const subsetCount = 1 << matrix.itemCount;
  const allItems = subsetCount - 1;
  const bestSingle = rankSinglePharmacies(matrix)[0];
  // The best pair and the best triple cost no more than any one pair does.
  const goodPair = extendSolution(matrix, bestSingle);
  const singlePurchases = findSinglePharmacyPurchases(matrix, goodPair.selection);
  // A remainder of `allItems` never holds the highest item, so the lower half is enough.
  const pairPurchases = Array.from({ length: subsetCount / 2 }, (_, subset) =>
    findBestSplit(subset, singlePurchases, singlePurchases),
  );
  const bestPair = findBestSplit(allItems, singlePurchases, singlePurchases);
  const bestTriple = findBestSplit(allItems, singlePurchases, pairPurchases);
  return [
    bestSingle.selection,
    [...new Set(bestPair.pharmacyIndexes)],
    [...new Set(bestTriple.pharmacyIndexes)],
  ];
}

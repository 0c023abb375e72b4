import type { CostMatrix, PharmacySelection } from './costMatrix';
import { extendSolution, rankSinglePharmacies } from './heuristicSolver';

/** The best way found to buy one subset of the items. */
interface Purchase {
  cost: number;
  /** The sum over `pharmacyIndexes`. */
  distanceKm: number;
  pharmacyIndexes: number[];
}

/** Indexed by subset: a bitmask with one bit for each item. The empty subset is never read. */
type PurchaseTable = Purchase[];

interface NormalisedMatrix {
  pharmacies: NormalisedCosts[];
  /** The sum of the items' lowest costs. */
  subtractedCost: number;
}

interface NormalisedCosts {
  itemCosts: number[];
  /** The items for which some other pharmacy costs more. No other item can help to win a subset. */
  competitiveItems: number;
}

/**
 * Subtracts each item's lowest cost, and puts the items whose costs vary most first. Neither
 * changes the best selection; both tighten the bound in `findSinglePharmacyPurchases`.
 */
function normaliseCosts({ costs, itemCount }: CostMatrix): NormalisedMatrix {
  const columns = Array.from({ length: itemCount }, (_, itemIndex) => {
    const column = costs.map((pharmacyCosts) => pharmacyCosts[itemIndex]);
    const lowestCost = Math.min(...column);
    const spread = column.reduce((total, cost) => total + cost - lowestCost, 0);
    return { itemIndex, lowestCost, highestCost: Math.max(...column), spread };
  }).sort((first, second) => second.spread - first.spread);

  const pharmacies = costs.map((pharmacyCosts) => {
    const normalised: NormalisedCosts = { itemCosts: [], competitiveItems: 0 };
    columns.forEach(({ itemIndex, lowestCost, highestCost }, bitIndex) => {
      normalised.itemCosts.push(pharmacyCosts[itemIndex] - lowestCost);
      if (pharmacyCosts[itemIndex] < highestCost) normalised.competitiveItems |= 1 << bitIndex;
    });
    return normalised;
  });
  const subtractedCost = columns.reduce((total, column) => total + column.lowestCost, 0);
  return { pharmacies, subtractedCost };
}

/**
 * The cheapest pharmacy for every subset; nearer pharmacies come first, so they win ties. A subset
 * that fits in no plan within `maxPlanCost` keeps its initial entry, which loses every split.
 */
function findSinglePharmacyPurchases(matrix: CostMatrix, maxPlanCost: number): PurchaseTable {
  const { itemCount, rows } = matrix;
  const subsetCount = 1 << itemCount;
  const { pharmacies, subtractedCost } = normaliseCosts(matrix);
  const lowestCosts = new Array<number>(subsetCount).fill(maxPlanCost - subtractedCost + 1);
  const cheapestPharmacyIndexes = new Array<number>(subsetCount).fill(0);

  pharmacies.forEach(({ itemCosts, competitiveItems }, pharmacyIndex) => {
    function extendSubset(subset: number, subsetCost: number, firstItemIndex: number): void {
      for (let itemIndex = firstItemIndex; itemIndex < itemCount; itemIndex++) {
        const extendedSubset = subset | (1 << itemIndex);
        const cost = subsetCost + itemCosts[itemIndex];
        // If another pharmacy sells this subset and the later competitive items for `cost` or
        // less, this pharmacy can win neither the subset nor any extension of it.
        const laterItems = (competitiveItems >> itemIndex) << itemIndex;
        if (cost >= lowestCosts[extendedSubset | laterItems]) continue;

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
  const maxPlanCost = extendSolution(matrix, bestSingle).cost;
  const singlePurchases = findSinglePharmacyPurchases(matrix, maxPlanCost);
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

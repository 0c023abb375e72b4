import type { CostMatrix, PharmacySelection } from './costMatrix';

/** The best way found to buy one subset of the items. */
interface Purchase {
  cost: number;
  /** The sum over `pharmacyIndexes`. */
  distanceKm: number;
  pharmacyIndexes: number[];
}

/** Indexed by subset: a bitmask with one bit for each item. */
type PurchaseTable = Purchase[];

const EMPTY_PURCHASE: Purchase = { cost: 0, distanceKm: 0, pharmacyIndexes: [] };
const IMPOSSIBLE_PURCHASE: Purchase = { cost: Infinity, distanceKm: 0, pharmacyIndexes: [] };

/**
 * Subtracts each item's lowest cost, and puts the items whose costs vary most first. Neither
 * changes the best selection; both tighten the bound in `findSinglePharmacyPurchases`.
 */
function normaliseCosts({ costs, itemCount }: CostMatrix): number[][] {
  const columns = Array.from({ length: itemCount }, (_, itemIndex) => {
    const itemCosts = costs.map((pharmacyCosts) => pharmacyCosts[itemIndex]);
    const lowestCost = Math.min(...itemCosts);
    const spread = itemCosts.reduce((total, cost) => total + cost - lowestCost, 0);
    return { itemIndex, lowestCost, spread };
  }).sort((first, second) => second.spread - first.spread);

  return costs.map((pharmacyCosts) =>
    columns.map(({ itemIndex, lowestCost }) => pharmacyCosts[itemIndex] - lowestCost),
  );
}

/** The cheapest pharmacy for every subset. Nearer pharmacies come first, so they win ties. */
function findSinglePharmacyPurchases(matrix: CostMatrix): PurchaseTable {
  const { itemCount, distancesKm } = matrix;
  const subsetCount = 1 << itemCount;
  const purchases: PurchaseTable = new Array<Purchase>(subsetCount).fill(IMPOSSIBLE_PURCHASE);
  purchases[0] = EMPTY_PURCHASE;

  normaliseCosts(matrix).forEach((pharmacyCosts, pharmacyIndex) => {
    const distanceKm = distancesKm[pharmacyIndex];
    const pharmacyIndexes = [pharmacyIndex];

    function extendSubset(subset: number, subsetCost: number, firstItemIndex: number): void {
      for (let itemIndex = firstItemIndex; itemIndex < itemCount; itemIndex++) {
        const itemBit = 1 << itemIndex;
        const cost = subsetCost + pharmacyCosts[itemIndex];
        // If another pharmacy sells this subset and all later items for `cost` or less, this
        // pharmacy can win neither the subset nor any extension of it.
        const largestExtension = subset | (subsetCount - itemBit);
        if (cost >= purchases[largestExtension].cost) continue;

        const extendedSubset = subset | itemBit;
        if (cost < purchases[extendedSubset].cost) {
          purchases[extendedSubset] = { cost, distanceKm, pharmacyIndexes };
        }
        extendSubset(extendedSubset, cost, itemIndex + 1);
      }
    }
    extendSubset(0, 0, 0);
  });
  return purchases;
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
  const singlePurchases = findSinglePharmacyPurchases(matrix);
  // A remainder of `allItems` never holds the highest item, so the lower half is enough.
  const pairPurchases = Array.from({ length: subsetCount / 2 }, (_, subset) =>
    findBestSplit(subset, singlePurchases, singlePurchases),
  );
  return [
    singlePurchases[allItems],
    findBestSplit(allItems, singlePurchases, singlePurchases),
    findBestSplit(allItems, singlePurchases, pairPurchases),
  ].map((purchase) => [...new Set(purchase.pharmacyIndexes)]);
}

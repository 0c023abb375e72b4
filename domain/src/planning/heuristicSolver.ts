import type { CostMatrix, PharmacySelection } from './costMatrix';

// Each start scans the matrix several times, so a smaller matrix gets more starts.
const MAX_CELL_COUNT_ACROSS_STARTS = 180_000;
const MAX_START_COUNT = 30;

interface Solution {
  selection: PharmacySelection;
  cost: number;
}

/** Adds the pharmacy that lowers the cost of `selection` most; the nearest one on a tie. */
function addBestPharmacy({ costs, itemCount }: CostMatrix, selection: PharmacySelection): Solution {
  const currentCosts = Array.from({ length: itemCount }, (_, itemIndex) =>
    Math.min(...selection.map((pharmacyIndex) => costs[pharmacyIndex][itemIndex])),
  );
  let bestSelection = selection;
  let bestCost = sumCosts(currentCosts);
  for (let pharmacyIndex = 0; pharmacyIndex < costs.length; pharmacyIndex++) {
    const pharmacyCosts = costs[pharmacyIndex];
    let cost = 0;
    for (let itemIndex = 0; itemIndex < itemCount && cost < bestCost; itemIndex++) {
      const pharmacyCost = pharmacyCosts[itemIndex];
      const currentCost = currentCosts[itemIndex];
      cost += pharmacyCost < currentCost ? pharmacyCost : currentCost;
    }
    if (cost < bestCost) {
      bestCost = cost;
      bestSelection = [...selection, pharmacyIndex];
    }
  }
  return { selection: bestSelection, cost: bestCost };
}

/** Local search: replaces one pharmacy at a time until no replacement lowers the cost. */
function improveBySwaps(matrix: CostMatrix, solution: Solution): Solution {
  // The last pharmacy was added as the best one for the others, so it needs no replacement.
  for (const removedIndex of solution.selection.slice(0, -1)) {
    const keptIndexes = solution.selection.filter(
      (pharmacyIndex) => pharmacyIndex !== removedIndex,
    );
    const swapped = addBestPharmacy(matrix, keptIndexes);
    if (swapped.cost < solution.cost) return improveBySwaps(matrix, swapped);
  }
  return solution;
}

export function sumCosts(itemCosts: readonly number[]): number {
  return itemCosts.reduce((total, cost) => total + cost, 0);
}

/** Equal costs almost always mean branches of one chain, which would repeat the same search. */
function selectCheapestDistinct(solutions: readonly Solution[]): Solution[] {
  return [...solutions]
    .sort((first, second) => first.cost - second.cost || first.selection[0] - second.selection[0])
    .filter((solution, index, sorted) => index === 0 || solution.cost !== sorted[index - 1].cost);
}

/** A locally optimal solution with at most one more pharmacy. */
export function extendSolution(matrix: CostMatrix, { selection }: Solution): Solution {
  return improveBySwaps(matrix, addBestPharmacy(matrix, selection));
}

/** Solutions of one pharmacy, cheapest first. The first is the exact optimum. */
export function rankSinglePharmacies(matrix: CostMatrix): Solution[] {
  return selectCheapestDistinct(
    matrix.costs.map((pharmacyCosts, pharmacyIndex) => ({
      selection: [pharmacyIndex],
      cost: sumCosts(pharmacyCosts),
    })),
  );
}

/**
 * The best single pharmacy, then good selections of at most two and three: greedy extension and
 * local search from several starts. No selection costs more than the one before it.
 */
export function findHeuristicSelections(matrix: CostMatrix): PharmacySelection[] {
  const cellCount = matrix.costs.length * matrix.itemCount;
  const startCount = Math.min(Math.ceil(MAX_CELL_COUNT_ACROSS_STARTS / cellCount), MAX_START_COUNT);
  const singles = rankSinglePharmacies(matrix).slice(0, startCount);
  const pairs = selectCheapestDistinct(singles.map((single) => extendSolution(matrix, single)));
  const triples = selectCheapestDistinct(pairs.map((pair) => extendSolution(matrix, pair)));
  return [singles[0].selection, pairs[0].selection, triples[0].selection];
}

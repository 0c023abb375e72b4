import type { Suggestion } from '../contract/suggestions';
import type { Candidate } from './ranking';
import { mapToSourceRanges } from './searchText';
import type { StockLookup } from './stockLookup';

export function buildSuggestion(
  candidate: Candidate,
  { isCorrected, stock }: { isCorrected: boolean; stock: StockLookup },
): Suggestion {
  const { product, termMatches, qualifierMatch } = candidate;
  const { preferredPacks } = qualifierMatch;
  const matchedIngredients = termMatches.find(({ entry }) => !entry.isName)?.entry.text;
  const leadingPack =
    preferredPacks.find(({ pack }) => stock.isPackInStock(pack)) ??
    preferredPacks.at(0) ??
    product.packs.find(({ ingredients }) => ingredients === matchedIngredients) ??
    product.packs[0];
  const ingredients = matchedIngredients ?? leadingPack.ingredients;
  const nameMatches = termMatches.filter(({ entry }) => entry.isName);
  const ingredientMatches = termMatches.filter(({ entry }) => entry.text === ingredients);
  return {
    medicineId: leadingPack.pack.medicineId,
    tradeName: product.name.source,
    tradeNameRanges: mapToSourceRanges(product.name, [
      ...nameMatches,
      ...qualifierMatch.nameRanges,
    ]),
    ingredientText: ingredients.source,
    ingredientRanges: mapToSourceRanges(ingredients, ingredientMatches),
    isCorrected,
    isInStock: candidate.isInStock,
    preferredMedicineIds: preferredPacks.map(({ pack }) => pack.medicineId),
  };
}

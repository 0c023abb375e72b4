import type { Pack } from '../contract/catalogue';
import type { Suggestion } from '../contract/suggestions';
import type { SearchIndex } from './searchIndex';
import { searchProducts } from './searchProducts';
import { createStockLookup } from './stockLookup';

/** `searchProducts` for a caller whose stock can change between any two queries. */
export function findSuggestions(
  index: SearchIndex,
  queryText: string,
  isPackInStock: (pack: Pack) => boolean,
): Suggestion[] {
  return searchProducts(index, queryText, createStockLookup(index, isPackInStock));
}

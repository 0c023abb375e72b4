import { groupItems } from '@medunitsa/domain/catalogue/collections';
import type { Suggestion } from '@medunitsa/domain/contract/suggestions';
import { createSearchIndex, type SearchIndex } from '@medunitsa/domain/search/searchIndex';
import { searchProducts } from '@medunitsa/domain/search/searchProducts';
import { createStockLookup, type StockLookup } from '@medunitsa/domain/search/stockLookup';
import type { Catalogue } from '../catalogue/loadCatalogue';
import type { RouteDependencies } from '../http/routeDependencies';
import { createCityStockCache } from './cityStockCache';

interface IndexedCatalogue {
  catalogue: Catalogue;
  searchIndex: SearchIndex;
  /** Keyed by a city's current set of stocked pack ids. */
  stockLookups: WeakMap<Set<number>, StockLookup>;
}

type SuggestionFinder = (cityExternalId: string, queryText: string) => Promise<Suggestion[]>;

function indexCatalogue(catalogue: Catalogue): IndexedCatalogue {
  const productEntries = groupItems(catalogue.entries, ({ productId }) => productId).values();
  const packGroups = Array.from(productEntries, (entries) => entries.map(({ pack }) => pack));
  return {
    catalogue,
    searchIndex: createSearchIndex(packGroups),
    stockLookups: new WeakMap(),
  };
}

function getStockLookup(
  { catalogue, searchIndex, stockLookups }: IndexedCatalogue,
  stockedPackIds: Set<number>,
): StockLookup {
  const existingLookup = stockLookups.get(stockedPackIds);
  if (existingLookup) return existingLookup;
  const lookup = createStockLookup(searchIndex, ({ medicineId }) => {
    const entry = catalogue.entriesByMedicineId.get(medicineId);
    return entry !== undefined && stockedPackIds.has(entry.packId);
  });
  stockLookups.set(stockedPackIds, lookup);
  return lookup;
}

export function createSuggestionFinder(dependencies: RouteDependencies): SuggestionFinder {
  const { catalogueCache, cityLookup } = dependencies;
  const cityStockCache = createCityStockCache(dependencies);
  let indexed: IndexedCatalogue | undefined;

  return async (cityExternalId, queryText) => {
    const cityId = await cityLookup.getCityId(cityExternalId);
    const stockedPackIds = await cityStockCache.getStockedPackIds(cityId);
    const catalogue = await catalogueCache.getCatalogue();
    if (indexed?.catalogue !== catalogue) indexed = indexCatalogue(catalogue);
    return searchProducts(indexed.searchIndex, queryText, getStockLookup(indexed, stockedPackIds));
  };
}

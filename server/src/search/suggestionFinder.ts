import { groupItems } from '@medunitsa/domain/catalogue/collections';
import type { Pack } from '@medunitsa/domain/contract/catalogue';
import type { Suggestion } from '@medunitsa/domain/contract/suggestions';
import { findSuggestions } from '@medunitsa/domain/search/findSuggestions';
import { createSearchIndex, type SearchIndex } from '@medunitsa/domain/search/searchIndex';
import type { Catalogue } from '../catalogue/loadCatalogue';
import type { RouteDependencies } from '../http/routeDependencies';
import { createCityStockCache } from './cityStockCache';

interface IndexedCatalogue {
  catalogue: Catalogue;
  searchIndex: SearchIndex;
  packIdsByPack: Map<Pack, number>;
}

type SuggestionFinder = (cityExternalId: string, queryText: string) => Promise<Suggestion[]>;

function indexCatalogue(catalogue: Catalogue): IndexedCatalogue {
  const productEntries = groupItems(catalogue.entries, ({ productId }) => productId).values();
  const packGroups = Array.from(productEntries, (entries) => entries.map(({ pack }) => pack));
  return {
    catalogue,
    searchIndex: createSearchIndex(packGroups),
    packIdsByPack: new Map(catalogue.entries.map(({ pack, packId }) => [pack, packId])),
  };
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
    const { searchIndex, packIdsByPack } = indexed;
    return findSuggestions(searchIndex, queryText, (pack) => {
      const packId = packIdsByPack.get(pack);
      return packId !== undefined && stockedPackIds.has(packId);
    });
  };
}

import { clearMakerFilters } from './makerFilterStore';
import { clearRecentQueries } from './recentQueriesStore';
import { clearSavedListOffers } from './savedListOffersStore';
import { clearSavedOffers } from './savedOffersStore';

/** Clears every store that records which medicines the shopper has searched for. */
export function clearSearchHistory(): void {
  clearRecentQueries();
  clearSavedOffers();
  clearSavedListOffers();
  clearMakerFilters();
}

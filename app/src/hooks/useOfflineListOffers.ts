import type { CityOffers } from '@medunitsa/domain/cart/cartOffers';
import type { ListItem } from '@medunitsa/domain/contract/listSearch';
import type { UseQueryOptions } from '@tanstack/react-query';
import { useIsOffline } from '../store/connectivityStore';
import { usePharmaciesById } from '../store/directoryStore';
import { findSavedListOffers } from '../store/savedListOffersStore';

type InitialDataOptions = Pick<UseQueryOptions<CityOffers>, 'initialData' | 'initialDataUpdatedAt'>;

/** Query options that supply a saved list search, only offline, where the banner dates it. */
export function useOfflineListOffers(
  cityId: string,
  items: readonly ListItem[],
): InitialDataOptions {
  const isOffline = useIsOffline();
  const pharmaciesById = usePharmaciesById();
  if (!isOffline || pharmaciesById.size === 0) return {};
  return {
    initialData() {
      const savedSearch = findSavedListOffers(cityId, items);
      return (
        savedSearch && {
          cityId,
          items: savedSearch.items,
          pharmacies: [...pharmaciesById.values()],
        }
      );
    },
    // After the phone's clock is set back, `savedAt` is in the future and would count as fresh.
    initialDataUpdatedAt: () =>
      Math.min(findSavedListOffers(cityId, items)?.savedAt ?? 0, Date.now()),
  };
}

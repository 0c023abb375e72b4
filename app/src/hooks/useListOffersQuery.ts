import type { CityOffers } from '@medunitsa/domain/cart/cartOffers';
import type { ListItem } from '@medunitsa/domain/contract/listSearch';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Backend } from '../services/backend';
import { queryClient } from '../services/queryClient';
import { useServices } from '../services/servicesContext';
import { loadDirectory } from '../store/directoryStore';
import { saveListOffers } from '../store/savedListOffersStore';
import { getDataOwnerId } from '../store/sessionStore';
import { useOfflineListOffers } from './useOfflineListOffers';

interface ListOffersOptions {
  queryKey: unknown[];
  queryFn: () => Promise<CityOffers>;
}

function buildQueryOptions(backend: Backend, cityId: string, items: ListItem[]): ListOffersOptions {
  return {
    queryKey: ['list-offers', cityId, items],
    async queryFn() {
      const ownerId = getDataOwnerId();
      const reply = await backend.searchList(cityId, items);
      const pharmacies = await loadDirectory(backend, cityId, reply.directoryVersion);
      if (ownerId === getDataOwnerId()) saveListOffers(cityId, items, reply);
      return { cityId, items: reply.items, pharmacies };
    },
  };
}

/** The city's offers of `items`, with the directory loaded. Disabled while `items` is empty. */
export function useListOffersQuery(cityId: string, items: ListItem[]): UseQueryResult<CityOffers> {
  const { backend } = useServices();
  const offlineOptions = useOfflineListOffers(cityId, items);
  return useQuery({
    ...buildQueryOptions(backend, cityId, items),
    ...offlineOptions,
    enabled: items.length > 0,
  });
}

/** Always asks the server, sharing the request with a `useListOffersQuery` of the same items. */
export function fetchListOffers(
  backend: Backend,
  cityId: string,
  items: ListItem[],
): Promise<CityOffers> {
  return queryClient.fetchQuery(buildQueryOptions(backend, cityId, items));
}

/** Call when the city changes: without its city's directory, a reply reads as "sold out". */
export function removeInactiveListOffers(): void {
  queryClient.removeQueries({ queryKey: ['list-offers'], type: 'inactive', fetchStatus: 'idle' });
}

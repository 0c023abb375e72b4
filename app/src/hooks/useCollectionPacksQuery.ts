import type { PricedPack } from '@medunitsa/domain/contract/catalogue';
import { MAX_FAVOURITE_COUNT } from '@medunitsa/domain/contract/limits';
import { getReferencedMedicineIds } from '@medunitsa/domain/sync/documentQueries';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import type { Backend } from '../services/backend';
import { useServices } from '../services/servicesContext';
import { savePricedPacks } from '../store/collectionPacksStore';
import { useCollectionsStore } from '../store/collectionsStore';
import { usePreferencesStore } from '../store/preferencesStore';
import { getDataOwnerId, useSessionStore } from '../store/sessionStore';

/** Makes one request, unless `medicineIds` is empty or exceeds the limit of a request. */
async function fetchPricedPacks(
  backend: Backend,
  cityId: string,
  medicineIds: string[],
): Promise<PricedPack[]> {
  const packs: PricedPack[] = [];
  for (let offset = 0; offset < medicineIds.length; offset += MAX_FAVOURITE_COUNT) {
    const batch = medicineIds.slice(offset, offset + MAX_FAVOURITE_COUNT);
    packs.push(...(await backend.getLowestPrices(cityId, batch)));
  }
  return packs;
}

/** Refreshes the collection packs store, which is where screens read names and prices. */
export function useCollectionPacksQuery(): UseQueryResult<null> {
  const { backend } = useServices();
  const ownerId = useSessionStore(({ account }) => account?.id ?? null);
  const cityId = usePreferencesStore(({ city }) => city?.id);
  const medicineIds = useCollectionsStore(
    useShallow(({ document }) => getReferencedMedicineIds(document)),
  );
  return useQuery({
    queryKey: ['collection-packs', ownerId, cityId, medicineIds],
    async queryFn({ signal }) {
      if (cityId === undefined) return null;
      const packs = await fetchPricedPacks(backend, cityId, medicineIds);
      // `signal` aborts when the key changes, so a previous city's late reply is discarded.
      if (!signal.aborted && getDataOwnerId() === ownerId) savePricedPacks(cityId, packs);
      return null;
    },
  });
}

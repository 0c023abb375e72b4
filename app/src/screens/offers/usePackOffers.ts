import type { PackOffers } from '@medunitsa/domain/contract/offers';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services/servicesContext';
import { useIsOffline } from '../../store/connectivityStore';
import { loadDirectory, usePharmaciesById } from '../../store/directoryStore';
import { useCity } from '../../store/preferencesStore';
import { findSavedOffers, saveOffers } from '../../store/savedOffersStore';
import { getDataOwnerId } from '../../store/sessionStore';

interface PackOffersResult {
  offersQuery: UseQueryResult;
  packOffers: PackOffers | undefined;
}

function useOffersQuery(medicineId: string): UseQueryResult<PackOffers> {
  const { backend } = useServices();
  const cityId = useCity().id;
  return useQuery<PackOffers>({
    queryKey: ['offers', cityId, medicineId],
    async queryFn() {
      const ownerId = getDataOwnerId();
      const packOffers = await backend.getOffers(cityId, medicineId);
      await loadDirectory(backend, cityId, packOffers.directoryVersion);
      if (ownerId === getDataOwnerId()) saveOffers({ ...packOffers, cityId, savedAt: Date.now() });
      return packOffers;
    },
    initialData: () => findSavedOffers(cityId, medicineId),
    initialDataUpdatedAt: () => findSavedOffers(cityId, medicineId)?.savedAt,
    // After the phone's clock is set back, `savedAt` is in the future and would count as fresh.
    refetchOnMount: 'always',
    refetchOnReconnect: 'always',
  });
}

/** The pack's offers from the server; failing that, those saved when it was last viewed. */
export function usePackOffers(medicineId: string): PackOffersResult {
  const offersQuery = useOffersQuery(medicineId);
  const isOffline = useIsOffline();
  const pharmaciesById = usePharmaciesById();
  const offers = offersQuery.data?.offers ?? [];

  // Saved prices are shown only under the banner, which appears when the request fails.
  const isAwaitingResponse = !offersQuery.isFetched && !isOffline;
  // Only one city's directory is kept, and offers without it would read as "out of stock".
  const lacksDirectory =
    offers.length > 0 && !offers.some(({ pharmacyId }) => pharmaciesById.has(pharmacyId));
  return {
    offersQuery,
    packOffers: isAwaitingResponse || lacksDirectory ? undefined : offersQuery.data,
  };
}

import type { ProductPack } from '@medunitsa/domain/contract/catalogue';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../services/servicesContext';
import { useCity } from '../store/preferencesStore';

/** Every pack of the product that `medicineId` belongs to, with the current city's prices. */
export function usePacksQuery(medicineId: string): UseQueryResult<ProductPack[]> {
  const { backend } = useServices();
  const cityId = useCity().id;
  return useQuery({
    queryKey: ['packs', cityId, medicineId],
    queryFn: () => backend.getPacks(cityId, medicineId),
  });
}

import type { PricedPack } from '@medunitsa/domain/contract/catalogue';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services/servicesContext';
import { useCity } from '../../store/preferencesStore';

export function useCheaperEquivalentQuery(medicineId: string): UseQueryResult<PricedPack | null> {
  const { backend } = useServices();
  const cityId = useCity().id;
  return useQuery({
    queryKey: ['cheaper-equivalent', cityId, medicineId],
    queryFn: () => backend.getCheaperEquivalent(cityId, medicineId),
  });
}

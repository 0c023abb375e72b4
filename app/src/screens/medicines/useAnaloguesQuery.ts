import type { Analogue } from '@medunitsa/domain/contract/catalogue';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services/servicesContext';
import { useCity } from '../../store/preferencesStore';

export function useAnaloguesQuery(medicineId: string): UseQueryResult<Analogue[]> {
  const { backend } = useServices();
  const cityId = useCity().id;
  return useQuery({
    queryKey: ['analogues', cityId, medicineId],
    queryFn: () => backend.getAnalogues(cityId, medicineId),
  });
}

import type { Region } from '@medunitsa/domain/contract/regions';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services/servicesContext';

export function useRegionsQuery(): UseQueryResult<Region[]> {
  const { backend } = useServices();
  return useQuery({
    queryKey: ['regions'],
    queryFn: () => backend.getRegions(),
    staleTime: Infinity,
  });
}

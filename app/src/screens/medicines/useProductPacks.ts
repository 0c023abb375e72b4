import type { PricedPack } from '@medunitsa/domain/contract/catalogue';
import type { UseQueryResult } from '@tanstack/react-query';
import { usePacksQuery } from '../../hooks/usePacksQuery';
import { useSavedPacks } from '../../hooks/useSavedPacks';
import { useIsOffline } from '../../store/connectivityStore';
import { useRecentQueries } from '../../store/recentQueriesStore';
import { findPack } from './findPack';

interface ProductPacks {
  packsQuery: UseQueryResult;
  /** Empty while there is nothing to show. */
  packs: readonly PricedPack[];
  savedAt: number;
}

/** The product's packs from the server; failing that, those of its packs that have saved offers. */
export function useProductPacks(medicineId: string): ProductPacks {
  const packsQuery = usePacksQuery(medicineId);
  const isOffline = useIsOffline();
  const savedPacks = useSavedPacks();
  const recentQuery = useRecentQueries().find((query) => query.medicineId === medicineId);

  // Unlike `isError`, the count survives a retry, so the saved packs stay on screen during one.
  const hasFailed = isOffline || packsQuery.errorUpdateCount > 0;
  if (packsQuery.data || !hasFailed)
    return { packsQuery, packs: packsQuery.data ?? [], savedAt: packsQuery.dataUpdatedAt };

  const product = findPack(savedPacks, medicineId) ?? recentQuery;
  const packs = savedPacks.filter(({ tradeName }) => tradeName === product?.tradeName);
  return { packsQuery, packs, savedAt: packs.at(-1)?.savedAt ?? 0 };
}

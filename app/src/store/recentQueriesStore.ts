import { z } from 'zod';
import { createPersistedStore } from './persistedStore';

const MAX_RECENT_QUERY_COUNT = 10;

const recentQuerySchema = z.object({
  medicineId: z.string(),
  tradeName: z.string(),
  preferredMedicineIds: z.array(z.string()),
});
/** A suggestion that the shopper picked. */
export type RecentQuery = z.infer<typeof recentQuerySchema>;

const useRecentQueriesStore = createPersistedStore({
  name: 'recent-queries',
  version: 1,
  scope: 'account',
  schema: z.object({ queries: z.array(recentQuerySchema) }),
  initialState: { queries: [] },
});

/** Newest first. */
export function useRecentQueries(): RecentQuery[] {
  return useRecentQueriesStore((state) => state.queries);
}

export function addRecentQuery({ medicineId, tradeName, preferredMedicineIds }: RecentQuery): void {
  useRecentQueriesStore.setState(({ queries }) => ({
    queries: [
      { medicineId, tradeName, preferredMedicineIds },
      ...queries.filter((query) => query.tradeName !== tradeName),
    ].slice(0, MAX_RECENT_QUERY_COUNT),
  }));
}

export function clearRecentQueries(): void {
  useRecentQueriesStore.resetState();
}

import { useCollectionPacksQuery } from './useCollectionPacksQuery';
import { useSyncQuery } from './useSyncQuery';

/** Keeps favourites, lists and their packs current, so that they are saved before a tab is opened. */
export function useAutoSync(): void {
  useSyncQuery();
  useCollectionPacksQuery();
}

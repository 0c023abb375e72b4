import type { ReactElement } from 'react';
import { useCollectionPacksQuery } from '../../hooks/useCollectionPacksQuery';
import { useCollectionPacksStore } from '../../store/collectionPacksStore';
import { SavedDataBanner } from '../feedback/SavedDataBanner';

export function SavedCollectionsBanner(): ReactElement | null {
  const query = useCollectionPacksQuery();
  const savedAt = useCollectionPacksStore((state) => state.savedAt);
  return savedAt === null ? null : <SavedDataBanner query={query} savedAt={savedAt} />;
}

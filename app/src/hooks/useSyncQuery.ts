import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../services/servicesContext';
import { saveSyncReply, useCollectionsStore, useHasUnsyncedEdits } from '../store/collectionsStore';
import { getDataOwnerId, useSignedInAccount } from '../store/sessionStore';

const EDIT_DELAY_MS = 500;
const RETRY_DELAY_MS = 20_000;

/**
 * Syncs favourites and lists on sign-in, after edits, on foregrounding and on reconnecting. Every
 * trigger joins the request in flight, so an account has one at a time; a manual `refetch` must pass
 * `cancelRefetch: false` to keep that true.
 */
export function useSyncQuery(): UseQueryResult<null> {
  const { backend } = useServices();
  const accountId = useSignedInAccount()?.id;
  const hasUnsyncedEdits = useHasUnsyncedEdits();
  return useQuery({
    queryKey: ['sync', accountId],
    enabled: accountId !== undefined,
    refetchInterval: ({ state }) =>
      hasUnsyncedEdits && (state.error ? RETRY_DELAY_MS : EDIT_DELAY_MS),
    async queryFn() {
      const sent = useCollectionsStore.getState().document;
      const reply = await backend.syncDocument(sent);
      if (getDataOwnerId() === accountId) saveSyncReply(sent, reply);
      return null;
    },
  });
}

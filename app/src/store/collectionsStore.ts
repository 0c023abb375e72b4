import { ProblemError } from '@medunitsa/domain/contract/problem';
import {
  syncDocumentSchema,
  type MedList,
  type SyncDocument,
} from '@medunitsa/domain/contract/sync';
import { adoptSyncReply } from '@medunitsa/domain/sync/adoptSyncReply';
import { getListsNewestFirst } from '@medunitsa/domain/sync/documentQueries';
import { EMPTY_SYNC_DOCUMENT, getLiveRecords } from '@medunitsa/domain/sync/syncRecords';
import { hasUnsyncedEdits } from '@medunitsa/domain/sync/unsyncedEdits';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { createPersistedStore } from './persistedStore';
import { showSnackbar } from './snackbarStore';

/** The shopper's collections: favourites and lists. */
export const useCollectionsStore = createPersistedStore({
  name: 'collections',
  version: 1,
  scope: 'account',
  schema: z.object({ document: syncDocumentSchema, hasUnsyncedEdits: z.boolean() }),
  initialState: { document: EMPTY_SYNC_DOCUMENT, hasUnsyncedEdits: false },
});

export function useLists(): MedList[] {
  return useCollectionsStore(useShallow(({ document }) => getListsNewestFirst(document)));
}

/** Undefined for a deleted list. */
export function useList(listId: string | undefined): MedList | undefined {
  return useCollectionsStore(({ document }) =>
    getLiveRecords(document.lists).find(({ id }) => id === listId),
  );
}

export function useHasUnsyncedEdits(): boolean {
  return useCollectionsStore((state) => state.hasUnsyncedEdits);
}

/** Applies a domain edit. Shows its refusal, if any, and returns whether it succeeded. */
export function editCollections(
  edit: (document: SyncDocument, now: Date) => SyncDocument,
): boolean {
  try {
    const document = edit(useCollectionsStore.getState().document, new Date());
    useCollectionsStore.setState({ document, hasUnsyncedEdits: true });
    return true;
  } catch (error) {
    if (!(error instanceof ProblemError)) throw error;
    showSnackbar(error.problem.detail);
    return false;
  }
}

/** Adopts the server's `reply` to `sent`, keeping the edits made since `sent` was read. */
export function saveSyncReply(sent: SyncDocument, reply: SyncDocument): void {
  useCollectionsStore.setState(({ document: current }) => {
    const document = adoptSyncReply({ sent, reply, current });
    return { document, hasUnsyncedEdits: hasUnsyncedEdits(document, reply) };
  });
}

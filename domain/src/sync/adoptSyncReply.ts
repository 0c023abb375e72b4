import type { SyncDocument } from '../contract/sync';
import {
  getNextTimestamp,
  getRecordId,
  indexRecords,
  upsertRecords,
  type SyncRecord,
} from './syncRecords';
import { findEditedRecords } from './unsyncedEdits';

interface SyncExchange {
  /** The body of the request. */
  sent: SyncDocument;
  reply: SyncDocument;
  /** The phone's document when the reply arrives. */
  current: SyncDocument;
}

/** Stamps each edit later than its version in `replyRecords`, so that it wins the next sync. */
function rebaseEdits<T extends SyncRecord>(replyRecords: T[], edits: T[]): T[] {
  const replyById = indexRecords(replyRecords);
  const rebasedEdits = edits.map((edit) => ({
    ...edit,
    updatedAt: getNextTimestamp(replyById.get(getRecordId(edit)), new Date(edit.updatedAt)),
  }));
  return upsertRecords(replyRecords, rebasedEdits);
}

/**
 * The phone's side of a sync: `reply`, with its clamped timestamps, plus the edits made while the
 * request was in flight. A list that `reply` has deleted stays deleted.
 */
export function adoptSyncReply({ sent, reply, current }: SyncExchange): SyncDocument {
  const replyListsById = indexRecords(reply.lists);
  const listEdits = findEditedRecords(current.lists, sent.lists).filter(
    ({ id }) => !replyListsById.get(id)?.isDeleted,
  );
  const favouriteEdits = findEditedRecords(current.favourites, sent.favourites);
  return {
    favourites: rebaseEdits(reply.favourites, favouriteEdits),
    lists: rebaseEdits(reply.lists, listEdits),
  };
}

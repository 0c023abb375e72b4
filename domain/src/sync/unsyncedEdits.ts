import type { SyncDocument } from '../contract/sync';
import { getRecordId, indexRecords, type SyncRecord } from './syncRecords';

/** Every edit advances `updatedAt`, so no other field needs comparing. */
export function findEditedRecords<T extends SyncRecord>(records: T[], baseline: T[]): T[] {
  const baselineById = indexRecords(baseline);
  return records.filter(
    (record) => record.updatedAt !== baselineById.get(getRecordId(record))?.updatedAt,
  );
}

/** `lastReply` is the server's latest reply, or `EMPTY_SYNC_DOCUMENT` before the first sync. */
export function hasUnsyncedEdits(current: SyncDocument, lastReply: SyncDocument): boolean {
  return (
    findEditedRecords(current.favourites, lastReply.favourites).length > 0 ||
    findEditedRecords(current.lists, lastReply.lists).length > 0
  );
}

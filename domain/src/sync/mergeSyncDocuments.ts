import type { Favourite, MedList, SyncDocument } from '../contract/sync';
import { enforceStorageQuota } from './storageQuota';
import {
  createListTombstone,
  getNextTimestamp,
  getRecordId,
  indexRecords,
  type SyncRecord,
} from './syncRecords';

type RecordMerger<T> = (stored: T | undefined, incoming: T, maxTimestamp: string) => T;

/** Limits `timestamp` to the range from the Unix epoch to `maxTimestamp`, and converts it to UTC. */
function clampTimestamp(timestamp: string, maxTimestamp: string): string {
  const time = Math.min(Date.parse(timestamp), Date.parse(maxTimestamp));
  return new Date(Math.max(time, 0)).toISOString();
}

/** A tie keeps `stored`, so that a repeated request changes nothing. */
function selectLatestVersion<T extends SyncRecord>(stored: T | undefined, incoming: T): T {
  if (!stored) return incoming;
  return Date.parse(incoming.updatedAt) > Date.parse(stored.updatedAt) ? incoming : stored;
}

const mergeFavourite: RecordMerger<Favourite> = (stored, incoming, maxTimestamp) =>
  selectLatestVersion(stored, {
    ...incoming,
    addedAt: clampTimestamp(incoming.addedAt, maxTimestamp),
    updatedAt: clampTimestamp(incoming.updatedAt, maxTimestamp),
  });

const mergeList: RecordMerger<MedList> = (stored, incoming, maxTimestamp) => {
  if (stored?.isDeleted) return stored;
  const clamped = {
    ...incoming,
    createdAt: stored?.createdAt ?? clampTimestamp(incoming.createdAt, maxTimestamp),
    updatedAt: clampTimestamp(incoming.updatedAt, maxTimestamp),
  };
  return clamped.isDeleted ? createListTombstone(clamped) : selectLatestVersion(stored, clamped);
};

function mergeRecords<T extends SyncRecord>(
  storedRecords: T[],
  incomingRecords: T[],
  mergeRecord: RecordMerger<T>,
  now: Date,
): T[] {
  const recordsById = indexRecords(storedRecords);
  for (const incoming of incomingRecords) {
    const id = getRecordId(incoming);
    const stored = recordsById.get(id);
    // Clamping to plain `now` could put an edit at or before the stored version that it changed.
    recordsById.set(id, mergeRecord(stored, incoming, getNextTimestamp(stored, now)));
  }
  return [...recordsById.values()];
}

/**
 * The server's side of a sync; the result is both stored and returned. The latest `updatedAt` wins
 * for each record, a list's deletion is final, and a record absent from `incoming` is kept.
 */
export function mergeSyncDocuments(
  stored: SyncDocument,
  incoming: SyncDocument,
  now: Date,
): SyncDocument {
  return enforceStorageQuota({
    favourites: mergeRecords(stored.favourites, incoming.favourites, mergeFavourite, now),
    lists: mergeRecords(stored.lists, incoming.lists, mergeList, now),
  });
}

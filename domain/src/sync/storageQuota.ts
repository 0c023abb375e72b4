import { MAX_FAVOURITE_COUNT, MAX_LIST_COUNT } from '../contract/limits';
import { ProblemError } from '../contract/problem';
import type { SyncDocument } from '../contract/sync';
import { getLiveRecords, type SyncRecord } from './syncRecords';

// The quota holds five devices that are each at the creation limits with no record in common.
// A document at the quota still fits in the 4 MB body of a sync request.
const FULL_DEVICE_COUNT = 5;
export const MAX_STORED_FAVOURITE_COUNT = FULL_DEVICE_COUNT * MAX_FAVOURITE_COUNT;
export const MAX_STORED_LIST_COUNT = FULL_DEVICE_COUNT * MAX_LIST_COUNT;
/** Applies to favourites and to lists separately. */
export const MAX_TOMBSTONE_COUNT = 5000;

function dropOldestTombstones<T extends SyncRecord>(records: T[]): T[] {
  const tombstonesNewestFirst = records
    .filter((record) => record.isDeleted)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  const droppedTombstones = new Set(tombstonesNewestFirst.slice(MAX_TOMBSTONE_COUNT));
  return records.filter((record) => !droppedTombstones.has(record));
}

/** Bounds what one account stores. It never drops a live record. */
export function enforceStorageQuota({ favourites, lists }: SyncDocument): SyncDocument {
  if (
    getLiveRecords(favourites).length > MAX_STORED_FAVOURITE_COUNT ||
    getLiveRecords(lists).length > MAX_STORED_LIST_COUNT
  ) {
    throw new ProblemError({
      status: 413,
      code: 'storage-quota-exceeded',
      detail: `В аккаунте помещается ${MAX_STORED_FAVOURITE_COUNT} избранных лекарств и ${MAX_STORED_LIST_COUNT} списков. Удалите лишние`,
    });
  }
  return { favourites: dropOldestTombstones(favourites), lists: dropOldestTombstones(lists) };
}

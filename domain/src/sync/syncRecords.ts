import type { Favourite, MedList, SyncDocument } from '../contract/sync';

export type SyncRecord = Favourite | MedList;

export const EMPTY_SYNC_DOCUMENT: SyncDocument = { favourites: [], lists: [] };

export function getRecordId(record: SyncRecord): string {
  return 'id' in record ? record.id : record.medicineId;
}

export function indexRecords<T extends SyncRecord>(records: T[]): Map<string, T> {
  return new Map(records.map((record) => [getRecordId(record), record]));
}

/** Replaces the records that have the ids of `updates`, in place, and appends the other updates. */
export function upsertRecords<T extends SyncRecord>(records: T[], updates: T[]): T[] {
  return [...indexRecords([...records, ...updates]).values()];
}

/** Omits tombstones, the records that only carry a deletion to other devices. */
export function getLiveRecords<T extends SyncRecord>(records: T[]): T[] {
  return records.filter((record) => !record.isDeleted);
}

/** `now`, or 1 ms after `previousVersion` if the clock has not passed it. */
export function getNextTimestamp(previousVersion: SyncRecord | undefined, now: Date): string {
  const earliestTime = previousVersion ? Date.parse(previousVersion.updatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}

export function createListTombstone(list: MedList): MedList {
  return { ...list, name: '', items: [], isDeleted: true };
}

import { MAX_FAVOURITE_COUNT } from '../contract/limits';
import { ProblemError } from '../contract/problem';
import type { Favourite, SyncDocument } from '../contract/sync';
import { getLiveRecords, getNextTimestamp, upsertRecords } from './syncRecords';

function findPackFavourites(document: SyncDocument, packMedicineIds: string[]): Favourite[] {
  return getLiveRecords(document.favourites).filter(({ medicineId }) =>
    packMedicineIds.includes(medicineId),
  );
}

/** `packMedicineIds` are the ids of all the pack's makers, any of which stands for the pack. */
export function isPackStarred(document: SyncDocument, packMedicineIds: string[]): boolean {
  return findPackFavourites(document, packMedicineIds).length > 0;
}

export function starPack(
  document: SyncDocument,
  packMedicineIds: string[],
  now: Date,
): SyncDocument {
  if (isPackStarred(document, packMedicineIds)) return document;
  if (getLiveRecords(document.favourites).length >= MAX_FAVOURITE_COUNT) {
    throw new ProblemError({
      status: 409,
      code: 'too-many-favourites',
      detail: `В избранном может быть не больше ${MAX_FAVOURITE_COUNT} лекарств`,
    });
  }
  const [medicineId] = packMedicineIds;
  const tombstone = document.favourites.find((favourite) => favourite.medicineId === medicineId);
  const timestamp = getNextTimestamp(tombstone, now);
  const favourite = { medicineId, addedAt: timestamp, updatedAt: timestamp, isDeleted: false };
  return { ...document, favourites: upsertRecords(document.favourites, [favourite]) };
}

export function unstarPack(
  document: SyncDocument,
  packMedicineIds: string[],
  now: Date,
): SyncDocument {
  const tombstones = findPackFavourites(document, packMedicineIds).map((favourite) => ({
    ...favourite,
    updatedAt: getNextTimestamp(favourite, now),
    isDeleted: true,
  }));
  return { ...document, favourites: upsertRecords(document.favourites, tombstones) };
}

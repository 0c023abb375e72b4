import type { Pack } from '../contract/catalogue';
import type { MedList, SyncDocument } from '../contract/sync';
import { getLiveRecords } from './syncRecords';

/** The ids that stand for `pack` in a favourite or a list item. */
export function getPackMedicineIds(pack: Pick<Pack, 'makers'>): string[] {
  return pack.makers.map(({ medicineId }) => medicineId);
}

export function getListsNewestFirst(document: SyncDocument): MedList[] {
  return getLiveRecords(document.lists).sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

/** The most recently starred first. */
export function getFavouriteMedicineIds(document: SyncDocument): string[] {
  return getLiveRecords(document.favourites)
    .sort((first, second) => Date.parse(second.addedAt) - Date.parse(first.addedAt))
    .map(({ medicineId }) => medicineId);
}

/** The distinct ids in favourites and lists. */
export function getReferencedMedicineIds(document: SyncDocument): string[] {
  const listedIds = getListsNewestFirst(document).flatMap(({ items }) =>
    items.map(({ medicineId }) => medicineId),
  );
  return [...new Set([...getFavouriteMedicineIds(document), ...listedIds])];
}

import type { Pack } from '@medunitsa/domain/contract/catalogue';
import { getPackMedicineIds } from '@medunitsa/domain/sync/documentQueries';
import { starPack, unstarPack } from '@medunitsa/domain/sync/favouriteEdits';
import { addListItem, createList, removeListItem } from '@medunitsa/domain/sync/listEdits';
import uuid from 'react-native-uuid';
import { saveUnpricedPack } from './collectionPacksStore';
import { editCollections } from './collectionsStore';

export function addFavourite(pack: Pack): void {
  const isAdded = editCollections((document, now) =>
    starPack(document, getPackMedicineIds(pack), now),
  );
  if (isAdded) saveUnpricedPack(pack);
}

export function removeFavourite(pack: Pack): void {
  editCollections((document, now) => unstarPack(document, getPackMedicineIds(pack), now));
}

/** Returns the new list's id, or null after showing a refusal. */
export function addList(name: string): string | null {
  const listId = uuid.v4();
  const isAdded = editCollections((document, now) => createList(document, { listId, name }, now));
  return isAdded ? listId : null;
}

/** Raises the pack's quantity by one. Shows a refusal and returns whether it succeeded. */
export function addPackToList(listId: string, pack: Pack): boolean {
  const edit = { listId, packMedicineIds: getPackMedicineIds(pack), qty: 1 };
  const isAdded = editCollections((document, now) => addListItem(document, edit, now));
  if (isAdded) saveUnpricedPack(pack);
  return isAdded;
}

export function removePackFromList(listId: string, pack: Pack): void {
  const edit = { listId, packMedicineIds: getPackMedicineIds(pack) };
  editCollections((document, now) => removeListItem(document, edit, now));
}

import type { z } from 'zod';
import { MAX_LINE_COUNT, MAX_LIST_COUNT } from '../contract/limits';
import { lineQuantitySchema } from '../contract/primitives';
import { ProblemError } from '../contract/problem';
import { listNameSchema, type MedList, type SyncDocument } from '../contract/sync';
import {
  createListTombstone,
  getLiveRecords,
  getNextTimestamp,
  upsertRecords,
} from './syncRecords';

interface ListNameEdit {
  listId: string;
  name: string;
}

interface ListItemReference {
  listId: string;
  /** The ids of all the pack's makers, any of which stands for the pack. */
  packMedicineIds: string[];
}

interface ListItemEdit extends ListItemReference {
  qty: number;
}

function parseField<T>(schema: z.ZodType<T>, value: T): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const detail = result.error.issues[0].message;
  throw new ProblemError({ status: 400, code: 'invalid-request', detail });
}

function getLiveList(document: SyncDocument, listId: string): MedList {
  const list = getLiveRecords(document.lists).find(({ id }) => id === listId);
  if (!list) throw new ProblemError({ status: 404, code: 'not-found', detail: 'Список удалён' });
  return list;
}

/** `editedList.updatedAt` must still be that of the version that was edited. */
function saveList(document: SyncDocument, editedList: MedList, now: Date): SyncDocument {
  const list = { ...editedList, updatedAt: getNextTimestamp(editedList, now) };
  return { ...document, lists: upsertRecords(document.lists, [list]) };
}

function findPackItems(list: MedList, packMedicineIds: string[]): MedList['items'] {
  return list.items.filter(({ medicineId }) => packMedicineIds.includes(medicineId));
}

export function createList(document: SyncDocument, edit: ListNameEdit, now: Date): SyncDocument {
  if (document.lists.some(({ id }) => id === edit.listId)) return document;
  if (getLiveRecords(document.lists).length >= MAX_LIST_COUNT) {
    throw new ProblemError({
      status: 409,
      code: 'too-many-lists',
      detail: `Можно создать не больше ${MAX_LIST_COUNT} списков`,
    });
  }
  const list: MedList = {
    id: edit.listId,
    name: parseField(listNameSchema, edit.name),
    items: [],
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    isDeleted: false,
  };
  return { ...document, lists: [...document.lists, list] };
}

export function renameList(document: SyncDocument, edit: ListNameEdit, now: Date): SyncDocument {
  const list = getLiveList(document, edit.listId);
  return saveList(document, { ...list, name: parseField(listNameSchema, edit.name) }, now);
}

export function deleteList(document: SyncDocument, listId: string, now: Date): SyncDocument {
  const list = getLiveRecords(document.lists).find(({ id }) => id === listId);
  return list ? saveList(document, createListTombstone(list), now) : document;
}

/** Leaves one line for the pack, at the index of its first line or else at the end. */
export function setListItemQuantity(
  document: SyncDocument,
  edit: ListItemEdit,
  now: Date,
): SyncDocument {
  const list = getLiveList(document, edit.listId);
  const qty = parseField(lineQuantitySchema, edit.qty);
  const [firstItem, ...duplicateItems] = findPackItems(list, edit.packMedicineIds);
  if (firstItem) {
    const items = list.items
      .filter((item) => !duplicateItems.includes(item))
      .map((item) => (item === firstItem ? { ...item, qty } : item));
    return saveList(document, { ...list, items }, now);
  }
  if (list.items.length >= MAX_LINE_COUNT) {
    throw new ProblemError({
      status: 409,
      code: 'too-many-list-items',
      detail: `В списке может быть не больше ${MAX_LINE_COUNT} лекарств`,
    });
  }
  const newItem = { medicineId: edit.packMedicineIds[0], qty };
  return saveList(document, { ...list, items: [...list.items, newItem] }, now);
}

/** Adds `edit.qty` to the sum of the pack's existing lines. */
export function addListItem(document: SyncDocument, edit: ListItemEdit, now: Date): SyncDocument {
  const packItems = findPackItems(getLiveList(document, edit.listId), edit.packMedicineIds);
  const qty = packItems.reduce((sum, item) => sum + item.qty, edit.qty);
  return setListItemQuantity(document, { ...edit, qty }, now);
}

export function removeListItem(
  document: SyncDocument,
  { listId, packMedicineIds }: ListItemReference,
  now: Date,
): SyncDocument {
  const list = getLiveList(document, listId);
  const items = list.items.filter(({ medicineId }) => !packMedicineIds.includes(medicineId));
  return saveList(document, { ...list, items }, now);
}

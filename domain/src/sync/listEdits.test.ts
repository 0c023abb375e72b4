import { describe, expect, test } from 'vitest';
import { MAX_LINE_COUNT, MAX_LIST_COUNT } from '../contract/limits';
import { syncDocumentSchema } from '../contract/sync';
import {
  addListItem,
  createList,
  deleteList,
  removeListItem,
  renameList,
  setListItemQuantity,
} from './listEdits';
import { EMPTY_SYNC_DOCUMENT } from './syncRecords';

const NOW = new Date('2026-01-01T12:00:00.000Z');
const listId = '00000000-0000-4000-8000-000000000001';
const packMedicineIds = ['1', '2'];

function buildDocument(items = []) {
  const [list] = createList(EMPTY_SYNC_DOCUMENT, { listId, name: 'Маме' }, NOW).lists;
  return { favourites: [], lists: [{ ...list, items }] };
}

describe('lists', () => {
  test('a name is trimmed', () => {
    const { lists } = createList(EMPTY_SYNC_DOCUMENT, { listId, name: ' Дача ' }, NOW);
    expect(lists[0].name).toBe('Дача');
  });

  test.each(['  ', 'я'.repeat(61), 'a\0'])('the name %j is refused', (name) => {
    expect(() => renameList(buildDocument(), { listId, name }, NOW)).toThrow('invalid-request');
  });

  test('a list beyond the limit is refused', () => {
    const [list] = buildDocument().lists;
    const lists = Array.from({ length: MAX_LIST_COUNT }, (_, index) => ({
      ...list,
      id: String(index),
    }));
    expect(() => createList({ favourites: [], lists }, { listId, name: 'Дача' }, NOW)).toThrow(
      'too-many-lists',
    );
  });

  test('an edit is stamped later than the version it changed, even by a slow clock', () => {
    const { lists } = renameList(buildDocument(), { listId, name: 'Папе' }, new Date('2020-01-01'));
    expect(lists).toMatchObject([{ name: 'Папе', updatedAt: '2026-01-01T12:00:00.001Z' }]);
  });
});

describe('a deleted list', () => {
  const document = deleteList(buildDocument([{ medicineId: '1', qty: 1 }]), listId, NOW);

  test('keeps no name or items', () => {
    expect(document.lists).toMatchObject([{ name: '', items: [], isDeleted: true }]);
  });

  test('is within the contract', () => {
    expect(syncDocumentSchema.parse(document)).toEqual(document);
  });

  test('cannot be edited', () => {
    expect(() => renameList(document, { listId, name: 'Папе' }, NOW)).toThrow('not-found');
  });

  test('cannot be created again', () => {
    expect(createList(document, { listId, name: 'Папе' }, NOW)).toEqual(document);
  });
});

describe('items', () => {
  const otherItem = { medicineId: '9', qty: 1 };
  const document = buildDocument([
    { medicineId: '2', qty: 2 },
    otherItem,
    { medicineId: '1', qty: 3 },
  ]);
  const fullDocument = buildDocument(
    Array.from({ length: MAX_LINE_COUNT }, (_, index) => ({ medicineId: `m${index}`, qty: 1 })),
  );

  test('a new pack is appended', () => {
    const { lists } = addListItem(
      buildDocument([otherItem]),
      { listId, packMedicineIds, qty: 2 },
      NOW,
    );
    expect(lists[0].items).toEqual([otherItem, { medicineId: '1', qty: 2 }]);
  });

  test('adding sums the lines of one pack', () => {
    const { lists } = addListItem(document, { listId, packMedicineIds, qty: 1 }, NOW);
    expect(lists[0].items).toEqual([{ medicineId: '2', qty: 6 }, otherItem]);
  });

  test('setting a quantity replaces all lines of the pack', () => {
    const { lists } = setListItemQuantity(document, { listId, packMedicineIds, qty: 4 }, NOW);
    expect(lists[0].items).toEqual([{ medicineId: '2', qty: 4 }, otherItem]);
  });

  test('removing deletes all lines of the pack', () => {
    expect(removeListItem(document, { listId, packMedicineIds }, NOW).lists[0].items).toEqual([
      otherItem,
    ]);
  });

  test('a sum above 99 is refused', () => {
    expect(() => addListItem(document, { listId, packMedicineIds, qty: 95 }, NOW)).toThrow(
      'invalid-request',
    );
  });

  test('a full list refuses a new pack', () => {
    expect(() => addListItem(fullDocument, { listId, packMedicineIds, qty: 1 }, NOW)).toThrow(
      'too-many-list-items',
    );
  });

  test('a full list accepts more of a pack that it has', () => {
    const { lists } = addListItem(fullDocument, { listId, packMedicineIds: ['m0'], qty: 1 }, NOW);
    expect(lists[0].items[0].qty).toBe(2);
  });
});

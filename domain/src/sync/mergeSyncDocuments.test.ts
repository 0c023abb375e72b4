import { describe, expect, test } from 'vitest';
import { MAX_LIST_COUNT } from '../contract/limits';
import { syncDocumentSchema } from '../contract/sync';
import { mergeSyncDocuments } from './mergeSyncDocuments';
import {
  MAX_STORED_FAVOURITE_COUNT,
  MAX_STORED_LIST_COUNT,
  MAX_TOMBSTONE_COUNT,
} from './storageQuota';

const EARLIER = '2026-01-01T10:00:00.000Z';
const LATER = '2026-01-01T11:00:00.000Z';
const NOW = '2026-01-01T12:00:00.000Z';
const FUTURE = '2036-01-01T00:00:00.000Z';

function buildList(fields = {}) {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    name: 'Маме',
    items: [{ medicineId: '1', qty: 1 }],
    createdAt: EARLIER,
    updatedAt: EARLIER,
    isDeleted: false,
    ...fields,
  };
}

function buildLists(count, idPrefix, fields = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildList({ id: idPrefix + index, ...fields }),
  );
}

function buildFavourite(fields = {}) {
  return { medicineId: '1', addedAt: EARLIER, updatedAt: EARLIER, isDeleted: false, ...fields };
}

function mergeLists(stored, incoming) {
  return mergeSyncDocuments(
    { favourites: [], lists: stored },
    { favourites: [], lists: incoming },
    new Date(NOW),
  ).lists;
}

function mergeFavourites(stored, incoming) {
  return mergeSyncDocuments(
    { favourites: stored, lists: [] },
    { favourites: incoming, lists: [] },
    new Date(NOW),
  ).favourites;
}

describe('lists', () => {
  const laterList = buildList({ name: 'Папе', updatedAt: LATER });
  const tombstone = buildList({ name: '', items: [], isDeleted: true });

  test('an empty phone deletes nothing', () => {
    expect(mergeLists([buildList()], [])).toEqual([buildList()]);
  });

  test('a later incoming version wins', () => {
    expect(mergeLists([buildList()], [laterList])).toEqual([laterList]);
  });

  test('a later stored version wins', () => {
    expect(mergeLists([laterList], [buildList()])).toEqual([laterList]);
  });

  test('timestamps are compared as instants, whatever their offset', () => {
    const incoming = buildList({ updatedAt: '2026-01-01T17:00:00+07:00' });
    expect(mergeLists([laterList], [incoming])).toEqual([laterList]);
  });

  test('a stored deletion wins over a later edit', () => {
    expect(mergeLists([tombstone], [laterList])).toEqual([tombstone]);
  });

  test('an incoming deletion wins over a later edit', () => {
    expect(mergeLists([laterList], [tombstone])).toEqual([tombstone]);
  });

  test('a deleted list keeps no name or items', () => {
    expect(mergeLists([], [buildList({ isDeleted: true })])).toEqual([tombstone]);
  });

  test('an id repeated in one request is stored once', () => {
    expect(mergeLists([], [laterList, buildList()])).toEqual([laterList]);
  });
});

describe('favourites', () => {
  test('a later un-starring wins', () => {
    const tombstone = buildFavourite({ updatedAt: LATER, isDeleted: true });
    expect(mergeFavourites([tombstone], [buildFavourite()])).toEqual([tombstone]);
  });

  test('a later star wins over an un-starring', () => {
    const favourite = buildFavourite({ updatedAt: LATER });
    expect(mergeFavourites([buildFavourite({ isDeleted: true })], [favourite])).toEqual([
      favourite,
    ]);
  });
});

describe('clamping', () => {
  test("a list's future timestamps become the server time", () => {
    const lists = mergeLists([], [buildList({ createdAt: FUTURE, updatedAt: FUTURE })]);
    expect(lists).toMatchObject([{ createdAt: NOW, updatedAt: NOW }]);
  });

  test("a favourite's future timestamps become the server time", () => {
    const favourites = mergeFavourites(
      [],
      [buildFavourite({ addedAt: FUTURE, updatedAt: FUTURE })],
    );
    expect(favourites).toMatchObject([{ addedAt: NOW, updatedAt: NOW }]);
  });

  test('a clamped edit wins over a version stored in the same millisecond', () => {
    const edit = buildList({ name: 'Папе', updatedAt: FUTURE });
    expect(mergeLists([buildList({ updatedAt: NOW })], [edit])).toMatchObject([{ name: 'Папе' }]);
  });

  test('the earliest valid timestamp gives a reply within the contract', () => {
    const lists = mergeLists([], [buildList({ updatedAt: '0000-01-01T00:00:00+07:00' })]);
    expect(syncDocumentSchema.safeParse({ favourites: [], lists }).success).toBe(true);
  });
});

describe('storage quota', () => {
  test('two devices at the creation limit merge in full', () => {
    const lists = mergeLists(buildLists(MAX_LIST_COUNT, 'a'), buildLists(MAX_LIST_COUNT, 'b'));
    expect(lists).toHaveLength(2 * MAX_LIST_COUNT);
  });

  test('lists beyond the quota are refused', () => {
    const lists = buildLists(MAX_STORED_LIST_COUNT + 1, 'a');
    expect(() => mergeLists([], lists)).toThrow('storage-quota-exceeded');
  });

  test('favourites beyond the quota are refused', () => {
    const favourites = Array.from({ length: MAX_STORED_FAVOURITE_COUNT + 1 }, (_, index) =>
      buildFavourite({ medicineId: String(index) }),
    );
    expect(() => mergeFavourites([], favourites)).toThrow('storage-quota-exceeded');
  });

  test('only the oldest tombstones are dropped', () => {
    const recentTombstones = buildLists(MAX_TOMBSTONE_COUNT, 'a', {
      updatedAt: LATER,
      isDeleted: true,
    });
    const stored = [buildList({ id: 'live' }), buildList({ id: 'oldest', isDeleted: true })];
    const ids = mergeLists(stored, recentTombstones).map(({ id }) => id);
    expect(ids).toEqual(['live', ...recentTombstones.map(({ id }) => id)]);
  });
});

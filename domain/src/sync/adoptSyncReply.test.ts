import { expect, test } from 'vitest';
import { adoptSyncReply } from './adoptSyncReply';
import { isPackStarred, starPack } from './favouriteEdits';
import { createList, deleteList, renameList } from './listEdits';
import { mergeSyncDocuments } from './mergeSyncDocuments';
import { EMPTY_SYNC_DOCUMENT } from './syncRecords';
import { hasUnsyncedEdits } from './unsyncedEdits';

const SERVER_TIME = new Date('2026-01-01T12:00:00.000Z');
const FAST_CLOCK_TIME = new Date('2036-01-01T00:00:00.000Z');
const SLOW_CLOCK_TIME = new Date('2016-01-01T00:00:00.000Z');
const listId = 'list';

function syncNewList(phoneTime) {
  const sent = createList(EMPTY_SYNC_DOCUMENT, { listId, name: 'Маме' }, phoneTime);
  return { sent, reply: mergeSyncDocuments(EMPTY_SYNC_DOCUMENT, sent, SERVER_TIME) };
}

test('a clamped timestamp is adopted', () => {
  const { sent, reply } = syncNewList(FAST_CLOCK_TIME);
  const { lists } = adoptSyncReply({ sent, reply, current: sent });
  expect(lists[0].updatedAt).toBe(SERVER_TIME.toISOString());
});

test('an undisturbed sync leaves no unsynced edits', () => {
  const { sent, reply } = syncNewList(FAST_CLOCK_TIME);
  expect(hasUnsyncedEdits(adoptSyncReply({ sent, reply, current: sent }), reply)).toBe(false);
});

test('a star made during the sync survives', () => {
  const { sent, reply } = syncNewList(SERVER_TIME);
  const current = starPack(sent, ['1'], SERVER_TIME);
  expect(isPackStarred(adoptSyncReply({ sent, reply, current }), ['1'])).toBe(true);
});

test('an edit made during the sync counts as unsynced', () => {
  const { sent, reply } = syncNewList(SERVER_TIME);
  const current = deleteList(sent, listId, SERVER_TIME);
  expect(hasUnsyncedEdits(adoptSyncReply({ sent, reply, current }), reply)).toBe(true);
});

test("an edit made during the sync wins over the reply's later version in the next sync", () => {
  const { sent } = syncNewList(SLOW_CLOCK_TIME);
  const reply = renameList(sent, { listId, name: 'Дача' }, SERVER_TIME);
  const current = renameList(sent, { listId, name: 'Папе' }, SLOW_CLOCK_TIME);
  const adopted = adoptSyncReply({ sent, reply, current });
  expect(mergeSyncDocuments(reply, adopted, SERVER_TIME).lists[0].name).toBe('Папе');
});

test('an edit made during the sync does not restore a list that the reply deleted', () => {
  const { sent } = syncNewList(SERVER_TIME);
  const reply = deleteList(sent, listId, SERVER_TIME);
  const current = renameList(sent, { listId, name: 'Папе' }, FAST_CLOCK_TIME);
  expect(adoptSyncReply({ sent, reply, current })).toEqual(reply);
});

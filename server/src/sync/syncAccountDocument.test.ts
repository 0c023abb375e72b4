import { randomUUID } from 'node:crypto';
import { MAX_LINE_COUNT, MAX_LIST_NAME_LENGTH } from '@medunitsa/domain/contract/limits';
import {
  MAX_STORED_FAVOURITE_COUNT,
  MAX_STORED_LIST_COUNT,
  MAX_TOMBSTONE_COUNT,
} from '@medunitsa/domain/sync/storageQuota';
import { findTablesContaining } from '@medunitsa/test/support/findTablesContaining';
import { signInShopper } from '@medunitsa/test/support/serverFixtures';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { beforeEach, expect, test } from 'vitest';

const TIMESTAMP = '2020-01-01T00:00:00.000Z';
const TOMBSTONE_FIELDS = { name: '', items: [], isDeleted: true };

const server = useTestServer();
let shopper;

beforeEach(async () => {
  shopper = await signInShopper(server);
});

function buildList(fields = {}) {
  const timestamps = { createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
  return { id: randomUUID(), name: 'Маме', items: [], isDeleted: false, ...timestamps, ...fields };
}

function syncDocument({ token }, fields = {}) {
  return server.sendRequest('PUT', '/v1/sync', {
    token,
    body: { favourites: [], lists: [], ...fields },
  });
}

test('a guest gets 401', async () => {
  expect((await syncDocument({ token: undefined })).status).toBe(401);
});

test("an empty device receives the account's lists", async () => {
  const lists = [buildList()];
  await syncDocument(shopper, { lists });
  expect((await syncDocument(shopper)).body).toEqual({ favourites: [], lists });
});

test('another account receives nothing', async () => {
  await syncDocument(shopper, { lists: [buildList()] });
  expect((await syncDocument(await signInShopper(server))).body.lists).toEqual([]);
});

test('concurrent first syncs lose nothing', async () => {
  await Promise.all(
    Array.from({ length: 20 }, () => syncDocument(shopper, { lists: [buildList()] })),
  );
  expect((await syncDocument(shopper)).body.lists).toHaveLength(20);
});

test('a future timestamp is clamped to the server clock', async () => {
  const { body } = await syncDocument(shopper, {
    lists: [buildList({ updatedAt: '9999-12-31T23:59:59-12:00' })],
  });
  expect(Date.parse(body.lists[0].updatedAt)).toBeLessThanOrEqual(server.clock.now().getTime());
});

test('no table holds the name of a deleted list', async () => {
  const list = buildList({ name: 'После операции' });
  await syncDocument(shopper, { lists: [list] });
  expect(await findTablesContaining(server.db, list.name)).toEqual(['sync_documents']);
  await syncDocument(shopper, { lists: [{ ...list, isDeleted: true }] });
  expect(await findTablesContaining(server.db, list.name)).toEqual([]);
});

test.each([
  { name: '' },
  { name: 'a\0' },
  { name: '\ud800' },
  { updatedAt: '2026-02-30T00:00:00Z' },
])('a list with %j is refused', async (fields) => {
  expect((await syncDocument(shopper, { lists: [buildList(fields)] })).status).toBe(400);
});

test('a document at the storage quota fits in one request', async () => {
  const items = Array.from({ length: MAX_LINE_COUNT }, (_, index) => ({
    medicineId: String(1_000_000 + index),
    qty: 99,
  }));
  const name = 'я'.repeat(MAX_LIST_NAME_LENGTH);
  const lists = [
    ...Array.from({ length: MAX_STORED_LIST_COUNT }, () => buildList({ name, items })),
    ...Array.from({ length: MAX_TOMBSTONE_COUNT }, () => buildList(TOMBSTONE_FIELDS)),
  ];
  const favourites = Array.from(
    { length: MAX_STORED_FAVOURITE_COUNT + MAX_TOMBSTONE_COUNT },
    (_, index) => ({
      medicineId: String(1_000_000 + index),
      addedAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
      isDeleted: index < MAX_TOMBSTONE_COUNT,
    }),
  );
  expect((await syncDocument(shopper, { favourites, lists })).status).toBe(200);
});

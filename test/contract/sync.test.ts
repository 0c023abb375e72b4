import { EMPTY_SYNC_DOCUMENT } from '@medunitsa/domain/sync/syncRecords';
import { expect, test } from 'vitest';
import { OTHER_PHONE, signInDevice } from './support/contractFixtures';
import { describeEachBackend } from './support/describeEachBackend';

const EARLIER_TIME = '2024-01-01T10:00:00.000Z';
const LATER_TIME = '2024-01-02T10:00:00.000Z';
const FAVOURITE = {
  medicineId: '1',
  addedAt: EARLIER_TIME,
  updatedAt: EARLIER_TIME,
  isDeleted: false,
};
const LIST = {
  id: '11111111-1111-4111-8111-111111111111',
  name: 'Маме',
  items: [{ medicineId: '1', qty: 2 }],
  createdAt: EARLIER_TIME,
  updatedAt: EARLIER_TIME,
  isDeleted: false,
};
const DOCUMENT = { favourites: [FAVOURITE], lists: [LIST] };

describeEachBackend((server) => {
  test("gives an empty device the account's favourites and lists", async () => {
    await (await signInDevice(server)).syncDocument(DOCUMENT);
    const secondDevice = await signInDevice(server);
    expect(await secondDevice.syncDocument(EMPTY_SYNC_DOCUMENT)).toEqual(DOCUMENT);
  });

  test('keeps the latest version of a list', async () => {
    const shopper = await signInDevice(server);
    const renamedList = { ...LIST, name: 'Бабушке', updatedAt: LATER_TIME };
    await shopper.syncDocument({ favourites: [], lists: [renamedList] });
    expect((await shopper.syncDocument(DOCUMENT)).lists).toEqual([renamedList]);
  });

  test("keeps a list's deletion over a later edit", async () => {
    const shopper = await signInDevice(server);
    await shopper.syncDocument({ favourites: [], lists: [{ ...LIST, isDeleted: true }] });
    const reply = await shopper.syncDocument({
      favourites: [],
      lists: [{ ...LIST, updatedAt: LATER_TIME }],
    });
    expect(reply.lists).toMatchObject([{ id: LIST.id, isDeleted: true }]);
  });

  test('shows another account nothing', async () => {
    await (await signInDevice(server)).syncDocument(DOCUMENT);
    const otherShopper = await signInDevice(server, OTHER_PHONE);
    expect(await otherShopper.syncDocument(EMPTY_SYNC_DOCUMENT)).toEqual(EMPTY_SYNC_DOCUMENT);
  });

  test('erases the document with the account', async () => {
    const shopper = await signInDevice(server);
    await shopper.syncDocument(DOCUMENT);
    await shopper.deleteAccount();
    const newShopper = await signInDevice(server);
    expect(await newShopper.syncDocument(EMPTY_SYNC_DOCUMENT)).toEqual(EMPTY_SYNC_DOCUMENT);
  });
});

import { randomUUID } from 'node:crypto';
import { createList } from '@medunitsa/domain/sync/listEdits';
import { EMPTY_SYNC_DOCUMENT } from '@medunitsa/domain/sync/syncRecords';
import { findTablesContaining } from '@medunitsa/test/support/findTablesContaining';
import {
  createMedicine,
  createPharmacy,
  setStock,
  signInShopper,
} from '@medunitsa/test/support/serverFixtures';
import { createChallenge, requestCode } from '@medunitsa/test/support/signInRequests';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { beforeEach, expect, test } from 'vitest';

const server = useTestServer();
let medicine;
let pharmacy;
let shopper;
let personalData;

beforeEach(async () => {
  medicine = await createMedicine(server);
  pharmacy = await createPharmacy(server);
  await setStock(server, pharmacy, [{ medicine, quantity: 50, priceRoubles: 100 }]);
  shopper = await signInShopper(server);
  personalData = {
    name: `Имя ${randomUUID()}`,
    phone: shopper.phone.slice(2),
    comment: `Комментарий ${randomUUID()}`,
    listName: `Список ${randomUUID()}`,
    accountId: shopper.accountId,
  };
});

function placeOrder() {
  return server.sendRequest('POST', '/v1/orders', {
    token: shopper.token,
    body: {
      id: randomUUID(),
      pharmacyId: pharmacy.id,
      items: [{ medicineId: medicine.id, qty: 1, price: 100 }],
      customerName: personalData.name,
      customerPhone: shopper.phone,
      comment: personalData.comment,
    },
  });
}

async function placeAndAdvanceOrder(statuses) {
  const { body: order } = await placeOrder();
  for (const status of statuses) {
    const path = `/v1/counter/orders/${order.id}/status`;
    await server.sendRequest('POST', path, { token: pharmacy.key, body: { status } });
  }
}

function syncList() {
  const edit = { listId: randomUUID(), name: personalData.listName };
  const body = createList(EMPTY_SYNC_DOCUMENT, edit, server.clock.now());
  return server.sendRequest('PUT', '/v1/sync', { token: shopper.token, body });
}

function deleteAccount() {
  return server.sendRequest('DELETE', '/v1/account', { token: shopper.token });
}

test.each(['name', 'phone', 'comment', 'listName', 'accountId'])(
  'no table holds the %s afterwards',
  async (field) => {
    await placeOrder();
    await placeAndAdvanceOrder(['confirmed', 'ready']);
    await placeAndAdvanceOrder(['confirmed', 'ready', 'completed']);
    await syncList();
    server.clock.advanceTime({ seconds: 60 });
    await createChallenge(server, shopper.phone);
    expect(await findTablesContaining(server.db, personalData[field])).not.toEqual([]);

    await deleteAccount();

    expect(await findTablesContaining(server.db, personalData[field])).toEqual([]);
  },
);

test('a second device gets 401', async () => {
  server.clock.advanceTime({ seconds: 60 });
  const { token } = await signInShopper(server, shopper.phone);
  expect((await deleteAccount()).status).toBe(204);
  expect((await server.sendRequest('GET', '/v1/account', { token })).status).toBe(401);
});

test('another account is not affected', async () => {
  const { token } = await signInShopper(server);
  await deleteAccount();
  expect((await server.sendRequest('GET', '/v1/account', { token })).status).toBe(200);
});

test("deletion does not reset the number's limits", async () => {
  await deleteAccount();
  expect((await requestCode(server, shopper.phone)).status).toBe(429);
});

test('orders and syncs concurrent with deletion leave no personal data', async () => {
  const responses = await Promise.all([
    placeOrder(),
    syncList(),
    deleteAccount(),
    placeOrder(),
    syncList(),
  ]);
  for (const { status } of responses) expect(status).toBeOneOf([200, 201, 204, 401]);
  for (const value of Object.values(personalData)) {
    expect(await findTablesContaining(server.db, value)).toEqual([]);
  }
});

import { randomUUID } from 'node:crypto';
import { createList } from '@medunitsa/domain/sync/listEdits';
import { EMPTY_SYNC_DOCUMENT } from '@medunitsa/domain/sync/syncRecords';
import { findTablesContaining } from '@medunitsa/test/support/findTablesContaining';
import { createOrderScenario } from '@medunitsa/test/support/orderFixtures';
import { signInShopper } from '@medunitsa/test/support/serverFixtures';
import { createChallenge, requestCode } from '@medunitsa/test/support/signInRequests';
import { useOrderServer } from '@medunitsa/test/support/useOrderServer';
import { beforeEach, expect, test } from 'vitest';

const server = useOrderServer();
let scenario;
let shopper;
let personalData;

beforeEach(async () => {
  scenario = await createOrderScenario(server);
  shopper = scenario.shopper;
  personalData = {
    name: `Имя ${randomUUID()}`,
    phone: shopper.phone.slice(2),
    comment: `Комментарий ${randomUUID()}`,
    listName: `Список ${randomUUID()}`,
    accountId: shopper.accountId,
  };
});

function placeOrder() {
  return scenario.placeOrder({ customerName: personalData.name, comment: personalData.comment });
}

async function placeAndAdvanceOrder(statuses) {
  const { body: order } = await placeOrder();
  for (const status of statuses) {
    expect((await scenario.setStatus(order.id, status)).body.status).toBe(status);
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
    await scenario.settleOrder(randomUUID());
    await createChallenge(server, shopper.phone);
    expect(await findTablesContaining(server.db, personalData[field])).not.toEqual([]);

    await deleteAccount();

    expect(await findTablesContaining(server.db, personalData[field])).toEqual([]);
  },
);

test('a second device gets 401', async () => {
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
  await createChallenge(server, shopper.phone);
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
  for (const { status } of responses) expect(status).toBeOneOf([200, 204, 401]);
  for (const value of Object.values(personalData)) {
    expect(await findTablesContaining(server.db, value)).toEqual([]);
  }
});

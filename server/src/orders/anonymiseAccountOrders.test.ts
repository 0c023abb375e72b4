import { createPharmacyLock, runOverlapped } from '@medunitsa/test/support/forcedOverlap';
import { createOrderScenario } from '@medunitsa/test/support/orderFixtures';
import { useOrderServer } from '@medunitsa/test/support/useOrderServer';
import { expect, test } from 'vitest';

const server = useOrderServer();
const ERASED_FIELDS = { userId: null, customerName: '', customerPhone: '', comment: '' };

function deleteAccount({ shopper }) {
  return server.sendRequest('DELETE', '/v1/account', { token: shopper.token });
}

async function listPharmacyOrders({ pharmacy }) {
  const { body } = await server.sendRequest('GET', '/v1/counter/orders', { token: pharmacy.key });
  return body.orders;
}

test('a submitted order is cancelled and anonymised', async () => {
  const scenario = await createOrderScenario(server);
  await scenario.placeOrder({ comment: 'После шести' });
  await deleteAccount(scenario);
  expect(await listPharmacyOrders(scenario)).toMatchObject([
    { ...ERASED_FIELDS, status: 'cancelled' },
  ]);
});

test('a rejected order also loses its free-text reason', async () => {
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeOrder();
  await scenario.setStatus(order.id, 'rejected', { reason: 'Анна Петровна, позвоните нам' });
  await deleteAccount(scenario);
  expect(await listPharmacyOrders(scenario)).toMatchObject([
    { ...ERASED_FIELDS, rejectionReason: null },
  ]);
});

test('a ready order stays collectable by its number', async () => {
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeReadyOrder();
  await deleteAccount(scenario);
  expect((await scenario.setStatus(order.id, 'completed')).body).toMatchObject({
    ...ERASED_FIELDS,
    number: order.number,
    status: 'completed',
  });
});

test('an order in flight when the deletion starts is anonymised', async () => {
  const scenario = await createOrderScenario(server);
  await runOverlapped(server, createPharmacyLock(scenario.pharmacy.id), [
    () => scenario.placeOrder(),
    () => deleteAccount(scenario),
  ]);
  expect(await listPharmacyOrders(scenario)).toMatchObject([
    { ...ERASED_FIELDS, status: 'cancelled' },
  ]);
});

test('an order sent during the deletion is refused', async () => {
  const scenario = await createOrderScenario(server);
  await scenario.placeOrder();
  const [, response] = await runOverlapped(server, createPharmacyLock(scenario.pharmacy.id), [
    () => deleteAccount(scenario),
    () => scenario.placeOrder(),
  ]);
  expect(response.status).toBe(401);
});

test('marking ready during the deletion does not deadlock', async () => {
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeOrder();
  await runOverlapped(server, createPharmacyLock(scenario.pharmacy.id), [
    () => scenario.setStatus(order.id, 'ready', { confirm: true }),
    () => deleteAccount(scenario),
  ]);
  expect(await listPharmacyOrders(scenario)).toMatchObject([{ ...ERASED_FIELDS, status: 'ready' }]);
});

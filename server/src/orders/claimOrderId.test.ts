import { randomUUID } from 'node:crypto';
import { createPharmacyLock, runOverlapped } from '@medunitsa/test/support/forcedOverlap';
import { createOrderScenario } from '@medunitsa/test/support/orderFixtures';
import { useOrderServer } from '@medunitsa/test/support/useOrderServer';
import { expect, test } from 'vitest';

const server = useOrderServer();

test('a repeat returns the order that took the last pack', async () => {
  const scenario = await createOrderScenario(server, { quantity: 1 });
  const { body: order } = await scenario.placeOrder();
  expect(await scenario.placeOrder({ id: order.id })).toMatchObject({ status: 200, body: order });
});

test('a repeat is recognised when the order got a lower price than requested', async () => {
  const { placeOrder, medicine } = await createOrderScenario(server);
  const items = [{ medicineId: medicine.id, qty: 1, price: 120 }];
  const { body: order } = await placeOrder({ items });
  expect(await placeOrder({ id: order.id, items })).toMatchObject({ status: 200, body: order });
});

test('a repeat does not revive a cancelled order', async () => {
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeOrder();
  await scenario.cancelOrder(order.id);
  expect((await scenario.placeOrder({ id: order.id })).body.status).toBe('cancelled');
});

test('an existing id with another body is refused', async () => {
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeOrder();
  expect((await scenario.placeOrder({ id: order.id, qty: 2 })).body.code).toBe('order-id-conflict');
});

test("an exact copy of another account's request is refused", async () => {
  const owner = await createOrderScenario(server);
  const other = await createOrderScenario(server);
  const request = owner.buildRequest();
  await owner.placeOrder(request);
  expect((await other.placeOrder(request)).body.code).toBe('order-id-conflict');
});

test('of two accounts that send one id at once, the second is refused', async () => {
  const owner = await createOrderScenario(server);
  const other = await createOrderScenario(server);
  const request = owner.buildRequest();
  const responses = await runOverlapped(server, createPharmacyLock(owner.pharmacy.id), [
    () => owner.placeOrder(request),
    () => other.placeOrder(request),
  ]);
  expect(responses).toMatchObject([{ status: 200 }, { body: { code: 'order-id-conflict' } }]);
});

test('the id of a refused request can be used for the repaired one', async () => {
  const scenario = await createOrderScenario(server);
  const id = randomUUID();
  await scenario.placeOrder({ id, qty: 6 });
  expect((await scenario.placeOrder({ id, qty: 5 })).status).toBe(200);
});

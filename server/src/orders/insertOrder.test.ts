import { randomUUID } from 'node:crypto';
import { createOrderScenario } from '@medunitsa/test/support/orderFixtures';
import { useOrderServer } from '@medunitsa/test/support/useOrderServer';
import { expect, test } from 'vitest';
import { insertOrder } from './insertOrder';
import { lockOrder } from './lockOrder';

const server = useOrderServer();

/** Inserts an order at the scenario's pharmacy as if the generator had returned `number`. */
async function insertWithNumber(scenario, number) {
  const { body: template } = await scenario.placeOrder();
  return server.db.transaction(async (tx) => {
    const { order, pharmacyId } = await lockOrder(tx, template.id);
    return insertOrder(tx, { ...order, id: randomUUID(), number }, { request: order, pharmacyId });
  });
}

test('keeps a free number', async () => {
  const order = await insertWithNumber(await createOrderScenario(server), '000001');
  expect(order.number).toBe('000001');
});

test('replaces the number of a live order at another pharmacy', async () => {
  const { body: liveOrder } = await (await createOrderScenario(server)).placeOrder();
  const order = await insertWithNumber(await createOrderScenario(server), liveOrder.number);
  expect(order.number).not.toBe(liveOrder.number);
});

test('replaces a number that the pharmacy has used before', async () => {
  const scenario = await createOrderScenario(server);
  const { body: pastOrder } = await scenario.placeOrder();
  await scenario.cancelOrder(pastOrder.id);
  const order = await insertWithNumber(scenario, pastOrder.number);
  expect(order.number).not.toBe(pastOrder.number);
});

import { createOrderScenario } from '@medunitsa/test/support/orderFixtures';
import { useOrderServer } from '@medunitsa/test/support/useOrderServer';
import { expect, test } from 'vitest';
import { expireOrders } from './expireOrders';

const server = useOrderServer();

async function createOverdueOrder() {
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeReadyOrder({ qty: 3 });
  server.clock.advanceTime({ hours: 48, seconds: 1 });
  return { ...scenario, order };
}

test('an overdue order reads as expired before the job runs', async () => {
  const { order, getOrder } = await createOverdueOrder();
  expect((await getOrder(order.id)).body.status).toBe('expired');
});

test('an overdue order cannot be handed over before the job runs', async () => {
  const { order, setStatus } = await createOverdueOrder();
  expect(await setStatus(order.id, 'completed')).toMatchObject({
    status: 409,
    body: { detail: 'Срок брони истёк' },
  });
});

test('the job releases the hold', async () => {
  const { getStock } = await createOverdueOrder();
  await expireOrders(server);
  expect(await getStock()).toEqual({ onHand: 5, held: 0 });
});

test('the job stores the order exactly as it already read', async () => {
  const { order, getOrder } = await createOverdueOrder();
  const { body: expectedOrder } = await getOrder(order.id);
  await expireOrders(server);
  expect((await getOrder(order.id)).body).toEqual(expectedOrder);
});

test('the job leaves an order that is within its deadline', async () => {
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeReadyOrder();
  server.clock.advanceTime({ hours: 47, minutes: 55 });
  await expireOrders(server);
  expect((await scenario.getOrder(order.id)).body.status).toBe('ready');
});

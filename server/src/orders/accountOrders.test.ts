import { createOrderScenario } from '@medunitsa/test/support/orderFixtures';
import { useOrderServer } from '@medunitsa/test/support/useOrderServer';
import { expect, test } from 'vitest';

const server = useOrderServer();

test("lists only the account's orders, newest first", async () => {
  const { placeOrder, shopper } = await createOrderScenario(server);
  const { body: olderOrder } = await placeOrder();
  server.clock.advanceTime({ minutes: 1 });
  const { body: newerOrder } = await placeOrder();
  await (await createOrderScenario(server)).placeOrder();

  const { body } = await server.sendRequest('GET', '/v1/orders', { token: shopper.token });
  expect(body.orders).toEqual([newerOrder, olderOrder]);
});

test('a pharmacy key is not a session', async () => {
  const { pharmacy } = await createOrderScenario(server);
  expect((await server.sendRequest('GET', '/v1/orders', { token: pharmacy.key })).status).toBe(401);
});

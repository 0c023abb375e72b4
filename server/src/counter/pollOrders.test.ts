import { runOverlapped } from '@medunitsa/test/support/forcedOverlap';
import { createOrderScenario } from '@medunitsa/test/support/orderFixtures';
import { useOrderServer } from '@medunitsa/test/support/useOrderServer';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { orders } from '../db/schema/orders';
import { updateOrders } from '../orders/updateOrders';
import { issuePharmacyKey } from '../pharmacies/pharmacyKeys';
import { POLL_PAGE_SIZE } from './pollOrders';

const server = useOrderServer();

async function pollOrders(key, cursor) {
  const query = cursor === undefined ? '' : `?cursor=${cursor}`;
  return (await server.sendRequest('GET', `/v1/counter/orders${query}`, { token: key })).body;
}

test("a key sees only its own pharmacies' orders", async () => {
  const { placeOrder, pharmacy } = await createOrderScenario(server);
  const { body: order } = await placeOrder();
  await (await createOrderScenario(server)).placeOrder();
  expect((await pollOrders(pharmacy.key)).orders).toMatchObject([order]);
  expect((await pollOrders(pharmacy.key, '0')).orders).toMatchObject([order]);
});

test('without a cursor, old live orders are listed and old finished ones are not', async () => {
  const { placeOrder, cancelOrder, pharmacy } = await createOrderScenario(server);
  const { body: liveOrder } = await placeOrder();
  await cancelOrder((await placeOrder()).body.id);
  server.clock.advanceTime({ hours: 25 });
  expect((await pollOrders(pharmacy.key)).orders).toMatchObject([{ id: liveOrder.id }]);
});

test('a cursor returns only the orders that changed after it', async () => {
  const { placeOrder, cancelOrder, pharmacy } = await createOrderScenario(server);
  const { body: order } = await placeOrder();
  await placeOrder();
  const { cursor } = await pollOrders(pharmacy.key);
  await cancelOrder(order.id);
  expect((await pollOrders(pharmacy.key, cursor)).orders).toMatchObject([
    { id: order.id, status: 'cancelled' },
  ]);
});

test('a change cannot commit ahead of an earlier revision at another pharmacy', async () => {
  const first = await createOrderScenario(server);
  const second = await createOrderScenario(server);
  const key = await issuePharmacyKey(server.db, [first.pharmacy.id, second.pharmacy.id]);
  const { body: earlierOrder } = await first.placeOrder();
  const { cursor } = await pollOrders(key);

  // `runOverlapped` times out unless the later order waits for this uncommitted change.
  const acquireLock = (tx) => updateOrders(tx, eq(orders.id, earlierOrder.id));
  const [{ body: laterOrder }] = await runOverlapped(server, { acquireLock }, [second.placeOrder]);
  expect((await pollOrders(key, cursor)).orders).toMatchObject([earlierOrder, laterOrder]);
});

test('pages return each changed order once', async () => {
  const { placeOrder, cancelOrder, pharmacy } = await createOrderScenario(server);
  const expectedIds = [];
  while (expectedIds.length <= POLL_PAGE_SIZE) {
    const { body: order } = await placeOrder();
    await cancelOrder(order.id);
    expectedIds.push(order.id);
  }
  const firstPage = await pollOrders(pharmacy.key, '0');
  const secondPage = await pollOrders(pharmacy.key, firstPage.cursor);
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect([...firstPage.orders, ...secondPage.orders].map(({ id }) => id)).toEqual(expectedIds);
});

test.each(['abc', '999999999'])('the cursor %s is refused', async (cursor) => {
  const { pharmacy } = await createOrderScenario(server);
  expect((await pollOrders(pharmacy.key, cursor)).status).toBe(400);
});

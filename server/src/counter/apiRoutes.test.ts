import { createOrderScenario } from '@medunitsa/test/support/orderFixtures';
import { useOrderServer } from '@medunitsa/test/support/useOrderServer';
import { expect, test } from 'vitest';

const server = useOrderServer();

async function searchOrders({ key }, number) {
  const path = `/v1/counter/orders/search?${new URLSearchParams({ number })}`;
  return (await server.sendRequest('GET', path, { token: key })).body.orders;
}

function setPaused({ id, key }, areOrdersPaused) {
  const options = { token: key, body: { areOrdersPaused } };
  return server.sendRequest('PATCH', `/v1/counter/pharmacies/${id}`, options);
}

test('finds an order by a number written with a sign and a space', async () => {
  const { placeOrder, pharmacy } = await createOrderScenario(server);
  const { id, number } = (await placeOrder()).body;
  const writtenNumber = `№ ${number.slice(0, 3)} ${number.slice(3)}`;
  expect(await searchOrders(pharmacy, writtenNumber)).toMatchObject([{ id }]);
});

test("does not find another pharmacy's order", async () => {
  const { body: order } = await (await createOrderScenario(server)).placeOrder();
  const { pharmacy } = await createOrderScenario(server);
  expect(await searchOrders(pharmacy, order.number)).toEqual([]);
});

test('reports stock that has fallen below what all orders hold', async () => {
  const { placeOrder, uploadQuantity, pharmacy, medicine } = await createOrderScenario(server);
  const { body: order } = await placeOrder({ qty: 1 });
  await placeOrder({ qty: 2 });
  await uploadQuantity(2);
  const [{ shortages }] = await searchOrders(pharmacy, order.number);
  expect(shortages).toEqual([{ medicineId: medicine.id, onHand: 2, held: 3 }]);
});

test('a paused pharmacy takes no orders until it resumes', async () => {
  const { placeOrder, pharmacy } = await createOrderScenario(server);
  await setPaused(pharmacy, true);
  expect((await placeOrder()).body.code).toBe('orders-not-accepted');
  await setPaused(pharmacy, false);
  expect((await placeOrder()).status).toBe(200);
});

test('a key cannot pause another pharmacy', async () => {
  const { pharmacy } = await createOrderScenario(server);
  const { pharmacy: otherPharmacy } = await createOrderScenario(server);
  expect((await setPaused({ id: otherPharmacy.id, key: pharmacy.key }, true)).status).toBe(404);
});

test("lists the key's pharmacies with the time of their last upload", async () => {
  const { id, key } = (await createOrderScenario(server)).pharmacy;
  const { body } = await server.sendRequest('GET', '/v1/counter/pharmacies', { token: key });
  expect(body.pharmacies).toMatchObject([{ id, pricesUpdatedAt: expect.any(String) }]);
});

test("a shopper's session is not a key", async () => {
  const { token } = (await createOrderScenario(server)).shopper;
  expect((await server.sendRequest('GET', '/v1/counter/orders', { token })).status).toBe(401);
});

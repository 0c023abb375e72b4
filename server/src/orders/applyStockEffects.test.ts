import { createOrderScenario } from '@medunitsa/test/support/orderFixtures';
import { setStock } from '@medunitsa/test/support/serverFixtures';
import { useOrderServer } from '@medunitsa/test/support/useOrderServer';
import { expect, test } from 'vitest';

const server = useOrderServer();

/** The quantity that shoppers see. */
async function getAvailableQuantity({ medicine }) {
  const path = `/v1/cities/novosibirsk/medicines/${medicine.id}/offers`;
  return (await server.sendRequest('GET', path)).body.offers[0]?.quantity ?? 0;
}

test('5 on hand, 3 ordered and 5 uploaded again leaves 2', async () => {
  const scenario = await createOrderScenario(server);
  await scenario.placeOrder({ qty: 3 });
  await scenario.uploadQuantity(5);
  expect(await getAvailableQuantity(scenario)).toBe(2);
});

test('3 ordered, then omitted, then 1 uploaded and the order cancelled leaves 1', async () => {
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeOrder({ qty: 3 });
  await setStock(server, scenario.pharmacy, []);
  await scenario.uploadQuantity(1);
  await scenario.cancelOrder(order.id);
  expect(await getAvailableQuantity(scenario)).toBe(1);
});

test('a hand-over lowers on hand once, however often it is repeated', async () => {
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeReadyOrder({ qty: 2 });
  await scenario.setStatus(order.id, 'completed');
  await scenario.setStatus(order.id, 'completed');
  expect(await scenario.getStock()).toEqual({ onHand: 3, held: 0 });
});

test('a sale uploaded before the hand-over is not subtracted twice', async () => {
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeReadyOrder({ qty: 3 });
  await scenario.uploadQuantity(2);
  await scenario.setStatus(order.id, 'completed');
  expect(await getAvailableQuantity(scenario)).toBe(2);
});

test.each([
  ['neither sale', 5],
  ['one sale', 3],
  ['both sales', 1],
])('two pickups of 2 from 5 leave 1 after an upload of %s', async (_description, quantity) => {
  const scenario = await createOrderScenario(server);
  const { body: firstOrder } = await scenario.placeReadyOrder({ qty: 2 });
  const { body: secondOrder } = await scenario.placeReadyOrder({ qty: 2 });
  await scenario.uploadQuantity(quantity);
  await scenario.setStatus(firstOrder.id, 'completed');
  await scenario.setStatus(secondOrder.id, 'completed');
  expect(await scenario.getStock()).toEqual({ onHand: 1, held: 0 });
});

test('a rejection with no missing line returns the packs to sale', async () => {
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeOrder({ qty: 3 });
  await scenario.setStatus(order.id, 'rejected');
  expect(await getAvailableQuantity(scenario)).toBe(5);
});

test('a line rejected as missing is sold out until the next upload', async () => {
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeOrder();
  await scenario.setStatus(order.id, 'rejected', { missingMedicineIds: [scenario.medicine.id] });
  expect(await getAvailableQuantity(scenario)).toBe(0);
  await scenario.uploadQuantity(5);
  expect(await getAvailableQuantity(scenario)).toBe(5);
});

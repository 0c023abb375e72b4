import { randomUUID } from 'node:crypto';
import { createRequestSender } from '@medunitsa/test/support/requestSender';
import {
  createMedicine,
  createPharmacy,
  setStock,
  signInShopper,
} from '@medunitsa/test/support/serverFixtures';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { beforeEach, expect, test } from 'vitest';
import { createApp } from '../app';

const server = useTestServer();
let medicine, pharmacy, sendToOtherProcess;

/** Reads through a second app, whose cache learns of changes only from the database. */
async function fetchOffers() {
  const { body } = await sendToOtherProcess(
    'GET',
    `/v1/cities/novosibirsk/medicines/${medicine.id}/offers`,
  );
  return body.offers.map(({ quantity, price }) => `${quantity} at ${price}`);
}

async function placeOrder(qty) {
  const { token, phone } = await signInShopper(server);
  const id = randomUUID();
  const items = [{ medicineId: medicine.id, qty, price: 90 }];
  await server.sendRequest('POST', '/v1/orders', {
    token,
    body: { id, pharmacyId: pharmacy.id, items, customerName: 'Анна', customerPhone: phone },
  });
  return { cancelOrder: () => server.sendRequest('POST', `/v1/orders/${id}/cancel`, { token }) };
}

beforeEach(async () => {
  sendToOtherProcess = createRequestSender(createApp(server).request);
  medicine = await createMedicine(server);
  pharmacy = await createPharmacy(server);
  await setStock(server, pharmacy, [{ medicine, quantity: 5, priceRoubles: 90 }]);
  await setStock(server, await createPharmacy(server), [
    { medicine, quantity: 1, priceRoubles: 120 },
  ]);
  expect(await fetchOffers()).toEqual(['5 at 90', '1 at 120']);
});

test('an upload reorders cached offers', async () => {
  await setStock(server, pharmacy, [{ medicine, quantity: 4, priceRoubles: 150 }]);
  expect(await fetchOffers()).toEqual(['1 at 120', '4 at 150']);
});

test('an offer omitted from a snapshot leaves the cache', async () => {
  await setStock(server, pharmacy, []);
  expect(await fetchOffers()).toEqual(['1 at 120']);
});

test('an order lowers the cached quantity', async () => {
  await placeOrder(2);
  expect(await fetchOffers()).toEqual(['3 at 90', '1 at 120']);
});

test('a cancellation restores an offer that was cached as sold out', async () => {
  const { cancelOrder } = await placeOrder(5);
  expect(await fetchOffers()).toEqual(['1 at 120']);
  await cancelOrder();
  expect(await fetchOffers()).toEqual(['5 at 90', '1 at 120']);
});

test("a new pharmacy's offer joins the cached ones", async () => {
  await setStock(server, await createPharmacy(server), [
    { medicine, quantity: 2, priceRoubles: 100 },
  ]);
  expect(await fetchOffers()).toEqual(['5 at 90', '2 at 100', '1 at 120']);
});

test('a pharmacy that moves to another city leaves the cache', async () => {
  await createPharmacy(server, { id: pharmacy.id, cityId: 'berdsk', lat: 54.7582, lon: 83.1071 });
  expect(await fetchOffers()).toEqual(['1 at 120']);
});

test('cached offers are hidden 7 days after their upload', async () => {
  server.clock.advanceTime({ days: 7, minutes: 1 });
  expect(await fetchOffers()).toEqual([]);
});

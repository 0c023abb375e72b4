import { createOrderScenario } from '@medunitsa/test/support/orderFixtures';
import { createMedicine, setStock } from '@medunitsa/test/support/serverFixtures';
import { useOrderServer } from '@medunitsa/test/support/useOrderServer';
import { expect, test } from 'vitest';
import { revokePharmacyKeys } from '../pharmacies/pharmacyKeys';

const server = useOrderServer();

async function getAccountName({ shopper }) {
  return (await server.sendRequest('GET', '/v1/account', { token: shopper.token })).body.name;
}

test('an order holds its packs and leaves on hand unchanged', async () => {
  const scenario = await createOrderScenario(server);
  await scenario.placeOrder({ qty: 3 });
  expect(await scenario.getStock()).toEqual({ onHand: 5, held: 3 });
});

test('the reply equals the stored order', async () => {
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeOrder({ comment: 'После шести' });
  expect(order).toMatchObject({ status: 'submitted', number: expect.stringMatching(/^\d{6}$/) });
  expect((await scenario.getOrder(order.id)).body).toEqual(order);
});

test('19.99 × 3 is 59.97 for the shopper and the pharmacy', async () => {
  const scenario = await createOrderScenario(server, { priceRoubles: 19.99 });
  const { body: order } = await scenario.placeOrder({ qty: 3 });
  const lists = await Promise.all([
    server.sendRequest('GET', '/v1/orders', { token: scenario.shopper.token }),
    server.sendRequest('GET', '/v1/counter/orders', { token: scenario.pharmacy.key }),
  ]);
  const totals = [order.total, ...lists.map(({ body }) => body.orders[0].total)];
  expect(totals).toEqual([59.97, 59.97, 59.97]);
});

test('a price of 0.01 sent by the client is refused', async () => {
  const { placeOrder, medicine } = await createOrderScenario(server);
  const response = await placeOrder({ items: [{ medicineId: medicine.id, qty: 1, price: 0.01 }] });
  expect(response).toMatchObject({
    status: 409,
    body: { code: 'offer-changed', items: [{ medicineId: medicine.id, available: 5, price: 100 }] },
  });
});

test('one changed line refuses the whole order', async () => {
  const { placeOrder, getStock, medicine } = await createOrderScenario(server);
  const unstockedMedicine = await createMedicine(server);
  await placeOrder({
    items: [medicine, unstockedMedicine].map(({ id }) => ({ medicineId: id, qty: 1, price: 100 })),
  });
  expect((await getStock()).held).toBe(0);
});

test('one medicine on two lines cannot oversell', async () => {
  const { placeOrder, medicine } = await createOrderScenario(server);
  const line = { medicineId: medicine.id, qty: 3, price: 100 };
  const { body } = await placeOrder({ items: [line, line] });
  expect(body.items).toEqual([{ medicineId: medicine.id, available: 5, price: 100 }]);
});

test.each(['0ID', 'ID.0', 'ID99999999999', 'abc'])(
  'the medicine id %s is an unknown medicine',
  async (template) => {
    const { placeOrder, medicine } = await createOrderScenario(server);
    const medicineId = template.replace('ID', medicine.id);
    const { body } = await placeOrder({ items: [{ medicineId, qty: 1, price: 100 }] });
    expect(body.items).toEqual([{ medicineId, available: 0, price: null }]);
  },
);

test('an order keeps its price after an upload', async () => {
  const { placeOrder, getOrder, pharmacy, medicine } = await createOrderScenario(server);
  const { body: order } = await placeOrder();
  await setStock(server, pharmacy, [{ medicine, quantity: 5, priceRoubles: 150 }]);
  expect((await getOrder(order.id)).body.total).toBe(100);
});

test('an offer that is hidden after 7 days cannot be ordered', async () => {
  const scenario = await createOrderScenario(server);
  server.clock.advanceTime({ days: 7, minutes: 1 });
  expect((await scenario.placeOrder()).body.items).toMatchObject([{ available: 0, price: null }]);
});

test('a pack that another maker marks restricted is refused', async () => {
  const medicineFields = { tradeName: 'Седатив', activeIngredients: 'Седатин' };
  const scenario = await createOrderScenario(server, { medicineFields });
  await createMedicine(server, { ...medicineFields, manufacturer: 'Озон', restricted: true });
  expect((await scenario.placeOrder()).body.code).toBe('medicine-restricted');
});

test('a pack that another maker marks prescription-only is flagged', async () => {
  const medicineFields = { tradeName: 'Амоксициллин', activeIngredients: 'Амоксициллин' };
  const scenario = await createOrderScenario(server, { medicineFields });
  await createMedicine(server, {
    ...medicineFields,
    manufacturer: 'Озон',
    prescriptionRequired: true,
  });
  expect((await scenario.placeOrder()).body.items[0].prescriptionRequired).toBe(true);
});

test('a pharmacy without a key is refused', async () => {
  const scenario = await createOrderScenario(server);
  await revokePharmacyKeys(server.db, scenario.pharmacy.id);
  expect((await scenario.placeOrder()).body.code).toBe('orders-not-accepted');
});

test('an unknown pharmacy is a 404', async () => {
  const scenario = await createOrderScenario(server);
  expect((await scenario.placeOrder({ pharmacyId: 'unknown' })).status).toBe(404);
});

test('of 21 simultaneous orders by one account, one exceeds the limit', async () => {
  const scenario = await createOrderScenario(server, { quantity: 30 });
  const responses = await Promise.all(Array.from({ length: 21 }, () => scenario.placeOrder()));
  const codes = responses.flatMap(({ body }) => body.code ?? []);
  expect(codes).toEqual(['too-many-live-orders']);
});

test("only the first order's name is saved to the account", async () => {
  const scenario = await createOrderScenario(server);
  await scenario.placeOrder({ customerName: 'Анна' });
  await scenario.placeOrder({ customerName: 'Борис' });
  expect(await getAccountName(scenario)).toBe('Анна');
});

test('a refused order saves no name', async () => {
  const scenario = await createOrderScenario(server);
  await scenario.placeOrder({ qty: 6 });
  expect(await getAccountName(scenario)).toBeNull();
});

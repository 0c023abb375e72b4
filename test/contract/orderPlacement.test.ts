import { expect, test } from 'vitest';
import {
  getAvailableQuantity,
  matchProblem,
  prepareOrderRequest,
  signInDevice,
} from './support/contractFixtures';
import { describeEachBackend } from './support/describeEachBackend';

function changeLine(request, fields) {
  return { ...request, items: [{ ...request.items[0], ...fields }] };
}

describeEachBackend((server, guest) => {
  test('places a submitted order', async () => {
    const request = await prepareOrderRequest(server);
    const shopper = await signInDevice(server);
    expect(await shopper.placeOrder(request)).toMatchObject({
      id: request.id,
      number: expect.stringMatching(/^\d{6}$/),
      status: 'submitted',
      items: [{ tradeName: 'Нурофен', manufacturer: 'Синтез', qty: 2, price: 10_000 }],
      total: 20_000,
      pickupBy: null,
    });
  });

  test('holds the ordered packs', async () => {
    const request = await prepareOrderRequest(server);
    await (await signInDevice(server)).placeOrder(request);
    expect(await getAvailableQuantity(guest, request)).toBe(3);
  });

  test("saves the first order's name to the account", async () => {
    const shopper = await signInDevice(server);
    await shopper.placeOrder(await prepareOrderRequest(server));
    expect((await shopper.getAccount()).name).toBe('Анна');
  });

  test('applies a price that is lower than the shopper saw', async () => {
    const request = changeLine(await prepareOrderRequest(server), { price: 12_000 });
    const shopper = await signInDevice(server);
    expect((await shopper.placeOrder(request)).total).toBe(20_000);
  });

  test.each([{ qty: 6 }, { price: 9000 }])(
    'refuses a line with %o, naming the current offer',
    async (fields) => {
      const request = changeLine(await prepareOrderRequest(server), fields);
      const shopper = await signInDevice(server);
      await expect(shopper.placeOrder(request)).rejects.toMatchObject({
        problem: {
          status: 409,
          code: 'offer-changed',
          items: [{ medicineId: request.items[0].medicineId, available: 5, price: 10_000 }],
        },
      });
    },
  );

  test('refuses a pharmacy that takes no orders', async () => {
    const request = await prepareOrderRequest(server, { acceptsOrders: false });
    const shopper = await signInDevice(server);
    await expect(shopper.placeOrder(request)).rejects.toMatchObject(
      matchProblem(409, 'orders-not-accepted'),
    );
  });

  test('refuses a restricted medicine', async () => {
    const request = await prepareOrderRequest(server, { restricted: true });
    const shopper = await signInDevice(server);
    await expect(shopper.placeOrder(request)).rejects.toMatchObject(
      matchProblem(422, 'medicine-restricted'),
    );
  });

  test('refuses a guest', async () => {
    const request = await prepareOrderRequest(server);
    await expect(guest.placeOrder(request)).rejects.toMatchObject(
      matchProblem(401, 'unauthorized'),
    );
  });

  test('returns the same order for a repeated request for the last packs', async () => {
    const request = changeLine(await prepareOrderRequest(server), { qty: 5 });
    const shopper = await signInDevice(server);
    const order = await shopper.placeOrder(request);
    expect(await shopper.placeOrder(request)).toEqual(order);
  });

  test('refuses a used id with another body', async () => {
    const request = await prepareOrderRequest(server);
    const shopper = await signInDevice(server);
    await shopper.placeOrder(request);
    await expect(shopper.placeOrder(changeLine(request, { qty: 1 }))).rejects.toMatchObject(
      matchProblem(409, 'order-id-conflict'),
    );
  });

  test('settles a used id to its order', async () => {
    const shopper = await signInDevice(server);
    const order = await shopper.placeOrder(await prepareOrderRequest(server));
    expect(await shopper.settleOrder(order.id)).toEqual(order);
  });

  test('settles an unused id by making it void', async () => {
    const request = await prepareOrderRequest(server);
    const shopper = await signInDevice(server);
    expect(await shopper.settleOrder(request.id)).toBeNull();
    await expect(shopper.placeOrder(request)).rejects.toMatchObject(
      matchProblem(409, 'order-id-void'),
    );
  });
});

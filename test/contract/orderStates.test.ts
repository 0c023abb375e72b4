import { differenceInHours } from 'date-fns';
import { expect, test } from 'vitest';
import {
  getAvailableQuantity,
  matchProblem,
  OTHER_PHONE,
  prepareOrderRequest,
  signInDevice,
} from './support/contractFixtures';
import { describeEachBackend } from './support/describeEachBackend';

const CONFIRM_AND_READY = { status: 'ready', confirm: true } as const;

describeEachBackend((server, guest) => {
  /** Orders 2 of 5 packs. */
  async function placeOrder() {
    const request = await prepareOrderRequest(server);
    const shopper = await signInDevice(server);
    return { request, shopper, order: await shopper.placeOrder(request) };
  }

  test('lists orders newest first', async () => {
    const first = await placeOrder();
    const second = await placeOrder();
    expect(await first.shopper.getOrders()).toEqual([second.order, first.order]);
  });

  test("does not list another account's order", async () => {
    await placeOrder();
    expect(await (await signInDevice(server, OTHER_PHONE)).getOrders()).toEqual([]);
  });

  test('cancels a confirmed order', async () => {
    const { shopper, order } = await placeOrder();
    await server.advanceOrder(order, { status: 'confirmed' });
    const { history } = await shopper.cancelOrder(order.id);
    expect(history.map(({ status }) => status)).toEqual(['submitted', 'confirmed', 'cancelled']);
  });

  test('releases the packs of a cancelled order', async () => {
    const { shopper, order, request } = await placeOrder();
    await shopper.cancelOrder(order.id);
    expect(await getAvailableQuantity(guest, request)).toBe(5);
  });

  test('refuses to cancel a ready order', async () => {
    const { shopper, order } = await placeOrder();
    await server.advanceOrder(order, CONFIRM_AND_READY);
    await expect(shopper.cancelOrder(order.id)).rejects.toMatchObject(
      matchProblem(409, 'invalid-transition'),
    );
  });

  test("refuses to cancel another account's order", async () => {
    const { order } = await placeOrder();
    const otherShopper = await signInDevice(server, OTHER_PHONE);
    await expect(otherShopper.cancelOrder(order.id)).rejects.toMatchObject(
      matchProblem(404, 'order-not-found'),
    );
  });

  test('gives a ready order 48 hours for pickup', async () => {
    const { shopper, order } = await placeOrder();
    await server.advanceOrder(order, CONFIRM_AND_READY);
    const [{ pickupBy, statusUpdatedAt }] = await shopper.getOrders();
    expect(differenceInHours(pickupBy, statusUpdatedAt)).toBe(48);
  });

  test('shows a ready order as expired after its deadline', async () => {
    const { shopper, order } = await placeOrder();
    await server.advanceOrder(order, CONFIRM_AND_READY);
    server.clock.advanceTime({ hours: 49 });
    expect(await shopper.getOrders()).toMatchObject([{ status: 'expired' }]);
  });

  test('does not return collected packs to stock', async () => {
    const { order, request } = await placeOrder();
    await server.advanceOrder(order, CONFIRM_AND_READY);
    await server.advanceOrder(order, { status: 'completed' });
    expect(await getAvailableQuantity(guest, request)).toBe(3);
  });

  test("shows a rejection's reason", async () => {
    const { shopper, order } = await placeOrder();
    await server.advanceOrder(order, { status: 'rejected', reason: 'Учёт' });
    expect(await shopper.getOrders()).toMatchObject([
      { status: 'rejected', rejectionReason: 'Учёт' },
    ]);
  });

  test('removes the offer of a line rejected as missing', async () => {
    const { order, request } = await placeOrder();
    await server.advanceOrder(order, {
      status: 'rejected',
      missingMedicineIds: [order.items[0].medicineId],
    });
    expect(await getAvailableQuantity(guest, request)).toBe(0);
  });

  test('releases the packs of a submitted order on account deletion', async () => {
    const { shopper, request } = await placeOrder();
    await shopper.deleteAccount();
    expect(await getAvailableQuantity(guest, request)).toBe(5);
  });
});

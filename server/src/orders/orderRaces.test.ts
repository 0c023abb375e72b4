import { createPharmacyLock, runOverlapped } from '@medunitsa/test/support/forcedOverlap';
import { createOrderScenario } from '@medunitsa/test/support/orderFixtures';
import { setStock } from '@medunitsa/test/support/serverFixtures';
import { useOrderServer } from '@medunitsa/test/support/useOrderServer';
import { addSeconds } from 'date-fns';
import { expect, test } from 'vitest';
import { expireOrders } from './expireOrders';

const server = useOrderServer();

function runRace({ pharmacy }, operations) {
  return runOverlapped(server, createPharmacyLock(pharmacy.id), operations);
}

test('lines in opposite order, with an upload between them, do not deadlock', async () => {
  const first = await createOrderScenario(server);
  const second = await createOrderScenario(server);
  const medicines = [first.medicine, second.medicine];
  const buildStock = (quantity) =>
    medicines.map((medicine) => ({ medicine, quantity, priceRoubles: 100 }));
  const items = medicines.map(({ id }) => ({ medicineId: id, qty: 1, price: 100 }));
  await setStock(server, first.pharmacy, buildStock(5));

  const responses = await runRace(first, [
    () => first.placeOrder({ items }),
    () => setStock(server, first.pharmacy, buildStock(4)),
    () => second.placeOrder({ pharmacyId: first.pharmacy.id, items: items.toReversed() }),
  ]);
  expect(responses).toMatchObject([{ status: 200 }, undefined, { status: 200 }]);
});

test.each([
  ['cancelled', 'ready'],
  ['ready', 'cancelled'],
])('%s wins against an overlapping %s', async (winningState, losingState) => {
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeOrder();
  await scenario.setStatus(order.id, 'confirmed');
  const operations = {
    cancelled: () => scenario.cancelOrder(order.id),
    ready: () => scenario.setStatus(order.id, 'ready'),
  };

  const responses = await runRace(scenario, [operations[winningState], operations[losingState]]);
  expect(responses.map(({ status }) => status)).toEqual([200, 409]);
  expect((await scenario.getOrder(order.id)).body.status).toBe(winningState);
});

test.each([
  ['completed', 'expired', 2],
  ['expired', 'completed', 5],
])('%s wins against an overlapping %s', async (winningState, losingState, expectedOnHand) => {
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeReadyOrder({ qty: 3 });
  // Only the job's clock has passed the deadline, so each operation would succeed alone.
  const jobClock = { now: () => addSeconds(order.pickupBy, 1) };
  const operations = {
    completed: () => scenario.setStatus(order.id, 'completed'),
    expired: () => expireOrders({ db: server.db, clock: jobClock }),
  };

  await runRace(scenario, [operations[winningState], operations[losingState]]);
  const states = (await scenario.getOrder(order.id)).body.history.map(({ status }) => status);
  expect(states).toEqual(['submitted', 'confirmed', 'ready', winningState]);
  expect(await scenario.getStock()).toEqual({ onHand: expectedOnHand, held: 0 });
});

test('two overlapping expiry jobs release a hold once', async () => {
  const scenario = await createOrderScenario(server);
  await scenario.placeReadyOrder({ qty: 2 });
  await scenario.placeOrder({ qty: 3 });
  server.clock.advanceTime({ hours: 49 });
  await runRace(scenario, [() => expireOrders(server), () => expireOrders(server)]);
  expect((await scenario.getStock()).held).toBe(3);
});

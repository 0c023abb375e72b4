import { randomUUID } from 'node:crypto';
import { createPharmacyLock, runOverlapped } from '@medunitsa/test/support/forcedOverlap';
import { createOrderScenario } from '@medunitsa/test/support/orderFixtures';
import { useOrderServer } from '@medunitsa/test/support/useOrderServer';
import { expect, test } from 'vitest';
import { lockAccount } from '../accounts/accountQueries';

const server = useOrderServer();

test('returns a placed order', async () => {
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeOrder();
  expect((await scenario.settleOrder(order.id)).body).toEqual({ order });
});

test('returns null each time for an unused id', async () => {
  const scenario = await createOrderScenario(server);
  const id = randomUUID();
  await scenario.settleOrder(id);
  expect((await scenario.settleOrder(id)).body).toEqual({ order: null });
});

test('waits for a request in flight that has claimed the id', async () => {
  const scenario = await createOrderScenario(server);
  const id = randomUUID();
  const [, settlement] = await runOverlapped(server, createPharmacyLock(scenario.pharmacy.id), [
    () => scenario.placeOrder({ id }),
    () => scenario.settleOrder(id),
  ]);
  expect(settlement.body.order).toMatchObject({ id, status: 'submitted' });
});

test('voids the id against a request in flight that has not claimed it', async () => {
  const scenario = await createOrderScenario(server);
  const id = randomUUID();
  const acquireLock = (tx) => lockAccount(tx, scenario.shopper.accountId);
  const responses = await runOverlapped(server, { acquireLock }, [
    () => scenario.settleOrder(id),
    () => scenario.placeOrder({ id }),
  ]);
  expect(responses).toMatchObject([{ body: { order: null } }, { body: { code: 'order-id-void' } }]);
});

test("does not return another account's order", async () => {
  const owner = await createOrderScenario(server);
  const other = await createOrderScenario(server);
  const { body: order } = await owner.placeOrder();
  expect((await other.settleOrder(order.id)).body).toEqual({ order: null });
});

test('does not void the id for another account', async () => {
  const owner = await createOrderScenario(server);
  const other = await createOrderScenario(server);
  const id = randomUUID();
  await other.settleOrder(id);
  expect((await owner.placeOrder({ id })).status).toBe(200);
});

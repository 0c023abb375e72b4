import { ORDER_STATES } from '@medunitsa/domain/contract/orders';
import { createOrderScenario } from '@medunitsa/test/support/orderFixtures';
import { useOrderServer } from '@medunitsa/test/support/useOrderServer';
import { describe, expect, test } from 'vitest';
import { expireOrders } from './expireOrders';

const server = useOrderServer();

const PHARMACY_TRANSITIONS = {
  submitted: ['confirmed', 'rejected'],
  confirmed: ['ready'],
  ready: ['completed'],
};
const PHARMACY_TARGET_STATES = Object.values(PHARMACY_TRANSITIONS).flat();

async function runExpiryAfterDeadline() {
  server.clock.advanceTime({ hours: 49 });
  await expireOrders(server);
}

async function createOrderInState(state) {
  const scenario = await createOrderScenario(server);
  const isReadyFirst = ['ready', 'completed', 'expired'].includes(state);
  const { body } = await (isReadyFirst ? scenario.placeReadyOrder() : scenario.placeOrder());
  if (state === 'cancelled') await scenario.cancelOrder(body.id);
  if (state === 'expired') await runExpiryAfterDeadline();
  if (PHARMACY_TARGET_STATES.includes(state)) await scenario.setStatus(body.id, state);
  const getState = async () => (await scenario.getOrder(body.id)).body.status;
  expect(await getState()).toBe(state);
  return { ...scenario, orderId: body.id, getState };
}

describe.each(ORDER_STATES)('from %s', (from) => {
  test.each(ORDER_STATES)('the pharmacy requests %s', async (to) => {
    const { orderId, setStatus, getState } = await createOrderInState(from);
    const isRepeat = to === from && PHARMACY_TARGET_STATES.includes(to);
    const isAllowed = isRepeat || (PHARMACY_TRANSITIONS[from] ?? []).includes(to);
    const refusalStatus = PHARMACY_TARGET_STATES.includes(to) ? 409 : 400;

    expect((await setStatus(orderId, to)).status).toBe(isAllowed ? 200 : refusalStatus);
    expect(await getState()).toBe(isAllowed ? to : from);
  });

  test('the shopper cancels', async () => {
    const { orderId, cancelOrder, getState } = await createOrderInState(from);
    const isAllowed = ['submitted', 'confirmed', 'cancelled'].includes(from);

    expect((await cancelOrder(orderId)).status).toBe(isAllowed ? 200 : 409);
    expect(await getState()).toBe(isAllowed ? 'cancelled' : from);
  });

  test('the expiry job runs two days later', async () => {
    const { getState } = await createOrderInState(from);
    await runExpiryAfterDeadline();
    expect(await getState()).toBe(from === 'ready' ? 'expired' : from);
  });
});

test('ready with confirm stores a history row for each transition', async () => {
  const { orderId, getOrder } = await createOrderInState('ready');
  const states = (await getOrder(orderId)).body.history.map(({ status }) => status);
  expect(states).toEqual(['submitted', 'confirmed', 'ready']);
});

test('a rejection carries its reason and missing lines to the shopper', async () => {
  const { orderId, medicine, setStatus, getOrder } = await createOrderInState('submitted');
  await setStatus(orderId, 'rejected', { reason: 'Брак', missingMedicineIds: [medicine.id] });
  expect((await getOrder(orderId)).body).toMatchObject({
    rejectionReason: 'Брак',
    items: [{ isMissing: true }],
  });
});

test.each([
  ['read by another account', (other, orderId) => other.getOrder(orderId)],
  ['cancelled by another account', (other, orderId) => other.cancelOrder(orderId)],
  ['confirmed by another pharmacy', (other, orderId) => other.setStatus(orderId, 'confirmed')],
])('an order %s is a 404', async (_description, sendRequest) => {
  const { orderId } = await createOrderInState('submitted');
  expect((await sendRequest(await createOrderScenario(server), orderId)).status).toBe(404);
});

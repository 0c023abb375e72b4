import { createOrderScenario } from '@medunitsa/test/support/orderFixtures';
import { useOrderServer } from '@medunitsa/test/support/useOrderServer';
import { afterEach, expect, test, vi } from 'vitest';

const server = useOrderServer();
afterEach(() => vi.restoreAllMocks());

function getSmsTexts({ shopper }) {
  return server.smsSender.messages
    .filter(({ phone }) => phone === shopper.phone)
    .map(({ text }) => text);
}

test("ready sends the number and the city-local deadline to the account's phone", async () => {
  server.clock.setTime(new Date('2027-09-20T07:30:00Z'));
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeReadyOrder({ customerPhone: '+73832000000' });
  expect(getSmsTexts(scenario)).toEqual([
    `Медуница: заказ ${order.number} готов к выдаче. Бронь до 22 сентября, 14:30`,
  ]);
});

test('rejected sends neither the reason nor the medicine', async () => {
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeOrder();
  await scenario.setStatus(order.id, 'rejected', { reason: 'Нет инсулина' });
  expect(getSmsTexts(scenario)).toEqual([
    `Медуница: заказ ${order.number} отклонён. Подробности в приложении`,
  ]);
});

test('other transitions and a repeated ready send nothing', async () => {
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeOrder();
  for (const status of ['confirmed', 'ready', 'ready', 'completed']) {
    await scenario.setStatus(order.id, status);
  }
  expect(getSmsTexts(scenario)).toHaveLength(1);
});

test('a gateway that never answers does not delay the reply', async () => {
  vi.spyOn(server.smsSender, 'sendSms').mockReturnValue(new Promise(() => undefined));
  const scenario = await createOrderScenario(server);
  expect((await scenario.placeReadyOrder()).body.status).toBe('ready');
});

test('a gateway failure does not undo the transition', async () => {
  vi.spyOn(server.smsSender, 'sendSms').mockRejectedValue(new Error('Gateway failure'));
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeReadyOrder();
  expect((await scenario.getOrder(order.id)).body.status).toBe('ready');
});

test('a gateway failure is logged without the phone', async () => {
  const { placeReadyOrder, shopper } = await createOrderScenario(server);
  vi.spyOn(server.smsSender, 'sendSms').mockRejectedValue(new Error(shopper.phone));
  server.logLines.length = 0;
  await placeReadyOrder();
  expect(server.logLines.join()).toContain('Order SMS was not sent');
  expect(server.logLines.join()).not.toContain(shopper.phone);
});

import { issuePharmacyKey, revokePharmacyKeys } from '@medunitsa/server/pharmacies/pharmacyKeys';
import { createOrderScenario } from '../support/orderFixtures';
import { expectAccessiblePage } from './support/accessibility';
import { getCounterCard, signInToCounter } from './support/counterPage';
import { expect, test } from './support/fixtures';

async function openCounterWithOrder(page, server, fields = {}) {
  const scenario = await createOrderScenario(server);
  const { body: order } = await scenario.placeOrder(fields);
  await signInToCounter(page, scenario.pharmacy.key);
  return { ...scenario, order, card: getCounterCard(page, order.number) };
}

test('a new order appears with a count in the title and a sound', async ({ page, server }) => {
  const { pharmacy, placeOrder } = await createOrderScenario(server);
  await signInToCounter(page, pharmacy.key);
  await page.getByText(/^Медуница$/).click();
  await page.evaluate(() => {
    const startOscillator = OscillatorNode.prototype.start;
    OscillatorNode.prototype.start = function (startTime) {
      document.body.dataset.hasPlayedSound = 'true';
      startOscillator.call(this, startTime);
    };
  });

  const { body: order } = await placeOrder();
  await expect(getCounterCard(page, order.number)).toBeVisible();
  await expect(page).toHaveTitle(/^\(1\)/);
  await expect(page.locator('body')).toHaveAttribute('data-has-played-sound');
});

test('a new order is marked ready and handed over', async ({ page, server }) => {
  const { card } = await openCounterWithOrder(page, server);
  await card.getByRole('button', { name: 'Готов к выдаче' }).click();
  await card.getByRole('button', { name: 'Выдать' }).click();
  await expect(card).toContainText('Получен');
});

test('a double click does not confirm the next order', async ({ page, server }) => {
  const { card, placeOrder, getOrder } = await openCounterWithOrder(page, server);
  const { body: nextOrder } = await placeOrder();
  await page.reload();
  const button = card.getByRole('button', { name: 'Подтвердить' });
  await button.scrollIntoViewIfNeeded();
  const { x, y } = await button.boundingBox();
  // With timers paused, the second click follows the first at once however slow the machine is.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.mouse.click(x + 20, y + 20);
  await expect(card).toHaveAttribute('data-status', 'confirmed');
  await page.mouse.click(x + 20, y + 20);
  await expect(page.locator('[aria-busy]')).toHaveCount(0);
  expect((await getOrder(nextOrder.id)).body.status).toBe('submitted');
});

test('a half-typed rejection survives a refresh', async ({ page, server }) => {
  const { card, order, placeOrder, uploadQuantity, getOrder } = await openCounterWithOrder(
    page,
    server,
  );
  await card.getByText('Отклонить…').click();
  await card.getByRole('checkbox').check();
  await card.getByLabel('Причина').fill('Упаковка');

  await placeOrder();
  await uploadQuantity(1);
  await expect(card).toContainText('Проверьте остаток');
  await page.keyboard.type(' повреждена');
  await card.getByRole('button', { name: 'Отклонить заказ' }).click();

  await expect(card).toHaveAttribute('data-status', 'rejected');
  expect((await getOrder(order.id)).body).toMatchObject({
    rejectionReason: 'Упаковка повреждена',
    items: [{ isMissing: true }],
  });
});

test('a rejection that lost to a cancellation says so', async ({ page, server }) => {
  const { card, order, cancelOrder } = await openCounterWithOrder(page, server);
  await card.getByText('Отклонить…').click();
  await card.getByRole('checkbox').check();
  await cancelOrder(order.id);
  await card.getByRole('button', { name: 'Отклонить заказ' }).click();
  await expect(page.getByRole('status')).toHaveText('Заказ уже отменён покупателем');
});

test('markup in a comment shows as text', async ({ page, server }) => {
  const { placeOrder } = await openCounterWithOrder(page, server);
  const comment = '<b>Срочно</b> <img src=x> &amp;';
  const { body: order } = await placeOrder({ comment });
  await expect(getCounterCard(page, order.number)).toContainText(comment);
});

test('an order is found by its number', async ({ page, server }) => {
  const { order, placeOrder } = await openCounterWithOrder(page, server);
  await placeOrder();
  await page.getByLabel('Номер заказа').fill(order.number);
  await page.getByRole('button', { name: 'Найти' }).click();
  const matches = page.getByRole('region', { name: 'Поиск по номеру' });
  await expect(matches.getByRole('heading', { level: 3 })).toHaveText([`№ ${order.number}`]);
});

test('pausing refuses new orders', async ({ page, server }) => {
  const { placeOrder } = await openCounterWithOrder(page, server);
  await page.getByRole('button', { name: 'Приостановить заказы' }).click();
  await expect(page.getByText('Заказы приостановлены')).toBeVisible();
  expect((await placeOrder()).body.code).toBe('orders-not-accepted');
});

test("a chain's key narrows the page to one pharmacy", async ({ page, server }) => {
  const first = await createOrderScenario(server);
  const second = await createOrderScenario(server, {
    pharmacyFields: { address: 'Берёзовая улица, 7' },
  });
  await first.placeOrder();
  const { body: order } = await second.placeOrder();
  const key = await issuePharmacyKey(server.db, [first.pharmacy.id, second.pharmacy.id]);
  await signInToCounter(page, key);

  await page.goto('/counter/pharmacies?q=березовая 7');
  await page.getByRole('listitem').click();
  await expect(page.getByRole('heading', { level: 3 })).toHaveText([`№ ${order.number}`]);
});

test('a lost connection is shown until it returns', async ({ page, server }) => {
  await openCounterWithOrder(page, server);
  await page.route('**/counter/**', (route) => route.abort());
  await expect(page.getByText('Нет связи с сервером')).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByText('Нет связи с сервером')).toBeHidden();
});

test('revoking the key signs an open page out', async ({ page, server }) => {
  const { pharmacy } = await openCounterWithOrder(page, server);
  await revokePharmacyKeys(server.db, pharmacy.id);
  await expect(page.getByRole('alert')).toContainText('ключ отозван');
});

test('the board has no serious accessibility findings', async ({ page, server }) => {
  const { card, placeReadyOrder } = await openCounterWithOrder(page, server, {
    comment: 'Вечером',
  });
  await placeReadyOrder();
  await page.reload();
  await card.getByText('Отклонить…').click();
  await expectAccessiblePage(page);
});

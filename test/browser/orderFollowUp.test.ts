import { expectAccessiblePage } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  addToCart,
  createStockedCity,
  listCounterOrders,
  openCart,
  setOrderStatus,
  submitCart,
} from './support/orderSteps';
import { launchInCity, signInThroughApp } from './support/shopperSteps';

let pharmacy, order;

test.beforeEach(async ({ page, server }) => {
  const { ibuprofen, pharmacies } = await createStockedCity(server);
  [pharmacy] = pharmacies;
  await page.clock.install();
  await launchInCity(page);
  await signInThroughApp(page, server);
  await addToCart(page, ibuprofen, pharmacy);
  await openCart(page);
  await submitCart(page);
  await expect(page.getByTestId('pickup-order')).toBeVisible();
  [order] = await listCounterOrders(server, [pharmacy]);
});

test('acceptance check 11: a confirmed order can be cancelled', async ({ page, server }) => {
  await setOrderStatus(server, pharmacy, order.id, { status: 'confirmed' });
  await page.goto('/orders');
  await expect(page.getByTestId('order-row')).toContainText('Подтверждён');
  await expectAccessiblePage(page);
  await page.getByTestId('order-row').click();

  await page.getByRole('button', { name: 'Отменить заказ' }).click();
  await page.getByRole('button', { name: 'Да, отменить' }).click();

  await expect(page.getByTestId('order-number')).toContainText('Отменён');
  expect(await listCounterOrders(server, [pharmacy])).toMatchObject([{ status: 'cancelled' }]);
});

test('acceptance check 11: a ready order has no cancel button', async ({ page, server }) => {
  await setOrderStatus(server, pharmacy, order.id, { status: 'ready', confirm: true });

  await page.goto(`/orders/${order.id}`);

  await expect(page.getByTestId('order-number')).toContainText('Готов к выдаче');
  await expect(page.getByRole('button', { name: 'Отменить' })).toHaveCount(0);
  await expectAccessiblePage(page);
});

test('the live order on Search follows the pharmacy without a reload', async ({ page, server }) => {
  await page.getByRole('button', { name: 'К поиску' }).click();
  await expect(page.getByTestId('live-order')).toContainText('Ждёт подтверждения');

  await setOrderStatus(server, pharmacy, order.id, { status: 'ready', confirm: true });
  await page.clock.fastForward('00:15');

  await expect(page.getByTestId('live-order')).toContainText('Готов к выдаче');
});

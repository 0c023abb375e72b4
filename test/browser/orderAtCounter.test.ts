import { issuePharmacyKey } from '@medunitsa/server/pharmacies/pharmacyKeys';
import { getCounterCard, signInToCounter } from './support/counterPage';
import { expect, test } from './support/fixtures';
import {
  addToCart,
  createStockedCity,
  listCounterOrders,
  openCart,
  submitCart,
} from './support/orderSteps';
import { launchInCity, signInThroughApp } from './support/shopperSteps';

const MARKUP = '<img src=x onerror="console.error(1)"><b>жирный</b>';

test('the app follows the counter taking one order to completed and another to rejected', async ({
  page,
  context,
  server,
}) => {
  test.slow();
  const { ibuprofen, amoxicillin, pharmacies } = await createStockedCity(server);
  await context.clock.install();
  const counterPage = await context.newPage();
  await signInToCounter(
    counterPage,
    await issuePharmacyKey(
      server.db,
      pharmacies.map(({ id }) => id),
    ),
  );
  await launchInCity(page);
  await signInThroughApp(page, server);
  await addToCart(page, ibuprofen, pharmacies[0]);
  await addToCart(page, amoxicillin, pharmacies[1]);
  await openCart(page);
  await page.getByRole('textbox', { name: 'Комментарий' }).fill(MARKUP);
  await submitCart(page);
  await expect(page.getByTestId('pickup-order')).toHaveCount(2);
  const [completedOrder, rejectedOrder] = await listCounterOrders(server, pharmacies);

  /** Skips to the app's next poll and checks the order's card in the pickup view. */
  async function expectPickupText(order, expectedText) {
    await context.clock.fastForward('00:10');
    await expect(page.getByTestId('pickup-order').filter({ hasText: order.number })).toContainText(
      expectedText,
    );
  }

  const completedCard = getCounterCard(counterPage, completedOrder.number);
  await expect(completedCard).toContainText(MARKUP);
  for (const [buttonName, status, stateName] of [
    ['Подтвердить', 'confirmed', 'Подтверждён'],
    ['Готов к выдаче', 'ready', 'Готов к выдаче'],
    ['Выдать', 'completed', 'Получен'],
  ]) {
    await completedCard.getByRole('button', { name: buttonName }).click();
    await expect(completedCard).toHaveAttribute('data-status', status);
    await expectPickupText(completedOrder, stateName);
  }

  const rejectedCard = getCounterCard(counterPage, rejectedOrder.number);
  await rejectedCard.getByText('Отклонить…').click();
  await rejectedCard.getByRole('checkbox').check();
  await rejectedCard.getByLabel('Причина').fill('Упаковка повреждена');
  await rejectedCard.getByRole('button', { name: 'Отклонить заказ' }).click();
  await expect(rejectedCard).toHaveAttribute('data-status', 'rejected');
  await expectPickupText(rejectedOrder, 'Упаковка повреждена Нет в наличии: Амоксициллин');

  await page.getByRole('button', { name: `Подробнее: ${rejectedOrder.number}` }).click();
  await expect(page.getByText(MARKUP)).toBeVisible();
});

import { findHeldMismatches } from '../support/orderFixtures';
import { expectAccessiblePage } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  addToCart,
  createStockedCity,
  listCounterOrders,
  openCart,
  submitCart,
} from './support/orderSteps';
import { launchInCity, signInThroughApp } from './support/shopperSteps';

test.beforeEach(async ({ page, server }) => {
  await launchInCity(page);
  await signInThroughApp(page, server);
});

test('acceptance check 10: a cart of two pharmacies makes two submitted orders', async ({
  page,
  server,
}) => {
  const { ibuprofen, amoxicillin, pharmacies } = await createStockedCity(server);
  await addToCart(page, ibuprofen, pharmacies[0], 3);
  await addToCart(page, amoxicillin, pharmacies[1]);
  await openCart(page);
  await expect(page.getByTestId('cart-group').first()).toContainText('59,97 ₽');
  await expectAccessiblePage(page);

  await submitCart(page);

  await expect(page.getByRole('heading', { name: 'Заказы оформлены' })).toBeVisible();
  const orderCards = page.getByTestId('pickup-order');
  await expect(orderCards).toHaveText([/Ждёт подтверждения/, /Ждёт подтверждения/]);
  await expect(orderCards.filter({ hasText: 'Ибупрофен' })).toContainText('59,97 ₽');
  expect(await listCounterOrders(server, pharmacies)).toMatchObject([
    { status: 'submitted', total: 59.97 },
    { status: 'submitted', total: 150 },
  ]);
  await expectAccessiblePage(page);
});

test('a success, a 409 and a dropped reply end in exactly three orders', async ({
  page,
  server,
}) => {
  const { ibuprofen, pharmacies, uploadStock } = await createStockedCity(server);
  const [, refusingPharmacy, droppedPharmacy] = pharmacies;
  for (const pharmacy of pharmacies) await addToCart(page, ibuprofen, pharmacy, 2);
  await openCart(page);
  await uploadStock(refusingPharmacy, { quantity: 1, priceRoubles: 25 });
  await page.route(/\/v1\/orders/, async (route) => {
    const orderRequest = route.request().postDataJSON();
    // Listing or settling would reveal the outcome before the reload.
    if (orderRequest === null) return route.abort();
    if (orderRequest.pharmacyId !== droppedPharmacy.id) return route.fallback();
    await route.fetch();
    await route.abort('connectionreset');
  });

  await submitCart(page);
  await expect(page.getByText('Уже оформлено')).toBeVisible();
  await expect(page.getByTestId('cart-group')).toHaveText([
    /Осталась только 1 упаковка.*было 19,99\s₽, стало 25\s₽/,
    /Пока неизвестно, оформлен ли заказ/,
  ]);
  await expectAccessiblePage(page);

  // The app is closed before settling is unblocked, so only the next launch can settle.
  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/cart');
  await expect(page.getByTestId('cart-group')).toHaveCount(1);
  await page.getByRole('button', { name: 'Взять 1' }).click();
  await page.getByRole('button', { name: 'Принять цену' }).click();
  await page.getByRole('button', { name: 'Забронировать' }).click();

  await expect(page.getByTestId('pickup-order')).toHaveCount(3);
  expect(await listCounterOrders(server, pharmacies)).toMatchObject([
    { total: 39.98 },
    { total: 25 },
    { total: 39.98 },
  ]);
  expect(await findHeldMismatches(server)).toEqual([]);
});

test('reserving without a name brings its field into view', async ({ page, server }) => {
  const { ibuprofen, pharmacies } = await createStockedCity(server);
  for (const pharmacy of pharmacies) await addToCart(page, ibuprofen, pharmacy);
  await openCart(page);
  const nameField = page.getByRole('textbox', { name: 'Имя' });
  await expect(nameField).not.toBeInViewport();

  await page.getByRole('button', { name: 'Забронировать' }).click();

  await expect(nameField).toBeInViewport({ ratio: 1 });
  await expect(nameField).toBeFocused();
});

test('a swipe removes a cart line', async ({ page, server }) => {
  const { ibuprofen, pharmacies } = await createStockedCity(server);
  await addToCart(page, ibuprofen, pharmacies[0]);
  await openCart(page);
  const { x, y } = await page.getByTestId('cart-line').boundingBox();

  await page.mouse.move(x + 250, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 50, y + 10, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('В корзине пусто')).toBeVisible();
});

import { createMedicine, createPharmacy, setStock } from '../support/serverFixtures';
import { expectAccessiblePage } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { addListMedicines, createListThroughApp, swipeLeft } from './support/listSteps';
import { launchInCity } from './support/shopperSteps';

const PRICES_IN_ROUBLES = { Нурофен: 189.5, Лозартан: 120, Омепразол: 45.99 };
let stock;

test.beforeEach(async ({ page, server }) => {
  stock = [];
  for (const [tradeName, priceRoubles] of Object.entries(PRICES_IN_ROUBLES))
    stock.push({
      medicine: await createMedicine(server, { tradeName }),
      quantity: 5,
      priceRoubles,
    });
  await setStock(server, await createPharmacy(server, { name: 'Ближняя' }), stock.slice(1));
  await setStock(server, await createPharmacy(server, { name: 'Полная', lat: 55.1 }), stock);
  await launchInCity(page);
  await createListThroughApp(page, 'Маме');
});

test('acceptance check 9: the pharmacy with all 3 items ranks first with its subtotal', async ({
  page,
}) => {
  await addListMedicines(page, Object.keys(PRICES_IN_ROUBLES));
  await page.getByRole('button', { name: 'Больше: Нурофен' }).click();

  await page.getByRole('button', { name: 'Найти список' }).click();

  const results = page.getByTestId('list-result');
  await expect(results).toHaveText([/Полная.*3\/3.*544,99\s₽/, /Ближняя.*2\/3.*165,99\s₽/]);
  const [firstBox, secondBox] = [
    await results.first().boundingBox(),
    await results.last().boundingBox(),
  ];
  expect(firstBox.y).toBeLessThan(secondBox.y);
});

test('a pack is added from Offers to an existing list and to a new one', async ({ page }) => {
  await page.goto(`/medicines/${stock[0].medicine.id}/offers`);
  await page.getByRole('button', { name: 'Добавить в список: Нурофен' }).click();
  await page.getByRole('checkbox', { name: 'Маме' }).click();
  await page.getByRole('button', { name: 'Новый список' }).click();
  await page.getByRole('textbox', { name: 'Название списка' }).fill('В дорогу');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Готово' }).click();

  await page.goto('/lists');

  await expect(page.getByTestId('list-card')).toHaveText([/В дорогу.*Нурофен/, /Маме.*Нурофен/]);
});

test('a list is deleted with its button', async ({ page }) => {
  await page.getByRole('button', { name: 'Назад' }).click();
  await page.getByRole('button', { name: 'Удалить список: Маме' }).click();
  await page.getByRole('button', { name: 'Удалить', exact: true }).click();
  await expect(page.getByText('Списков пока нет')).toBeVisible();
});

test('a list is deleted with a swipe', async ({ page }) => {
  await page.getByRole('button', { name: 'Назад' }).click();
  await swipeLeft(page.getByTestId('list-card'));
  await page.getByRole('button', { name: 'Удалить', exact: true }).click();
  await expect(page.getByText('Списков пока нет')).toBeVisible();
});

test('a swipe with a mouse does not open the list', async ({ page }) => {
  await page.getByRole('button', { name: 'Назад' }).click();
  const { x, y } = await page.getByTestId('list-card').boundingBox();

  await page.mouse.move(x + 250, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 50, y + 20, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Удалить список?' })).toBeVisible();
  await expect(page).toHaveURL('/lists');
});

test('the list screens have no serious accessibility findings', async ({ page }) => {
  await addListMedicines(page, ['Нурофен', 'Лозартан']);
  await expect(page.getByRole('button', { name: 'Найти список' })).toBeVisible();
  const listPath = page.url().match(/\/lists\/[^/]+/)[0];
  const screens = [
    ['/lists', 'list-card'],
    [listPath, 'list-line'],
    [`${listPath}/add`, 'list-line'],
    [`${listPath}/results`, 'list-result'],
  ];
  for (const [path, testId] of screens) {
    await page.goto(path);
    await expect(page.getByTestId(testId).first()).toBeVisible();
    await expectAccessiblePage(page);
  }
});

import { expectAccessiblePage } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { starMedicine } from './support/listSteps';
import { blockApi, unblockApi } from './support/network';
import { createStockedCity } from './support/orderSteps';
import { launchInCity } from './support/shopperSteps';

const BANNER_PATTERN = /^Сохранённые данные от \d+\s\S+, \d\d:\d\d$/;
let city;

test.beforeEach(async ({ page, server }) => {
  city = await createStockedCity(server);
  await launchInCity(page);
  await starMedicine(page, city.ibuprofen);
});

async function restartOffline(page) {
  await page.goto('/favourites');
  await expect(page.getByTestId('pack-card')).toBeVisible();
  await blockApi(page);
  await page.reload();
}

test('acceptance check 8: a starred medicine is in Favourites after a restart', async ({
  page,
  context,
}) => {
  await page.close();

  const restartedPage = await context.newPage();
  await restartedPage.goto('/');
  await restartedPage.getByRole('tab', { name: 'Избранное' }).click();

  await expect(
    restartedPage.getByRole('button', { name: /Ибупрофен.*от\s19,99\s₽/ }),
  ).toBeVisible();
  await expect(
    restartedPage.getByRole('button', { name: 'Убрать из избранного: Ибупрофен' }),
  ).toBeVisible();
  await expectAccessiblePage(restartedPage);
});

test('acceptance check 12: offline, Favourites shows saved data and Search a message', async ({
  page,
}) => {
  await restartOffline(page);

  await expect(page.getByText(BANNER_PATTERN)).toBeVisible();
  await expect(page.getByTestId('pack-card')).toContainText(/Ибупрофен.*от\s19,99\s₽/);
  await page.getByRole('tab', { name: 'Поиск' }).click();
  await expect(page.getByText('Нет связи — поиск недоступен')).toBeVisible();
});

test('Favourites refreshes by itself when the server is reachable again', async ({ page }) => {
  await restartOffline(page);
  await expect(page.getByText(BANNER_PATTERN)).toBeVisible();
  await city.uploadStock(city.pharmacies[0], { priceRoubles: 15 });

  await unblockApi(page);

  await expect(page.getByTestId('pack-card')).toContainText(/от\s15\s₽/);
  await expect(page.getByText(BANNER_PATTERN)).toBeHidden();
});

import { createMedicine, createPharmacy, setStock } from '../support/serverFixtures';
import { expectAccessiblePage } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { blockApi, unblockApi } from './support/network';
import { expectOfferRows, openOffersThroughSearch } from './support/offerSteps';
import { launchInCity } from './support/shopperSteps';

const OFFLINE_MESSAGE = 'Нет связи — поиск недоступен';

const MEDICINES = [
  { tradeName: 'Нурофен', activeIngredients: 'Ибупрофен', priceRoubles: 180 },
  { tradeName: 'Ибупрофен', activeIngredients: 'Ибупрофен', priceRoubles: 40 },
  { tradeName: 'Фаспик', activeIngredients: 'ибупрофен', priceRoubles: 120 },
  { tradeName: 'Парацетамол', activeIngredients: 'Парацетамол', priceRoubles: 20 },
];

test.beforeEach(async ({ page, server }) => {
  const stock = [];
  for (const { priceRoubles, ...fields } of MEDICINES)
    stock.push({ medicine: await createMedicine(server, fields), quantity: 5, priceRoubles });
  await setStock(server, await createPharmacy(server, { name: 'Кедр' }), stock);
  await launchInCity(page);
});

test('acceptance check 2: "ib" gives suggestions and one letter gives none', async ({ page }) => {
  await page.getByRole('searchbox').fill('ib');
  await expect(page.getByTestId('suggestion').first()).toContainText('Ибупрофен');

  await page.getByRole('searchbox').fill('i');

  await expect(page.getByText('Как это работает')).toBeVisible();
  await expect(page.getByTestId('suggestion')).toHaveCount(0);
});

test('acceptance check 7: Analogues lists the other medicines of the ingredient', async ({
  page,
}) => {
  await openOffersThroughSearch(page, 'нурофен');

  await page.getByRole('button', { name: 'Аналоги' }).click();

  await expect(page.getByText('Замену согласуйте с врачом')).toBeVisible();
  await expect(page.getByTestId('pack-card').filter({ visible: true })).toHaveText([
    /Ибупрофен.*от\s40\s₽/,
    /Фаспик.*от\s120\s₽/,
  ]);
});

test('reaches saved offers from a recent query after an offline reload', async ({ page }) => {
  await openOffersThroughSearch(page, 'нурофен');
  await blockApi(page);
  await page.goto('/');
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();

  await page.getByTestId('recent-query').click();
  await page.getByRole('button', { name: /^200 мг/ }).click();

  await expectOfferRows(page, [/Кедр.*180 ₽/]);
  await expect(page.getByRole('alert')).toHaveText(/^Сохранённые данные от \d+ \S+, \d\d:\d\d$/);
});

test('enables search by itself when the server is reachable again', async ({ page }) => {
  await blockApi(page);
  await page.reload();
  await expect(page.getByRole('searchbox')).not.toBeEditable();

  await unblockApi(page);

  await expect(page.getByRole('searchbox')).toBeEditable();
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeHidden();
});

test('Search, Medicine results and Analogues have no serious accessibility findings', async ({
  page,
}) => {
  await expectAccessiblePage(page);

  await page.getByRole('searchbox').fill('нурафен');
  await page.getByTestId('suggestion').waitFor();
  await expectAccessiblePage(page);

  await page.getByTestId('suggestion').click();
  await page.getByTestId('pack-card').waitFor();
  await expectAccessiblePage(page);

  await page.getByRole('button', { name: 'Аналоги' }).click();
  await page.getByText('Фаспик').waitFor();
  await expectAccessiblePage(page);
});

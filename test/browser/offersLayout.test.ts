import { createMedicine, createPharmacy, setStock } from '../support/serverFixtures';
import { expectAccessiblePage } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { emulateSafeAreas } from './support/layout';
import { openOffersThroughSearch, readOfferRows } from './support/offerSteps';
import { grantLocation, launchInCity } from './support/shopperSteps';

const PHARMACY_COUNT = 20;
const PACK_FIELDS = {
  tradeName: 'Аторвастатин',
  activeIngredients: 'Аторвастатин',
  form: 'таблетки, покрытые пленочной оболочкой',
  dosage: '20 мг',
  prescriptionRequired: true,
};

// The tallest header: two makers, a prescription, a position and a cheaper equivalent.
test.beforeEach(async ({ page, server }) => {
  const firstMaker = await createMedicine(server, { ...PACK_FIELDS, manufacturer: 'Вертекс' });
  const secondMaker = await createMedicine(server, { ...PACK_FIELDS, manufacturer: 'Озон' });
  const largePack = await createMedicine(server, { ...PACK_FIELDS, packSize: 90 });
  for (let index = 0; index < PHARMACY_COUNT; index += 1) {
    // One pharmacy is always open, so the summary has its second line at any time of day.
    const hours = index === 1 ? '24/7' : '08:00-21:00';
    const pharmacy = await createPharmacy(server, { lat: 55 + index / 100, hours });
    await setStock(server, pharmacy, [
      { medicine: firstMaker, quantity: 12, priceRoubles: 200.5 + index },
      { medicine: secondMaker, quantity: 3, priceRoubles: 260 },
      { medicine: largePack, quantity: 3, priceRoubles: 500 },
    ]);
  }
  await emulateSafeAreas(page);
  await grantLocation(page, { lat: 55.021, lon: 82.92 });
  await launchInCity(page);
  await openOffersThroughSearch(page, 'аторвастатин');
  await page.getByRole('button', { name: /^Дешевле:/ }).waitFor();
});

test('four whole rows fit above the cart at 390×844 with safe areas', async ({ page }) => {
  await page
    .getByRole('button', { name: /^В корзину/ })
    .first()
    .click();

  const cartBox = await page.getByRole('button', { name: /^Корзина:/ }).boundingBox();
  const rows = await readOfferRows(page);

  expect(rows[3].bottom).toBeLessThanOrEqual(cartBox.y);
});

test('a change of sort returns the list to the top', async ({ page }) => {
  const list = page.getByTestId('offer-list');
  await list.evaluate((element) => (element.scrollTop = 1000));
  await expect(list).toHaveJSProperty('scrollTop', 1000);

  await page.getByRole('radio', { name: 'По расстоянию' }).click();

  await expect(list).toHaveJSProperty('scrollTop', 0);
});

test('the list keeps its layout while another screen covers it', async ({ page }) => {
  await page.getByRole('button', { name: 'Аналоги' }).click();

  await expect(page.getByTestId('offer-list')).toBeHidden();
  await expect(page.getByTestId('offer-row').first()).not.toHaveJSProperty('offsetHeight', 0);
});

test('Offers and its maker sheet have no serious accessibility findings', async ({ page }) => {
  await page
    .getByRole('button', { name: /Ещё 1 вариант/ })
    .first()
    .click();
  await expectAccessiblePage(page);

  await page.getByRole('button', { name: 'Производитель' }).click();
  await page.getByRole('dialog').waitFor();
  await expectAccessiblePage(page);
});

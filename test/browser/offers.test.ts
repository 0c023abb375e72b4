import { createMedicine, createPharmacy, setStock } from '../support/serverFixtures';
import { expect, test } from './support/fixtures';
import { blockApi } from './support/network';
import { expectOfferRows, openOffersThroughSearch } from './support/offerSteps';
import { grantLocation, launchInCity } from './support/shopperSteps';

// On one meridian, where 0.01° is 1.1 km.
const PHARMACIES = [
  { name: 'Центральная', lat: 55.04, hours: '24/7', priceRoubles: 150 },
  { name: 'Дневная', lat: 55.07, hours: '08:00-21:00', priceRoubles: 90 },
  { name: 'Северная', lat: 55.1, hours: '24/7', priceRoubles: 120 },
];
const SHOPPER_POSITION = { lat: 55.11, lon: 82.9211 };

test.beforeEach(async ({ server }) => {
  const medicine = await createMedicine(server, { tradeName: 'Нурофен' });
  for (const { priceRoubles, ...fields } of PHARMACIES) {
    const pharmacy = await createPharmacy(server, fields);
    await setStock(server, pharmacy, [{ medicine, quantity: 5, priceRoubles }]);
  }
});

async function openOffers(page) {
  await launchInCity(page);
  await openOffersThroughSearch(page, 'нурофен');
}

test('acceptance check 3: the price sort orders offers 90, 120, 150', async ({ page }) => {
  await openOffers(page);
  await page.getByRole('radio', { name: 'По расстоянию' }).click();
  await expectOfferRows(page, [/ 150 ₽/, / 90 ₽/, / 120 ₽/]);

  await page.getByRole('radio', { name: 'По цене' }).click();

  await expectOfferRows(page, [/ 90 ₽/, / 120 ₽/, / 150 ₽/]);
});

test('acceptance check 4: with location, rows ascend by distance and show it', async ({ page }) => {
  await grantLocation(page, SHOPPER_POSITION);
  await openOffers(page);

  await page.getByRole('radio', { name: 'По расстоянию' }).click();

  await expectOfferRows(page, [/Северная.*1,1 км/, /Дневная.*4,4 км/, /Центральная.*7,8 км/]);
  await expect(page.getByText('от центра города')).toHaveCount(0);
});

test('acceptance check 5: without location, rows ascend from the city centre', async ({ page }) => {
  // An empty grant denies every permission.
  await page.context().grantPermissions([]);
  await openOffers(page);

  await page.getByRole('radio', { name: 'По расстоянию' }).click();

  await expectOfferRows(page, [
    /Центральная.*км от центра города/,
    /Дневная.*км от центра города/,
    /Северная.*км от центра города/,
  ]);
});

test('acceptance check 6: the 24-hour filter keeps only 24-hour pharmacies', async ({ page }) => {
  await openOffers(page);

  await page.getByRole('checkbox', { name: '24 часа' }).click();

  await expectOfferRows(page, [/Северная/, /Центральная/]);
});

test('sorts and filters without a request', async ({ page }) => {
  await openOffers(page);
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await page.getByRole('radio', { name: 'По расстоянию' }).click();
  await page.getByRole('checkbox', { name: '24 часа' }).click();

  await expectOfferRows(page, [/Центральная/, /Северная/]);
  expect(requestUrls.filter((url) => url.includes('/v1/'))).toEqual([]);
});

test('sorts and filters saved offers after an offline reload', async ({ page }) => {
  await openOffers(page);
  await blockApi(page);
  await page.reload();

  await page.getByRole('radio', { name: 'По расстоянию' }).click();
  await page.getByRole('checkbox', { name: '24 часа' }).click();

  await expectOfferRows(page, [/Центральная/, /Северная/]);
});

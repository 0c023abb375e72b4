import { createMedicine, createPharmacy, setStock } from '../support/serverFixtures';
import { expectAccessiblePage } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { grantLocation, launchInCity } from './support/shopperSteps';

const MARKUP_NAME = '<img src=x> "Аптека" & <b>Ко</b>';

/** The pharmacies have one pack at 100, 110, 120... roubles. */
async function openOffersMap(page, server, pharmacyFields) {
  const medicine = await createMedicine(server);
  for (const [index, fields] of pharmacyFields.entries()) {
    const pharmacy = await createPharmacy(server, fields);
    await setStock(server, pharmacy, [{ medicine, quantity: 5, priceRoubles: 100 + 10 * index }]);
  }
  await launchInCity(page);
  await page.goto(`/medicines/${medicine.id}/offers`);
  await page.getByRole('button', { name: 'Карта' }).click();
}

async function openPharmacy(page, server, fields = {}) {
  const pharmacy = await createPharmacy(server, fields);
  await launchInCity(page);
  await page.goto(`/pharmacies/${pharmacy.id}`);
  await page.getByTestId('map-marker').waitFor();
}

async function getVerticalGap(upperLocator, lowerLocator) {
  const upperBox = await upperLocator.boundingBox();
  return (await lowerLocator.boundingBox()).y - upperBox.y - upperBox.height;
}

test('nearby pins form a cluster that splits when tapped', async ({ page, server }) => {
  await openOffersMap(page, server, [{ lat: 55.03 }, { lat: 55.033 }, { lat: 54.84 }]);

  await page.getByRole('button', { name: /^2 аптеки, от 100/ }).tap();

  await expect(page.getByRole('button', { name: /^100\s₽/ })).toBeInViewport();
  await expect(page.getByRole('button', { name: /^110\s₽/ })).toBeInViewport();
});

test('the card of a tapped pin covers neither the pin nor the cart', async ({ page, server }) => {
  await openOffersMap(page, server, [{ lat: 55.03 }, { lat: 54.84 }]);
  const pin = page.getByRole('button', { name: /^110\s₽/ });
  const card = page.getByTestId('pin-card');

  await pin.tap();
  await card.getByRole('button', { name: /^В корзину:/ }).tap();

  await expect.poll(() => getVerticalGap(pin, card)).toBeGreaterThan(0);
  await expect
    .poll(() => getVerticalGap(card, page.getByRole('button', { name: /^Корзина:/ })))
    .toBeGreaterThan(0);
  await expectAccessiblePage(page);
});

test('the map keeps its view on returning from the Pharmacy screen', async ({ page, server }) => {
  await openOffersMap(page, server, [{ name: 'Первая', lat: 55.03 }, { lat: 54.84 }]);
  const pin = page.getByRole('button', { name: /^100\s₽/ });
  await pin.tap();
  const expectedBox = await pin.boundingBox();

  await page.getByTestId('pin-card').getByText('Первая').tap();
  await page.getByText('Часы работы').waitFor();
  await page.getByRole('button', { name: 'Назад' }).tap();

  await expect.poll(() => pin.boundingBox()).toEqual(expectedBox);
});

test('the view, and so the requested tiles, does not follow the shopper’s position', async ({
  page,
  server,
}) => {
  await grantLocation(page, { lat: 54.84, lon: 83.1 });
  await openOffersMap(page, server, [{}]);
  const position = page.getByRole('img', { name: 'Вы здесь' });

  await expect(position).toBeAttached();
  await expect(position).not.toBeInViewport();
  await expect(page.getByTestId('map-marker')).toBeInViewport();
});

test('a name with markup stays text in a price pin and its card', async ({ page, server }) => {
  await openOffersMap(page, server, [{ name: MARKUP_NAME }]);

  await page.getByRole('button', { name: MARKUP_NAME }).tap();

  await expect(page.getByTestId('pin-card')).toContainText(MARKUP_NAME);
  await expect(page.locator('img[src="x"]')).toHaveCount(0);
});

test('a name with markup stays text on the Pharmacy map', async ({ page, server }) => {
  await openPharmacy(page, server, { name: MARKUP_NAME });

  await expect(page.getByTestId('map-marker')).toHaveText(MARKUP_NAME);
  await expectAccessiblePage(page);
});

test('a swipe that starts on the Pharmacy map scrolls the screen', async ({ page, server }) => {
  await openPharmacy(page, server);
  const map = page.getByRole('img', { name: /^На карте:/ });
  const { x, y, height } = await map.boundingBox();
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (offset) => [{ x: x + 40, y: y + height - 20 - offset }];

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (const offset of [30, 60, 90, 120])
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(offset),
    });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(async () => (await map.boundingBox()).y).toBeLessThan(y - 50);
});

import { createMedicine, createPharmacy, setStock } from '../support/serverFixtures';
import { expectDialledUrl, getCallButton } from './support/callSteps';
import { expect, test } from './support/fixtures';
import { addListMedicines, createListThroughApp } from './support/listSteps';
import { blockApi } from './support/network';
import { openOffersThroughSearch } from './support/offerSteps';
import { openCart, submitCart } from './support/orderSteps';
import { completeSignIn, launchInCity } from './support/shopperSteps';

const PHARMACY = {
  name: 'Фармакопейка',
  address: 'улица Ленина, 12',
  phone: '+7 383 3120106-5659',
};
const MEDICINE_SCRIPT = /Ибупрофен.*200\sмг, №\s20.*Синтез.*90\s₽.*улица Ленина, 12/;
const ORDER_SCRIPT = /Заказ №\s\d{6}.*улица Ленина, 12/;

test.beforeEach(async ({ page, server }) => {
  const medicine = await createMedicine(server, { tradeName: 'Ибупрофен' });
  await setStock(server, await createPharmacy(server, PHARMACY), [
    { medicine, quantity: 5, priceRoubles: 90 },
  ]);
  await launchInCity(page);
});

async function openOffers(page) {
  await openOffersThroughSearch(page, 'Ибупрофен');
}

async function openPinCard(page) {
  await page.getByRole('button', { name: 'Карта' }).click();
  await page.getByTestId('map-marker').click();
}

async function openPharmacy(page) {
  await openOffers(page);
  await page.getByText(PHARMACY.name).click();
  await page.getByText('Часы работы').waitFor();
}

async function openFilledCart(page) {
  await openOffers(page);
  await page.getByRole('button', { name: /^В корзину:/ }).click();
  await openCart(page);
}

async function openPlans(page) {
  await openFilledCart(page);
  await page.getByTestId('plans-card').click();
  await page.getByTestId('plan').waitFor();
}

async function openPickup(page, server) {
  await openFilledCart(page);
  await page.goto('/sign-in');
  await completeSignIn(page, server);
  await openCart(page);
  await submitCart(page);
  await page.waitForURL(/\/pickups\//);
}

async function openOrder(page, server) {
  await openPickup(page, server);
  await page.goto('/orders');
  await page.getByRole('button', { name: new RegExp(PHARMACY.name) }).click();
  await page.waitForURL(/\/orders\/.+/);
}

async function openListResults(page) {
  await createListThroughApp(page, 'Аптечка');
  await addListMedicines(page, ['Ибупрофен']);
  await page.getByRole('button', { name: /^Найти/ }).click();
  await getCallButton(page).waitFor();
}

async function expectOneTapCall(page, expectedScript = MEDICINE_SCRIPT) {
  await getCallButton(page, PHARMACY.name).click();
  await expectDialledUrl(page, 'tel:+73833120106,5659');
  await expect(page.getByTestId('call-script')).toHaveText(expectedScript);
}

const ENTRY_POINTS = [
  { name: 'an offer row', openScreen: openOffers },
  { name: 'a map pin', openScreen: openOffers, revealButton: openPinCard },
  { name: 'the Pharmacy screen', openScreen: openPharmacy, script: /улица Ленина, 12/ },
  { name: 'a cart group', openScreen: openFilledCart },
  { name: 'a plan', openScreen: openPlans },
  { name: 'the pickup screen', openScreen: openPickup, script: ORDER_SCRIPT },
  { name: 'an order', openScreen: openOrder, script: ORDER_SCRIPT },
  { name: 'list results', openScreen: openListResults },
];

for (const { name, openScreen, revealButton, script } of ENTRY_POINTS) {
  test(`one tap calls from ${name}`, async ({ page, server }) => {
    await openScreen(page, server);
    await revealButton?.(page);

    await expectOneTapCall(page, script);
  });

  test(`one tap calls from ${name} after a reload with the API blocked`, async ({
    page,
    server,
  }) => {
    await openScreen(page, server);
    await blockApi(page);
    await page.reload();
    await revealButton?.(page);

    await expectOneTapCall(page, script);
  });
}

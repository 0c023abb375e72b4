import { createMedicine, createPharmacy, setStock } from '../support/serverFixtures';
import { expectAccessiblePage } from './support/accessibility';
import { closeCallSheet, expectDialledUrl, getCallButton } from './support/callSteps';
import { expect, test } from './support/fixtures';
import { addListMedicines, createListThroughApp } from './support/listSteps';
import { openOffersThroughSearch } from './support/offerSteps';
import { launchInCity } from './support/shopperSteps';

const NIGHT = new Date('2027-01-07T02:00+07:00');

test.use({ timezoneId: 'America/Los_Angeles' });

/** Launches at 02:00 in Novosibirsk, with ibuprofen at 100, 110, 120... roubles. */
async function launchWithPharmacies(page, server, pharmacyFields) {
  server.clock.setTime(NIGHT);
  await page.clock.install({ time: NIGHT });
  const medicine = await createMedicine(server, { tradeName: 'Ибупрофен' });
  for (const [index, fields] of pharmacyFields.entries()) {
    const pharmacy = await createPharmacy(server, fields);
    await setStock(server, pharmacy, [{ medicine, quantity: 5, priceRoubles: 100 + 10 * index }]);
  }
  await launchInCity(page);
}

test('a closed pharmacy leads to the nearest open one', async ({ page, server }) => {
  await launchWithPharmacies(page, server, [
    { name: 'Дневная', hours: '08:00-21:00' },
    { name: 'Дежурная', phone: '+7 383 2239865' },
  ]);
  await openOffersThroughSearch(page, 'Ибупрофен');

  await getCallButton(page, 'Дневная').click();
  await expect(page.getByRole('dialog')).toContainText('Закрыто, откроется в 08:00');
  await getCallButton(page.getByTestId('call-candidate')).click();

  await expectDialledUrl(page, 'tel:+73832239865');
});

test('the branch’s own number is offered before a free line', async ({ page, server }) => {
  await launchWithPharmacies(page, server, [{ phone: '8 800 700-44-55; 8 (383) 223-98-65' }]);
  await openOffersThroughSearch(page, 'Ибупрофен');

  await getCallButton(page).click();

  await expect(page.getByTestId('phone-row')).toHaveText([
    /223-98-65.*Телефон аптеки/,
    /8 800 700-44-55.*Бесплатная линия/,
  ]);
  await expectAccessiblePage(page);
});

test('the list keeps its scroll position after a call', async ({ page, server }) => {
  await launchWithPharmacies(
    page,
    server,
    Array.from({ length: 20 }, (_, index) => ({ name: `Филиал ${index}` })),
  );
  await openOffersThroughSearch(page, 'Ибупрофен');
  const pharmacyName = page.getByTestId('offer-row').getByText('Филиал 5', { exact: true });
  await pharmacyName.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await getCallButton(page, 'Филиал 5').click({ trial: true });
  const expectedBox = await pharmacyName.boundingBox();

  await getCallButton(page, 'Филиал 5').click();
  await closeCallSheet(page);

  await expect(page.getByText(/^Вы звонили в 02:0\d$/)).toBeInViewport();
  expect(await pharmacyName.boundingBox()).toEqual(expectedBox);
});

test('a call from list results goes on to the next pharmacy and fills the cart', async ({
  page,
  server,
}) => {
  await launchWithPharmacies(page, server, [
    { name: 'Первая' },
    { name: 'Вторая', phone: '+7 383 2239865' },
  ]);
  await createListThroughApp(page, 'Аптечка');
  await addListMedicines(page, ['Ибупрофен']);
  await page.getByRole('button', { name: /^Найти/ }).click();
  await getCallButton(page, 'Первая').click();

  await getCallButton(page.getByTestId('call-candidate')).click();
  await expectDialledUrl(page, 'tel:+73832239865');
  await page.getByRole('dialog').getByRole('button', { name: 'Добавить всё в корзину' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /корзине/ })
    .click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('cart-group')).toHaveText([/Вторая.*Ибупрофен/]);
});

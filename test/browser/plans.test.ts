import { createMedicine, setStock } from '../support/serverFixtures';
import { expectAccessiblePage } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { addToCart, createStockedCity, openCart } from './support/orderSteps';
import { grantLocation, launchInCity } from './support/shopperSteps';

// The cart has both medicines from the nearest pharmacy; one 3.3 km away has cheaper ibuprofen.
test.beforeEach(async ({ page, server }) => {
  const { ibuprofen, amoxicillin, pharmacies } = await createStockedCity(server);
  const medicine = await createMedicine(server, {
    tradeName: 'Ибупрофен',
    activeIngredients: 'Ибупрофен',
    manufacturer: 'Озон',
  });
  await setStock(server, pharmacies[1], [{ medicine, quantity: 5, priceRoubles: 9.99 }]);
  await grantLocation(page, { lat: 55.03, lon: 82.9211 });
  await launchInCity(page);
  await addToCart(page, ibuprofen, pharmacies[0]);
  await addToCart(page, amoxicillin, pharmacies[0]);
  await openCart(page);
  await page.getByTestId('plans-card').click();
  await expect(page.getByTestId('plan')).toHaveCount(2);
});

test('a plan shows its saving, distance and change of maker', async ({ page }) => {
  const plan = page.getByTestId('plan').last();

  await expect(plan).toContainText('На 10 ₽ дешевле корзины');
  await expect(plan).toContainText('3,3 км');
  await expect(plan).toContainText('Другой производитель: Озон вместо Синтез');
  await expectAccessiblePage(page);
});

test('one tap applies a plan, and undo restores the cart', async ({ page }) => {
  await page.getByRole('button', { name: 'Выбрать этот план: 2 аптеки' }).click();
  await expect(page.getByTestId('cart-group')).toHaveText([/Амоксициллин/, /Ибупрофен.*Озон/]);
  await expect(page.getByTestId('bar-total')).toContainText('159,99 ₽');

  await page.getByRole('button', { name: 'Вернуть' }).click();

  await expect(page.getByTestId('cart-group')).toHaveText([/Ибупрофен.*Амоксициллин/]);
});

test('a reach of 2 km leaves out the farther pharmacy', async ({ page }) => {
  await page.getByRole('radio', { name: 'До 2 км' }).click();

  await expect(page.getByTestId('plan')).toHaveText([/^1 аптека/]);
});

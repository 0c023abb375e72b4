import { expect, type Page } from '@playwright/test';
import { createMedicine, createPharmacy, setStock } from '../../support/serverFixtures';
import type { TestServer } from '../../support/testServer';

const PHARMACY_FIELDS = [
  { name: 'Фармакопейка', address: 'улица Ленина, 12', lat: 55.03 },
  { name: 'Муниципальная аптека', address: 'Красный проспект, 157', lat: 55.06 },
  { name: 'Планета здоровья', address: 'Морской проспект, 6', lat: 54.84 },
];

/** Three pharmacies, each with 5 packs of ibuprofen at 19.99 and of amoxicillin at 150 roubles. */
export async function createStockedCity(server: TestServer) {
  const ibuprofen = await createMedicine(server, {
    tradeName: 'Ибупрофен',
    activeIngredients: 'Ибупрофен',
  });
  const amoxicillin = await createMedicine(server, {
    tradeName: 'Амоксициллин',
    prescriptionRequired: true,
  });

  /** Replaces the stock; `ibuprofenFields` overrides its `quantity` or `priceRoubles`. */
  function uploadStock(pharmacy, ibuprofenFields = {}) {
    return setStock(server, pharmacy, [
      { medicine: ibuprofen, quantity: 5, priceRoubles: 19.99, ...ibuprofenFields },
      { medicine: amoxicillin, quantity: 5, priceRoubles: 150 },
    ]);
  }

  const pharmacies = [];
  for (const fields of PHARMACY_FIELDS) {
    const pharmacy = { ...fields, ...(await createPharmacy(server, fields)) };
    await uploadStock(pharmacy);
    pharmacies.push(pharmacy);
  }
  return { ibuprofen, amoxicillin, pharmacies, uploadStock };
}

/** Opens the medicine's offers and adds `qty` packs from `pharmacy`. */
export async function addToCart(page: Page, medicine, pharmacy, qty = 1) {
  const offersPath = `/medicines/${medicine.id}/offers`;
  if (!page.url().endsWith(offersPath)) await page.goto(offersPath);
  await page.getByRole('button', { name: new RegExp(`^В корзину:.*${pharmacy.name}`) }).click();
  for (let packCount = 1; packCount < qty; packCount++)
    await page.getByRole('button', { name: new RegExp(`^Больше:.*${pharmacy.name}`) }).click();
}

/** Opens the cart from its capsule and waits for its check against current offers. */
export async function openCart(page: Page) {
  await page.getByRole('button', { name: /^Корзина:/ }).click();
  await expect(page.getByTestId('plans-card')).toBeVisible();
}

export async function submitCart(page: Page) {
  await page.getByRole('textbox', { name: 'Имя' }).fill('Анна');
  await page.getByRole('button', { name: 'Забронировать' }).click();
}

/** The orders that `pharmacies` see at their counters. */
export async function listCounterOrders(server: TestServer, pharmacies) {
  const responses = await Promise.all(
    pharmacies.map(({ key }) => server.sendRequest('GET', '/v1/counter/orders', { token: key })),
  );
  return responses.flatMap((response) => response.body.orders);
}

export async function setOrderStatus(server: TestServer, pharmacy, orderId: string, body) {
  const path = `/v1/counter/orders/${orderId}/status`;
  const response = await server.sendRequest('POST', path, { token: pharmacy.key, body });
  expect(response.status).toBe(200);
}

import { expect, type Page } from '@playwright/test';
import type { TestServer } from '../../support/testServer';

export const SHOPPER_PHONE = '+79130000001';

/** Launches the app for the first time and chooses a city, by default Novosibirsk. */
export async function launchInCity(
  page: Page,
  regionName = 'Новосибирская область',
  cityName = 'Новосибирск',
) {
  await page.goto('/');
  await page.getByRole('button', { name: regionName }).click();
  await page.getByRole('button', { name: cityName, exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Поиск' })).toBeVisible();
}

/** Fills in the open sign-in screen and waits for it to close. */
export async function completeSignIn(page: Page, server: TestServer, phone = SHOPPER_PHONE) {
  await page.getByRole('textbox', { name: 'Номер телефона' }).fill(phone);
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Получить код' }).click();
  const codeInput = page.getByRole('textbox', { name: 'Код из SMS' });
  await codeInput.waitFor();
  await codeInput.fill(server.smsSender.getLatestCode(phone));
  await expect(codeInput).toBeHidden();
}

/** Reloads the app on the sign-in screen, signs in and ends on Search. */
export async function signInThroughApp(page: Page, server: TestServer, phone = SHOPPER_PHONE) {
  await page.goto('/sign-in');
  await completeSignIn(page, server, phone);
}

export async function grantLocation(page: Page, { lat, lon }: { lat: number; lon: number }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lon });
}

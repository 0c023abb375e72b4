import { expect, type Locator, type Page } from '@playwright/test';

export function getCallButton(container: Page | Locator, pharmacyName = '') {
  return container.getByRole('button', { name: new RegExp(`^Позвонить.*: ${pharmacyName}`) });
}

/** The dev entry's dialer shows each URL in the snackbar. */
export async function expectDialledUrl(page: Page, telUrl: string) {
  await expect(page.getByTestId('snackbar')).toHaveText(`Здесь откроется звонок: ${telUrl}`);
}

export async function closeCallSheet(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Закрыть' }).click();
}

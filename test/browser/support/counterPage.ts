import type { Locator, Page } from '@playwright/test';

export async function signInToCounter(page: Page, key: string): Promise<void> {
  await page.goto('/counter');
  await page.getByLabel('Ключ аптеки').fill(key);
  await page.getByRole('button', { name: 'Войти' }).click();
  await page.getByRole('region', { name: 'Новые' }).waitFor();
  await page.waitForLoadState();
}

export function getCounterCard(page: Page, orderNumber: string): Locator {
  return page.getByRole('article').filter({ hasText: `№ ${orderNumber}` });
}

import { expect, type Locator, type Page } from '@playwright/test';

/** Opens the medicine's offers and stars it. */
export async function starMedicine(page: Page, medicine: { id: string }) {
  await page.goto(`/medicines/${medicine.id}/offers`);
  await page.getByRole('button', { name: /^В избранное:/ }).click();
  await expect(page.getByRole('button', { name: /^Убрать из избранного:/ })).toBeVisible();
}

/** Starts on any tab and ends on the new list's screen. */
export async function createListThroughApp(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Списки' }).click();
  await page.getByRole('button', { name: 'Создать список' }).click();
  await page.getByRole('textbox', { name: 'Название списка' }).fill(name);
  await page.getByRole('button', { name: 'Создать', exact: true }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Adds the first pack of each trade name through search. Starts and ends on a list's screen. */
export async function addListMedicines(page: Page, tradeNames: string[]) {
  await page.getByRole('button', { name: 'Добавить лекарство' }).click();
  for (const tradeName of tradeNames) {
    await page.getByRole('searchbox').fill(tradeName);
    await page.getByTestId('suggestion').filter({ hasText: tradeName }).first().click();
    await page.getByRole('dialog').getByTestId('pack-card').first().click();
  }
  await page.getByRole('button', { name: 'Готово' }).click();
}

/** Playwright's touchscreen only taps, so the touch events go through the DevTools protocol. */
export async function swipeLeft(locator: Locator) {
  await expect(locator).toBeVisible();
  const box = await locator.boundingBox();
  const y = box.y + box.height / 2;
  const session = await locator.page().context().newCDPSession(locator.page());
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 300, y }],
  });
  for (let x = 280; x >= 100; x -= 20)
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

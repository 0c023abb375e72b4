import { findTablesContaining } from '../support/findTablesContaining';
import { createMedicine } from '../support/serverFixtures';
import { test as baseTest, expect } from './support/fixtures';
import { addListMedicines, createListThroughApp, starMedicine } from './support/listSteps';
import { blockExternalRequests, disableHotReload } from './support/network';
import { launchInCity, SHOPPER_PHONE, signInThroughApp } from './support/shopperSteps';

async function waitUntilSynced(page) {
  await page.getByRole('tab', { name: 'Профиль' }).click();
  await expect(page.getByText('Сохранены в аккаунте')).toBeVisible();
}

/** `page` makes a favourite and a list and signs in; `secondPage` then signs in as a new device. */
const test = baseTest.extend({
  secondPage: async ({ browser, page, server }, use) => {
    const medicine = await createMedicine(server, { tradeName: 'Нурофен' });
    await launchInCity(page);
    await createListThroughApp(page, 'Маме');
    await addListMedicines(page, ['Нурофен']);
    await starMedicine(page, medicine);
    await signInThroughApp(page, server);
    await waitUntilSynced(page);

    // Passes the resend interval of the sign-in code.
    server.clock.advanceTime({ minutes: 1 });
    const context = await browser.newContext();
    await blockExternalRequests(context);
    await disableHotReload(context);
    const secondPage = await context.newPage();
    await launchInCity(secondPage);
    await signInThroughApp(secondPage, server);
    await use(secondPage);
    await context.close();
  },
});

test('a new device receives favourites and lists with their names', async ({ secondPage }) => {
  await secondPage.getByRole('tab', { name: 'Избранное' }).click();
  await expect(secondPage.getByTestId('pack-card')).toContainText('Нурофен');
  await secondPage.getByRole('tab', { name: 'Списки' }).click();
  await expect(secondPage.getByTestId('list-card')).toContainText(/Маме.*Нурофен/);
});

test('a list deleted on one device disappears from the other', async ({ page, secondPage }) => {
  await secondPage.goto('/lists');
  await secondPage.getByRole('button', { name: 'Удалить список: Маме' }).click();
  await secondPage.getByRole('button', { name: 'Удалить', exact: true }).click();
  await waitUntilSynced(secondPage);

  await page.goto('/lists');

  await expect(page.getByText('Списков пока нет')).toBeVisible();
});

test('account deletion erases its data and signs out both devices', async ({
  page,
  secondPage,
  server,
}) => {
  await page.getByRole('button', { name: 'Удалить аккаунт' }).click();
  await page.getByRole('button', { name: 'Удалить', exact: true }).click();

  await expect(page.getByText('Вы не вошли')).toBeVisible();
  expect(await findTablesContaining(server.db, SHOPPER_PHONE)).toEqual([]);
  expect(await findTablesContaining(server.db, 'Маме')).toEqual([]);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Маме|Нурофен/);
  await secondPage.goto('/profile');
  await expect(secondPage.getByText(/^Нужно войти ещё раз/).last()).toBeVisible();
});

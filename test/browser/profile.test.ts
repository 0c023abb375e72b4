import { sessions } from '@medunitsa/server/db/schema/accounts';
import { findTablesContaining } from '../support/findTablesContaining';
import { expectAccessiblePage } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { createListThroughApp } from './support/listSteps';
import { blockApi, unblockApi } from './support/network';
import { launchInCity, signInThroughApp } from './support/shopperSteps';

test.beforeEach(async ({ page, server }) => {
  await launchInCity(page);
  await signInThroughApp(page, server);
  await page.goto('/profile');
  await expect(page.getByText('Сохранены в аккаунте')).toBeVisible();
});

test('signing out revokes the token', async ({ page, server }) => {
  await page.getByRole('button', { name: 'Выйти из аккаунта' }).click();
  await page.getByRole('button', { name: 'Выйти', exact: true }).click();

  await expect(page.getByText('Вы не вошли')).toBeVisible();
  await expect.poll(() => server.db.$count(sessions)).toBe(0);
});

test('after an offline sign-out, unsynced edits do not reach the next account', async ({
  page,
  server,
}) => {
  await blockApi(page);
  await createListThroughApp(page, 'Маме');
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Выйти из аккаунта' }).click();
  await page.getByRole('button', { name: 'Всё равно выйти' }).click();
  await expect(page.getByText('Вы не вошли')).toBeVisible();

  await unblockApi(page);
  await signInThroughApp(page, server, '+79130000002');

  await page.getByRole('tab', { name: 'Профиль' }).click();
  await expect(page.getByText('Сохранены в аккаунте')).toBeVisible();
  expect(await findTablesContaining(server.db, 'Маме')).toEqual([]);
});

test('Profile and the legal texts have no serious accessibility findings', async ({ page }) => {
  await expectAccessiblePage(page);
  for (const name of ['Согласие на обработку данных', 'Политика конфиденциальности']) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expectAccessiblePage(page);
    await page.getByRole('button', { name: 'Назад' }).click();
  }
});

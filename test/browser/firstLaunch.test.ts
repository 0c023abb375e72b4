import { expect, test } from './support/fixtures';

test('acceptance check 1: a fresh install asks for a city and opens an empty Search', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Выберите регион' })).toBeVisible();

  await page.getByRole('button', { name: 'Новосибирская область' }).click();
  await page.getByRole('button', { name: 'Новосибирск', exact: true }).click();

  await expect(page.getByRole('searchbox')).toBeEmpty();
  await expect(page.getByTestId('recent-query')).toHaveCount(0);
  await expect(page.getByRole('button', { name: /^Корзина:/ })).toHaveCount(0);
  await page.getByRole('tab', { name: 'Избранное' }).click();
  await expect(page.getByText('В избранном пока пусто')).toBeVisible();
  await page.getByRole('tab', { name: 'Списки' }).click();
  await expect(page.getByText('Списков пока нет')).toBeVisible();
});

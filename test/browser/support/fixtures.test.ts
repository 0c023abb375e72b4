import { expectAccessiblePage } from './accessibility';
import { expect, test } from './fixtures';
import { blockApi, unblockApi } from './network';

function fetchStatus(page, path) {
  return page.evaluate(
    (url) =>
      fetch(url).then(
        ({ status }) => status,
        () => 'failed',
      ),
    path,
  );
}

test('serves the app at a path that only the app knows', async ({ page }) => {
  await page.goto('/orders');
  await expect(page.locator('#root')).not.toBeEmpty();
});

test('blocks the API until it is unblocked', async ({ page }) => {
  await page.goto('/');
  await blockApi(page);
  expect(await fetchStatus(page, '/v1/regions')).toBe('failed');
  await unblockApi(page);
  expect(await fetchStatus(page, '/v1/regions')).toBe(200);
});

test('records a console warning', async ({ page, consoleProblems }) => {
  await page.evaluate(() => console.warn('example'));
  expect(consoleProblems.splice(0)).toEqual(['warning: example']);
});

test('reports a button without a label', async ({ page }) => {
  await page.setContent('<html lang="ru"><title>Пример</title><button></button></html>');
  await expect(expectAccessiblePage(page)).rejects.toThrow('button-name');
});

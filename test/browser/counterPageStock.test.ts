import { MAX_UPLOAD_BYTES } from '@medunitsa/domain/contract/limits';
import { createOrderScenario } from '../support/orderFixtures';
import { signInToCounter } from './support/counterPage';
import { expect, test } from './support/fixtures';

const HEADER = 'Штрихкод;Количество;Цена\n';

async function openStockPage(page, server) {
  const scenario = await createOrderScenario(server);
  await signInToCounter(page, scenario.pharmacy.key);
  await page.goto('/counter/stock');
  return scenario;
}

async function uploadFile(page, content) {
  const file = { name: 'stock.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await page.getByLabel('Файл CSV или XLSX').setInputFiles(file);
  await page.getByRole('button', { name: 'Загрузить' }).click();
}

test('the report names each skipped row', async ({ page, server }) => {
  const { medicine } = await openStockPage(page, server);
  await uploadFile(page, `${HEADER}${medicine.barcode};7;45,90\n4601669000606;1;10\n`);
  await expect(page.getByRole('cell')).toHaveText(['3', /4601669000606/]);
});

test('an empty snapshot is applied only after confirmation', async ({ page, server }) => {
  const { getStock } = await openStockPage(page, server);
  await uploadFile(page, HEADER);
  await expect(page.getByText('Файл не принят')).toBeVisible();
  expect(await getStock()).toMatchObject({ onHand: 5 });

  await page.getByRole('button', { name: 'Всё верно' }).click();
  await expect(page.getByText('Остатки обновлены')).toBeVisible();
  expect(await getStock()).toBeUndefined();
});

test('a wrong encoding names the one to choose', async ({ page, server }) => {
  await openStockPage(page, server);
  await page.getByLabel('Кодировка').selectOption('windows-1251');
  await uploadFile(page, HEADER);
  await expect(page.getByRole('alert')).toContainText('utf-8');
});

test('the chosen encoding is remembered', async ({ page, server }) => {
  const { medicine } = await openStockPage(page, server);
  await page.getByLabel('Кодировка').selectOption('windows-1251');
  await uploadFile(page, `barcode;quantity;price\n${medicine.barcode};7;45\n`);
  await expect(page.getByText('Остатки обновлены')).toBeVisible();
  await page.reload();
  await expect(page.getByLabel('Кодировка')).toHaveValue('windows-1251');
});

test('a file past the size limit is refused with the limit', async ({ page, server }) => {
  await openStockPage(page, server);
  await uploadFile(page, Buffer.alloc(MAX_UPLOAD_BYTES + 1));
  await expect(page.getByRole('status')).toHaveText('Файл больше 20 МБ');
});

import { captureProblem, createTextFile } from '@medunitsa/test/support/fileFixtures';
import { expect, test } from 'vitest';
import { readStockFile } from './readStockFile';

const BARCODE = '4601234567890';
const readLines = (...lines) => readStockFile(createTextFile(...lines));

test.each([
  ['barcode,quantity,price', `${BARCODE},7,1234.50`],
  ['BARCODE;OST;CENA', `${BARCODE};7,000;1 234,500`],
  ['Штрих-код;Кол-во;Цена, руб.', `${BARCODE};7 уп.;1234,5 ₽`],
  ['EAN13\tОстаток, шт\tРозничная цена', `${BARCODE}\t7\t1234.5000000000001`],
  ['ШК;Количество;Цена закупки;Цена продажи', `${BARCODE};7;900;1234,50`],
])('reads the columns %j', async (header, line) => {
  expect(await readLines(header, line)).toMatchObject([
    { barcode: BARCODE, quantity: 7, price: 123450 },
  ]);
});

test('marks a price that can be a fraction or thousands as invalid', async () => {
  const [row] = await readLines('barcode;qty;price', `${BARCODE};7;1.250`);
  expect(row.price.reason).toContain('«1.250» может быть и дробью, и тысячами');
});

test('treats the zero date as no expiry date', async () => {
  const [row] = await readLines('barcode;qty;price;Годен до', `${BARCODE};7;45;01.01.0001 0:00:00`);
  expect(row.expiry).toBeUndefined();
});

test('reads the expiry date', async () => {
  const [row] = await readLines('barcode;qty;price;Срок годности', `${BARCODE};7;45;01.06.2039`);
  expect(row.expiry.dates).toEqual(['2039-06-01']);
});

test('finds the barcode of a row with shifted cells', async () => {
  expect(await readLines('name;barcode;qty;price', `Йод; 5%;${BARCODE};7;45`)).toMatchObject([
    { barcode: BARCODE, quantity: { reason: expect.stringContaining('больше ячеек') } },
  ]);
});

test.each([
  ['two possible prices', ['ШК;Остаток;Цена;Цена со скидкой'], '«Цена», «Цена со скидкой»'],
  ['only a purchase price', ['ШК;Остаток;Цена закупки'], 'Не найден столбец «Цена»'],
  ['a two-row price header', ['ШК;Остаток;Цена;', ';;закупочная;розничная'], '«закупочная»'],
  [
    'a section for each pharmacy',
    ['ШК;Остаток;Цена', 'Аптека №1', `${BARCODE};7;45`, 'Аптека №2', `${BARCODE};2;50`],
    '«Аптека №2»',
  ],
])('refuses a file with %s', async (_, lines, expectedText) => {
  expect((await captureProblem(readLines(...lines))).detail).toContain(expectedText);
});

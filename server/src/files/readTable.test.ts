import {
  captureProblem,
  createTextFile,
  createWindows1251File,
} from '@medunitsa/test/support/fileFixtures';
import { expect, test } from 'vitest';
import { readTable } from './readTable';

const COLUMNS = {
  name: { label: 'Название', names: ['name'], isRequired: true },
  price: { label: 'Цена', names: ['price'], isRequired: true },
};

test.each([
  ['semicolons', ['Название;Цена', 'Йод;45']],
  ['commas', ['name,price', 'Йод,45']],
  ['tabs and a byte order mark', ['\uFEFFНАЗВАНИЕ\tЦЕНА', 'Йод\t45']],
  ['mixed line endings', ['Остатки\rНазвание;Цена\r', 'Йод;45']],
  ['a title with another delimiter', ['Остатки, цены, партии', '', 'Название;Цена', 'Йод;45']],
  ['reordered and extra columns', [';Цена;Ставка;Название', ';45;10;Йод']],
  ['blank, group and total rows', ['Название;Цена', ';', 'Антисептики;', 'Йод;45', 'Итого:;45']],
  ['a repeated header', ['Название;Цена', 'Йод;45', 'Название;Цена']],
  ['padding and invisible characters', [' Название ; Цена', '\u200BЙод\u00A0; 45']],
  ['a trailing delimiter', ['Название;Цена', 'Йод;45;']],
])('reads a file with %s', async (_, lines) => {
  const { rows } = await readTable(createTextFile(...lines), COLUMNS);
  expect(rows.map((row) => row.cells)).toEqual([{ name: 'Йод', price: '45' }]);
});

test('decodes the declared encoding', async () => {
  const { rows } = await readTable(createWindows1251File('Название;Цена', 'Йод;45'), COLUMNS);
  expect(rows[0].cells.name).toBe('Йод');
});

test('keeps unescaped quotes inside a cell', async () => {
  const { rows } = await readTable(createTextFile('name;price', 'Чай "Алтай";45'), COLUMNS);
  expect(rows[0].cells.name).toBe('Чай "Алтай"');
});

test('numbers rows by their first line in the file', async () => {
  const file = createTextFile('"Две\r\nстроки"', '', 'name;price', '"Йод\r\n5%";45', '', 'Бинт;20');
  const { rows } = await readTable(file, COLUMNS);
  expect(rows.map((row) => row.lineNumber)).toEqual([5, 8]);
});

test('reports a row with more cells than the header', async () => {
  const table = await readTable(createTextFile('name,price', 'Йод,45,90'), COLUMNS);
  expect(table).toMatchObject({ rows: [], skippedRows: [{ lineNumber: 2 }] });
});

const createBinaryFile = (hex) => ({ bytes: Buffer.from(hex, 'hex'), encoding: 'utf-8' });

test.each([
  [
    'windows-1251 declared as UTF-8',
    { ...createWindows1251File('Название;Цена'), encoding: 'utf-8' },
    'кодировку windows-1251',
  ],
  [
    'UTF-8 declared as windows-1251',
    { ...createTextFile('name;price', 'Йод;45'), encoding: 'windows-1251' },
    'кодировку utf-8',
  ],
  ['UTF-16 declared as UTF-8', createBinaryFile('fffe6e00'), 'кодировку utf-16le'],
  [
    'an unknown encoding',
    { ...createTextFile('name;price'), encoding: 'ansi' },
    '«ansi» неизвестна',
  ],
  ['XLS', createBinaryFile('d0cf11e0a1b11ae1'), 'XLS (Excel 97'],
  ['DBF', createBinaryFile('037f010803000000'), 'DBF'],
  ['RAR', createBinaryFile('526172211a07'), 'архив RAR'],
  ['an empty file', createTextFile(), 'Файл пуст'],
  ['a missing column', createTextFile('name;weight'), 'Не найден столбец «Цена»'],
  ['two matching columns', createTextFile('name;price;Цена'), '«price», «Цена»'],
  ['a second table', createTextFile('name;price', 'Йод;45', 'price;name'), 'В строке 3'],
  ['an unclosed quote', createTextFile('name;price', '"Йод;45', 'Бинт;20'), 'кавычка'],
  ['a quote closed in a later row', createTextFile('name;price', '"Йод;45', 'Бинт";20'), 'кавычка'],
  ['more than 20 MB', { bytes: new Uint8Array(21 * 2 ** 20), encoding: 'utf-8' }, '20 МБ'],
  [
    'more than 200,000 rows',
    createTextFile('name;price', 'a;1\n'.repeat(200_001)),
    '200\u00A0000 строк',
  ],
])('refuses %s and names the cause', async (_, file, expectedText) => {
  const { detail } = await captureProblem(readTable(file, COLUMNS));
  expect(detail).toContain(expectedText);
});

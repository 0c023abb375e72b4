import { captureProblem, createWorkbookFile } from '@medunitsa/test/support/fileFixtures';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readTable } from './readTable';

const COLUMNS = {
  name: { label: 'Название', names: [], isRequired: true },
  value: { label: 'Значение', names: [], isRequired: true },
};
const HEADER = ['Название', 'Значение'];
const SHEET = [HEADER, ['Йод', 45]];
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

async function createWorkbookWithSheetXml(sheetXml) {
  const file = await createWorkbookFile(SHEET);
  const entries = { ...unzipSync(file.bytes), [SHEET_PATH]: sheetXml };
  return { ...file, bytes: zipSync(entries, { level: 1 }) };
}

const captureFileProblem = (file) => captureProblem(readTable(file, COLUMNS));

test.each([
  ['a long number', 4601234567890, '4601234567890'],
  ['a number with three decimals', 1.234, '1.2340'],
  ['a date', new Date('2039-06-01'), '2039-06-01'],
])('converts %s to text without loss', async (_, value, expectedText) => {
  const { rows } = await readTable(await createWorkbookFile([HEADER, ['Йод', value]]), COLUMNS);
  expect(rows[0].cells.value).toBe(expectedText);
});

test('reads an error cell as its text, not as empty', async () => {
  const sheetXml = strFromU8(unzipSync((await createWorkbookFile(SHEET)).bytes)[SHEET_PATH]);
  const file = await createWorkbookWithSheetXml(
    strToU8(sheetXml.replace(/<c r="B2".*?<\/c>/, '<c r="B2" t="e"><f>NA()</f><v>#N/A</v></c>')),
  );
  expect((await readTable(file, COLUMNS)).rows[0].cells.value).toBe('#N/A');
});

test('numbers rows as the spreadsheet does', async () => {
  const file = await createWorkbookFile([[], ['Остатки'], HEADER, [], ['Йод', 45]]);
  expect((await readTable(file, COLUMNS)).rows).toMatchObject([{ lineNumber: 5 }]);
});

test('finds the table on a later sheet', async () => {
  const { rows } = await readTable(await createWorkbookFile([['Титул']], SHEET), COLUMNS);
  expect(rows[0].cells).toEqual({ name: 'Йод', value: '45' });
});

test('refuses tables on two sheets', async () => {
  const { code } = await captureFileProblem(await createWorkbookFile(SHEET, SHEET));
  expect(code).toBe('sheet-ambiguous');
});

test('refuses a ZIP archive that is not a workbook', async () => {
  const bytes = zipSync({ 'stock.csv': strToU8('a;b') });
  const { detail } = await captureFileProblem({ bytes, encoding: 'utf-8' });
  expect(detail).toContain('архив ZIP');
});

test('refuses a truncated workbook', async () => {
  const file = await createWorkbookFile(SHEET);
  const { code } = await captureFileProblem({ ...file, bytes: file.bytes.slice(0, 500) });
  expect(code).toBe('workbook-damaged');
});

test('refuses a workbook that unpacks to more than 100 MB', async () => {
  const file = await createWorkbookWithSheetXml(new Uint8Array(101 * 2 ** 20));
  expect((await captureFileProblem(file)).detail).toContain('больше 100 МБ');
});

test('refuses a sheet with a value in its farthest cell', async () => {
  const row = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  const file = await createWorkbookWithSheetXml(
    strToU8(`<worksheet><sheetData>${row}</sheetData></worksheet>`),
  );
  expect((await captureFileProblem(file)).detail).toContain('млн ячеек');
});

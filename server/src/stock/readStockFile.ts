import { convertToKopecks } from '@medunitsa/domain/money/kopecks';
import { parseBarcode } from '../files/parseBarcode';
import { parseDateCandidates } from '../files/parseDate';
import {
  findDecimalSeparator,
  isAmbiguousNumber,
  parseNumber,
  type DecimalSeparator,
} from '../files/parseNumber';
import { readTable, type Table, type TableFile, type TableRow } from '../files/readTable';
import { createFileError, quoteCell } from '../files/tableFile';
import { STOCK_COLUMNS } from './stockColumns';
import type { InvalidCell, StockRow } from './stockRow';

export interface StockFileRow extends StockRow {
  /** Empty when the row names no pharmacy. */
  pharmacyId: string;
}

type StockField = keyof typeof STOCK_COLUMNS;

const QUANTITY_UNIT_PATTERN = / ?(шт|уп|упак)\.?$/i;
const CURRENCY_PATTERN = /^(₽|rub) ?| ?(₽|руб(л[а-я]+)?|р|rub|rur)\.?$/gi;
const PHARMACY_TITLE_PATTERN = /^(аптека|аптечный пункт|филиал)(?!\p{L})/iu;
// Accounting systems print their zero date for goods without an expiry date.
const NO_EXPIRY_PATTERN =
  /^([-–—. ]*|нет|бессрочно|null|(01\.01\.0001|0001-01-01|30\.12\.1899|1899-12-30).*)$/i;

function parseNumberCell(
  text: string,
  label: string,
  separator?: DecimalSeparator,
): number | InvalidCell {
  const value = parseNumber(text, separator);
  if (value !== null) return value;
  if (text === '') return { reason: `Не заполнено поле «${label}»` };
  const cause = isAmbiguousNumber(text)
    ? 'может быть и дробью, и тысячами. Запишите число без разделителя тысяч, до двух знаков после запятой'
    : 'не является числом';
  return { reason: `${label} ${quoteCell(text)} ${cause}` };
}

/** Parses each distinct text once, because thousands of batches share a few dozen dates. */
function parseExpiryCells(texts: string[]): Map<string, StockRow['expiry']> {
  return new Map(
    [...new Set(texts)]
      .filter((text) => !NO_EXPIRY_PATTERN.test(text))
      .map((text) => [text, { text, dates: parseDateCandidates(text) }]),
  );
}

/** «Цена» above «закупочная» and «розничная» would otherwise be read as the retail price. */
function assertSingleHeaderRow({ lineNumber, cells }: TableRow<StockField>): void {
  if (cells.barcode === '' && /\p{L}{3}/u.test(cells.price.replace(CURRENCY_PATTERN, ''))) {
    throw createFileError(
      'column-ambiguous',
      `Заголовок столбца с ценой продолжается в строке ${lineNumber}: ${quoteCell(cells.price)}. Оставьте одну строку заголовков и один столбец с розничной ценой`,
    );
  }
}

/** Sections titled «Аптека №1» and «Аптека №2» would otherwise be summed as one pharmacy's batches. */
function assertNoPharmacySections({ rows, groupRows }: Table<StockField>): void {
  if (rows[0].cells.pharmacyId !== '') return;
  const sectionRow = groupRows.find(
    ({ lineNumber, values }) =>
      lineNumber > rows[0].lineNumber &&
      lineNumber < rows[rows.length - 1].lineNumber &&
      PHARMACY_TITLE_PATTERN.test(values.join('')),
  );
  if (!sectionRow) return;
  throw createFileError(
    'pharmacy-missing',
    `В строке ${sectionRow.lineNumber} начинается раздел ${quoteCell(sectionRow.values.join(''))}. Добавьте столбец «Код аптеки» или выгрузите каждую аптеку отдельно`,
  );
}

/** The cells may have shifted, but the barcode is still needed to withhold the other batches. */
function convertMisalignedRow(row: Table<StockField>['skippedRows'][number]): StockFileRow {
  const { lineNumber, reason, cells, values } = row;
  const [longestBarcode = ''] = values
    .flatMap((value) => parseBarcode(value) ?? [])
    .sort((left, right) => right.length - left.length);
  return {
    lineNumber,
    pharmacyId: cells.pharmacyId,
    barcode: longestBarcode,
    quantity: { reason },
    price: { reason },
  };
}

export async function readStockFile(file: TableFile): Promise<StockFileRow[]> {
  const table = await readTable(file, STOCK_COLUMNS);
  const { rows, skippedRows } = table;
  if (rows.length > 0) {
    assertSingleHeaderRow(rows[0]);
    assertNoPharmacySections(table);
  }
  const quantities = rows.map(({ cells }) => cells.quantity.replace(QUANTITY_UNIT_PATTERN, ''));
  const prices = rows.map(({ cells }) => cells.price.replace(CURRENCY_PATTERN, ''));
  const separator = findDecimalSeparator([quantities, prices]);
  const expiriesByText = parseExpiryCells(rows.map(({ cells }) => cells.expiryDate));
  const stockRows = rows.map(({ lineNumber, cells }, index): StockFileRow => {
    const roubles = parseNumberCell(prices[index], STOCK_COLUMNS.price.label, separator);
    return {
      lineNumber,
      pharmacyId: cells.pharmacyId,
      barcode: cells.barcode,
      quantity: parseNumberCell(quantities[index], STOCK_COLUMNS.quantity.label, separator),
      price: typeof roubles === 'number' ? convertToKopecks(roubles) : roubles,
      expiry: expiriesByText.get(cells.expiryDate),
      name: cells.name,
    };
  });
  return stockRows.concat(skippedRows.map(convertMisalignedRow));
}

import { ProblemError } from '@medunitsa/domain/contract/problem';
import { strFromU8, strToU8, zipSync, type Unzipped } from 'fflate';
import readXlsxFile, { type CellValue, type Sheet } from 'read-excel-file/universal';
import { formatUnambiguousNumber } from './parseNumber';
import {
  assertRowCountWithinLimit,
  createFileError,
  normaliseCell,
  quoteCell,
  type RawTable,
  type TableFile,
} from './tableFile';
import {
  createMissingHeaderError,
  findHeaderIndex,
  HEADER_SEARCH_ROW_COUNT,
  type ColumnDefinitions,
} from './tableHeader';
import { unpackWorkbook } from './unpackWorkbook';

const ERROR_CELL_TYPE = ' t="e"';
const TEXT_CELL_TYPE = ' t="str"';

function formatCell(value: CellValue | null): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#ДАТА';
  if (typeof value === 'number') return formatUnambiguousNumber(value);
  return normaliseCell(String(value ?? ''));
}

/**
 * Returns the workbook with each error cell, such as #N/A, retyped as text. read-excel-file reads
 * one as empty, which an optional column would accept as "no expiry date" or "no prescription".
 */
function convertErrorCellsToText(bytes: Uint8Array, entries: Unzipped): Uint8Array {
  const convertedSheets = Object.entries(entries).flatMap(([path, content]) => {
    const xml = path.startsWith('xl/worksheets/') ? strFromU8(content) : '';
    if (!xml.includes(ERROR_CELL_TYPE)) return [];
    return [[path, strToU8(xml.replaceAll(ERROR_CELL_TYPE, TEXT_CELL_TYPE))]];
  });
  if (convertedSheets.length === 0) return bytes;
  return zipSync({ ...entries, ...Object.fromEntries(convertedSheets) }, { level: 0 });
}

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const entries = await unpackWorkbook(bytes);
    // The `node` entry point unpacks by streaming, without the bound of the declared sizes.
    return await readXlsxFile(convertErrorCellsToText(bytes, entries));
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    throw createFileError('workbook-damaged', 'Книга XLSX повреждена. Сохраните её заново');
  }
}

/** Reads the one sheet that has the required columns. */
export async function readXlsxTable(
  file: TableFile,
  columns: ColumnDefinitions,
): Promise<RawTable> {
  const sheets = (await readSheets(file.bytes)).map(({ sheet: name, data }) => {
    const leadingRows = data.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => row.map(formatCell));
    return { name, data, leadingRows, headerIndex: findHeaderIndex(leadingRows, columns) };
  });
  const tableSheets = sheets.filter((sheet) => sheet.headerIndex >= 0);
  if (tableSheets.length === 0) {
    const candidateRows = sheets.flatMap((sheet) => sheet.leadingRows);
    throw createMissingHeaderError(candidateRows, columns);
  }
  if (tableSheets.length > 1) {
    const names = tableSheets.map((sheet) => quoteCell(sheet.name)).join(', ');
    throw createFileError(
      'sheet-ambiguous',
      `Таблица есть на нескольких листах: ${names}. Оставьте один из них`,
    );
  }
  const [{ data, leadingRows, headerIndex }] = tableSheets;
  const records = data.flatMap((row, index) =>
    index > headerIndex && row.some((value) => value !== null)
      ? [{ lineNumber: index + 1, values: row.map(formatCell) }]
      : [],
  );
  assertRowCountWithinLimit(records.length);
  return { header: leadingRows[headerIndex], records };
}

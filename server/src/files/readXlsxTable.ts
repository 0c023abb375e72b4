import { ProblemError } from '@medunitsa/domain/contract/problem';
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
import { validateWorkbookArchive } from './validateWorkbookArchive';

function formatCell(value: CellValue | null): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#ДАТА';
  if (typeof value === 'number') return formatUnambiguousNumber(value);
  return normaliseCell(String(value ?? ''));
}

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    await validateWorkbookArchive(bytes);
    // The `node` entry point unpacks by streaming, without the bound of the declared sizes.
    return await readXlsxFile(bytes);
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

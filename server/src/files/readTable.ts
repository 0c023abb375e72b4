import { MAX_UPLOAD_BYTES } from '@medunitsa/domain/contract/limits';
import type { SkippedRow } from '@medunitsa/domain/contract/stock';
import { getFileFormat } from './fileFormat';
import { readCsvTable } from './readCsvTable';
import { readXlsxTable } from './readXlsxTable';
import { createFileError, type FileRecord, type RawTable, type TableFile } from './tableFile';
import { getColumnIndex, type ColumnDefinitions } from './tableHeader';

export type { ColumnDefinitions, SkippedRow, TableFile };

export interface TableRow<Field extends string> {
  lineNumber: number;
  /** Trimmed text; empty for an empty cell or an absent column. */
  cells: Record<Field, string>;
}

export interface Table<Field extends string> {
  rows: TableRow<Field>[];
  /** Rows with more cells than the header, whose `cells` may be shifted. */
  skippedRows: (SkippedRow & FileRecord & TableRow<Field>)[];
  /** Rows that hold only a section title. */
  groupRows: FileRecord[];
}

const TOTAL_LABEL_PATTERN = /^(итого?|всего|общий итог)(?!\p{L})|^(sub|grand )?totals?:?$/iu;
const EXTRA_CELLS_REASON =
  'В строке больше ячеек, чем в заголовке. Возьмите в кавычки значение, в котором есть разделитель';

function isGroupRow(values: string[]): boolean {
  const filledValues = values.filter(Boolean);
  return filledValues.length === 1 && /\p{L}{2}/u.test(filledValues[0]);
}

function isTotalRow(values: string[], requiredValues: string[]): boolean {
  const label = values.find(Boolean) ?? '';
  return (
    TOTAL_LABEL_PATTERN.test(label) && requiredValues.some((value) => !value || value === label)
  );
}

/** Exceeds the header's cell count only when every full row ends with a delimiter. */
function getExpectedCellCount({ header, records }: RawTable): number {
  return records
    .map(({ values }) => values.length)
    .filter((cellCount) => cellCount >= header.length)
    .reduce((minimum, cellCount) => Math.min(minimum, cellCount), Infinity);
}

function mapRecordsToFields<Field extends string>(
  rawTable: RawTable,
  columns: ColumnDefinitions<Field>,
): Table<Field> {
  const { header, records } = rawTable;
  const fieldIndexes = (Object.keys(columns) as Field[]).map((field) => ({
    field,
    index: getColumnIndex(header, columns[field]),
  }));
  const requiredIndexes = fieldIndexes
    .filter(({ field }) => columns[field].isRequired)
    .map(({ index }) => index);
  const expectedCellCount = getExpectedCellCount(rawTable);
  const table: Table<Field> = { rows: [], skippedRows: [], groupRows: [] };

  for (const { lineNumber, values } of records) {
    if (isGroupRow(values)) {
      table.groupRows.push({ lineNumber, values });
      continue;
    }
    const requiredValues = requiredIndexes.map((index) => values[index] ?? '');
    if (isTotalRow(values, requiredValues)) continue;
    const isRepeatedHeader = requiredIndexes.every((index) => values.includes(header[index]));
    if (isRepeatedHeader) {
      if (fieldIndexes.every(({ index }) => values[index] === header[index])) continue;
      throw createFileError(
        'table-ambiguous',
        `В строке ${lineNumber} начинается вторая таблица с другими столбцами. Оставьте одну таблицу`,
      );
    }
    const cells = {} as Record<Field, string>;
    for (const { field, index } of fieldIndexes)
      cells[field] = index < 0 ? '' : (values[index] ?? '');
    if (values.length > expectedCellCount || values.slice(header.length).some(Boolean)) {
      table.skippedRows.push({ lineNumber, reason: EXTRA_CELLS_REASON, values, cells });
    } else {
      table.rows.push({ lineNumber, cells });
    }
  }
  return table;
}

/**
 * Reads a CSV or XLSX table, without its title, blank, group, total and repeated header rows.
 * Throws a `ProblemError` that names the cause when the whole file is unreadable.
 */
export async function readTable<Field extends string>(
  file: TableFile,
  columns: ColumnDefinitions<Field>,
): Promise<Table<Field>> {
  if (file.bytes.length === 0) throw createFileError('file-empty', 'Файл пуст');
  if (file.bytes.length > MAX_UPLOAD_BYTES) {
    throw createFileError('body-too-large', `Файл больше ${MAX_UPLOAD_BYTES / 2 ** 20} МБ`, 413);
  }
  const readRawTable = getFileFormat(file.bytes) === 'xlsx' ? readXlsxTable : readCsvTable;
  return mapRecordsToFields(await readRawTable(file, columns), columns);
}

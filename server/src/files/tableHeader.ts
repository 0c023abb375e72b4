import type { ProblemError } from '@medunitsa/domain/contract/problem';
import { createFileError, quoteCell } from './tableFile';

interface ColumnDefinition {
  /** The Russian name used in messages. It is also accepted as a header. */
  label: string;
  /**
   * Headers are compared as lower-case letters and digits only, which is also the text that a
   * RegExp receives. Two matching columns refuse the file.
   */
  names: readonly (string | RegExp)[];
  /** Tried in order when nothing matches `names`; the first match wins. */
  fallbackNames?: readonly string[];
  isRequired?: boolean;
}

export type ColumnDefinitions<Field extends string = string> = Record<Field, ColumnDefinition>;

export const HEADER_SEARCH_ROW_COUNT = 100;

function normaliseHeader(text: string): string {
  return text
    .normalize()
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/[^\p{L}\d]/gu, '');
}

function findColumnIndexes(header: string[], column: ColumnDefinition): number[] {
  const titles = header.map(normaliseHeader);
  const patterns = [column.label, ...column.names].map((name) =>
    typeof name === 'string' ? new RegExp(`^${normaliseHeader(name)}$`) : name,
  );
  const indexes = titles.flatMap((title, index) =>
    title !== '' && patterns.some((pattern) => pattern.test(title)) ? [index] : [],
  );
  if (indexes.length > 0) return indexes;
  return (column.fallbackNames ?? [])
    .map((name) => titles.indexOf(normaliseHeader(name)))
    .filter((index) => index >= 0)
    .slice(0, 1);
}

function findMissingColumns(row: string[], columns: ColumnDefinitions): ColumnDefinition[] {
  return Object.values(columns).filter(
    (column) => column.isRequired && findColumnIndexes(row, column).length === 0,
  );
}

/** Returns the index of the first row that names every required column, or -1. */
export function findHeaderIndex(rows: string[][], columns: ColumnDefinitions): number {
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .findIndex((row) => row.length > 1 && findMissingColumns(row, columns).length === 0);
}

/** Names the required columns that the closest of `candidateRows` lacks. */
export function createMissingHeaderError(
  candidateRows: string[][],
  columns: ColumnDefinitions,
): ProblemError {
  const requiredColumns = findMissingColumns([], columns);
  const [missingColumns = requiredColumns] = candidateRows
    .map((row) => findMissingColumns(row, columns))
    .filter((missing) => missing.length > 0)
    .sort((left, right) => left.length - right.length);
  const labels = missingColumns.map(({ label }) => quoteCell(label)).join(', ');
  const subject = missingColumns.length === 1 ? 'Не найден столбец' : 'Не найдены столбцы';
  const hint =
    missingColumns.length === requiredColumns.length
      ? 'Проверьте строку заголовков, кодировку и разделитель (точка с запятой, запятая или табуляция)'
      : 'Проверьте строку заголовков';
  return createFileError('column-missing', `${subject} ${labels}. ${hint}`);
}

/** Returns the column's index in `header`, or -1. Throws when several columns match. */
export function getColumnIndex(header: string[], column: ColumnDefinition): number {
  const indexes = findColumnIndexes(header, column);
  if (indexes.length <= 1) return indexes[0] ?? -1;
  const titles = indexes.map((index) => quoteCell(header[index])).join(', ');
  throw createFileError(
    'column-ambiguous',
    `Для поля «${column.label}» подходит несколько столбцов: ${titles}. Оставьте один из них`,
  );
}

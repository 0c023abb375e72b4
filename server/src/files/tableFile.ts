import { MAX_UPLOAD_ROW_COUNT } from '@medunitsa/domain/contract/limits';
import { ProblemError } from '@medunitsa/domain/contract/problem';

export interface TableFile {
  bytes: Uint8Array;
  /** A WHATWG encoding label. A workbook ignores it. */
  encoding: string;
}

/** One row of a file, before its cells are mapped to fields. */
export interface FileRecord {
  lineNumber: number;
  values: string[];
}

export interface RawTable {
  header: string[];
  /** The rows below the header that are not blank. */
  records: FileRecord[];
}

const MAX_QUOTED_LENGTH = 80;
// Most cells are single-spaced ASCII and Cyrillic, and need only trimming.
const IRREGULAR_TEXT_PATTERN = /[^ -~А-яЁё№«»]| {2}/;

export function createFileError(code: string, detail: string, status = 422): ProblemError {
  return new ProblemError({ status, code, detail });
}

export function assertRowCountWithinLimit(rowCount: number): void {
  if (rowCount <= MAX_UPLOAD_ROW_COUNT) return;
  const limit = MAX_UPLOAD_ROW_COUNT.toLocaleString('ru');
  throw createFileError('too-many-rows', `За один раз можно загрузить до ${limit} строк`, 413);
}

/** Removes invisible characters, collapses spaces and keeps line breaks. */
export function normaliseCell(text: string): string {
  if (!IRREGULAR_TEXT_PATTERN.test(text)) return text.trim();
  return text
    .replace(/[\0\p{Format}\p{Surrogate}]/gu, '')
    .replace(/(?:(?!\n)[\s\p{Control}])+/gu, ' ')
    .trim()
    .normalize();
}

/** Formats a cell for a one-line message. */
export function quoteCell(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  return `«${line.length > MAX_QUOTED_LENGTH ? `${line.slice(0, MAX_QUOTED_LENGTH)}…` : line}»`;
}

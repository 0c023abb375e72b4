import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { ProblemError } from '@medunitsa/domain/contract/problem';
import { CsvError, parse as createParser, type Options } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import { decodeText } from './decodeText';
import {
  assertRowCountWithinLimit,
  createFileError,
  normaliseCell,
  type FileRecord,
  type RawTable,
  type TableFile,
} from './tableFile';
import {
  createMissingHeaderError,
  findHeaderIndex,
  HEADER_SEARCH_ROW_COUNT,
  type ColumnDefinitions,
} from './tableHeader';

const DELIMITERS = [';', '\t', ','];
const CHUNK_BYTES = 16 * 1024;
const HEADER_SEARCH_LENGTH = 64 * 1024;
// Exports leave quotes in names unescaped, and omit trailing empty cells.
const PARSER_OPTIONS: Options = {
  record_delimiter: '\n',
  relax_quotes: true,
  relax_column_count: true,
};

function countLines(values: string[]): number {
  return values.some((value) => value.includes('\n')) ? values.join('').split('\n').length : 1;
}

function createUnclosedQuoteError(lineNumber: number): ProblemError {
  return createFileError(
    'unclosed-quote',
    `В строке ${lineNumber} или ниже не закрыта кавычка. Исправьте её и загрузите файл снова`,
  );
}

/** Yields to the event loop between chunks, so that a large file does not delay other requests. */
async function* splitIntoChunks(text: string): AsyncGenerator<Buffer> {
  const bytes = Buffer.from(text);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}

async function parseTable(text: string, delimiter: string, headerLine: number): Promise<RawTable> {
  const parser = createParser({ ...PARSER_OPTIONS, delimiter, from_line: headerLine });
  const rows: AsyncIterable<string[]> = Readable.from(splitIntoChunks(text)).pipe(parser);
  const records: FileRecord[] = [];
  let header: string[] = [];
  let lineNumber = headerLine;
  // A stray opening quote makes one cell of all the rows up to the next quote.
  const containsRows = (cell: string): boolean =>
    cell.includes('\n') && cell.split(delimiter).length >= header.length;
  try {
    for await (const cells of rows) {
      const values = cells.map(normaliseCell);
      if (lineNumber === headerLine) header = values;
      else if (cells.some(containsRows)) throw createUnclosedQuoteError(lineNumber);
      else if (values.some(Boolean)) records.push({ lineNumber, values });
      assertRowCountWithinLimit(records.length);
      lineNumber += countLines(cells);
    }
  } catch (error) {
    throw error instanceof CsvError ? createUnclosedQuoteError(lineNumber) : error;
  }
  return { header, records };
}

/** The delimiter is the one that splits some row into the required column names. */
export async function readCsvTable(file: TableFile, columns: ColumnDefinitions): Promise<RawTable> {
  const text = decodeText(file).replace(/\r\n?/g, '\n');
  const leadingText = text
    .slice(0, HEADER_SEARCH_LENGTH)
    .split('\n', HEADER_SEARCH_ROW_COUNT)
    .join('\n');
  const candidateRows: string[][] = [];
  for (const delimiter of DELIMITERS) {
    const rows = parse(leadingText, {
      ...PARSER_OPTIONS,
      delimiter,
      skip_records_with_error: true,
    });
    const headerIndex = findHeaderIndex(rows, columns);
    if (headerIndex >= 0) {
      const titleRows = rows.slice(0, headerIndex);
      const headerLine = titleRows.reduce((line, row) => line + countLines(row), 1);
      return parseTable(text, delimiter, headerLine);
    }
    candidateRows.push(...rows);
  }
  throw createMissingHeaderError(candidateRows, columns);
}

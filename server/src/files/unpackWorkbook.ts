import type { ProblemError } from '@medunitsa/domain/contract/problem';
import { strFromU8, unzip, type UnzipFileInfo, type Unzipped } from 'fflate';
import { createUnsupportedFormatError } from './fileFormat';
import { createFileError } from './tableFile';

const MAX_UNPACKED_MEGABYTES = 100;
const MAX_CELL_COUNT = 20_000_000;
const ROW_OR_CELL_ADDRESS_PATTERN = /\sr\s*=\s*["']([A-Z]*)(\d+)/g;

function createTooLargeError(cause: string): ProblemError {
  return createFileError(
    'workbook-too-large',
    `Книга XLSX слишком велика: ${cause}. Удалите лишние листы, строки и столбцы или сохраните таблицу как CSV`,
    413,
  );
}

/** fflate inflates an entry into a buffer of its declared size, so the sum bounds the memory. */
function unpackArchive(bytes: Uint8Array): Promise<Unzipped> {
  return new Promise((resolve, reject) => {
    let remainingBytes = MAX_UNPACKED_MEGABYTES * 1024 * 1024;
    const reserveEntryBytes = ({ size, originalSize }: UnzipFileInfo): boolean => {
      remainingBytes -= Math.max(size, originalSize);
      return remainingBytes >= 0;
    };
    unzip(bytes, { filter: reserveEntryBytes }, (error, entries) => {
      if (error) reject(error);
      else if (remainingBytes >= 0) resolve(entries);
      else reject(createTooLargeError(`после распаковки больше ${MAX_UNPACKED_MEGABYTES} МБ`));
    });
  });
}

/** The area from A1 to the farthest row and column, all of which read-excel-file allocates. */
function countCells(sheetXml: string): number {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, letters, digits] of sheetXml.matchAll(ROW_OR_CELL_ADDRESS_PATTERN)) {
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    columnCount = Math.max(columnCount, column);
    rowCount = Math.max(rowCount, Number(digits));
  }
  return rowCount * columnCount;
}

/** Refuses a ZIP archive that is not a workbook, or whose parsing would exhaust the memory. */
export async function unpackWorkbook(bytes: Uint8Array): Promise<Unzipped> {
  const entries = await unpackArchive(bytes);
  if (!entries['xl/workbook.xml']) {
    throw createUnsupportedFormatError(entries['content.xml'] ? 'таблица ODS' : 'архив ZIP');
  }
  const cellCount = Object.entries(entries)
    .filter(([path]) => path.endsWith('.xml'))
    .reduce((sum, [, content]) => sum + countCells(strFromU8(content)), 0);
  if (cellCount > MAX_CELL_COUNT) {
    throw createTooLargeError(`в ней больше ${MAX_CELL_COUNT / 1_000_000} млн ячеек`);
  }
  return entries;
}

import type { ProblemError } from '@medunitsa/domain/contract/problem';
import { createFileError } from './tableFile';

/** Each pattern is matched against the file's first bytes in hexadecimal. */
const UNSUPPORTED_SIGNATURES: [RegExp, string][] = [
  [/^d0cf11e0/, 'книга XLS (Excel 97–2003) или книга с паролем'],
  [/^52617221/, 'архив RAR'],
  [/^377abcaf/, 'архив 7z'],
  [/^1f8b/, 'архив GZIP'],
  [/^25504446/, 'документ PDF'],
  // A version byte, then the year, month and day of the last update.
  [/^(03|04|30|31|83|8b|f5)..0[1-9a-c][01]/, 'таблица DBF'],
  // "<?xml", "<!", "<html" or "<table", after an optional byte order mark.
  [/^(efbbbf)?3c(3f786d6c|21|68746d6c|7461626c65)/, 'документ XML или HTML'],
];

export function createUnsupportedFormatError(formatName: string): ProblemError {
  return createFileError(
    'unsupported-format',
    `Это ${formatName}: такие файлы не принимаются. Сохраните таблицу как CSV или XLSX`,
    415,
  );
}

/** Throws a problem that names the format when it is neither text nor a ZIP container. */
export function getFileFormat(bytes: Uint8Array): 'csv' | 'xlsx' {
  const signature = Buffer.from(bytes.subarray(0, 16)).toString('hex');
  const unsupported = UNSUPPORTED_SIGNATURES.find(([pattern]) => pattern.test(signature));
  if (unsupported) throw createUnsupportedFormatError(unsupported[1]);
  return /^504b(0304|0506)/.test(signature) ? 'xlsx' : 'csv';
}

import { isAscii, isUtf8 } from 'node:buffer';
import type { ProblemError } from '@medunitsa/domain/contract/problem';
import { createFileError, quoteCell, type TableFile } from './tableFile';

function createDecoder(encoding: string): TextDecoder {
  try {
    return new TextDecoder(encoding, { fatal: true });
  } catch {
    throw createFileError(
      'unknown-encoding',
      `Кодировка ${quoteCell(encoding)} неизвестна. Выберите utf-8 или windows-1251`,
    );
  }
}

function createWrongEncodingError(declared: string, suggested: string): ProblemError {
  return createFileError(
    'wrong-encoding',
    `Файл сохранён не в кодировке ${declared}. Выберите кодировку ${suggested}`,
  );
}

/** Single-byte decoders accept any input, so Unicode text declared as one is recognised here. */
function findUnicodeEncoding(bytes: Uint8Array): string | undefined {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return 'utf-16le';
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return 'utf-16be';
  return isUtf8(bytes) && !isAscii(bytes) ? 'utf-8' : undefined;
}

/** Decodes in the declared encoding only; a wrong declaration is refused, never corrected. */
export function decodeText({ bytes, encoding }: TableFile): string {
  const decoder = createDecoder(encoding);
  const unicodeEncoding = findUnicodeEncoding(bytes);
  if (unicodeEncoding && unicodeEncoding !== decoder.encoding) {
    throw createWrongEncodingError(decoder.encoding, unicodeEncoding);
  }
  try {
    return decoder.decode(bytes);
  } catch {
    throw createWrongEncodingError(decoder.encoding, 'windows-1251');
  }
}

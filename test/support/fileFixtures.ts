import { ProblemError, type Problem } from '@medunitsa/domain/contract/problem';
import writeXlsxFile, { type SheetData } from 'write-excel-file/node';

interface FileFixture {
  bytes: Uint8Array<ArrayBuffer>;
  encoding: string;
}

export function createTextFile(...lines: string[]): FileFixture {
  return { bytes: new TextEncoder().encode(lines.join('\n')), encoding: 'utf-8' };
}

export function createWindows1251File(...lines: string[]): FileFixture {
  const encoding = 'windows-1251';
  const allBytes = Uint8Array.from({ length: 256 }, (_, byte) => byte);
  const characters = new TextDecoder(encoding).decode(allBytes);
  const bytes = Uint8Array.from(lines.join('\r\n'), (character) => characters.indexOf(character));
  return { bytes, encoding };
}

export async function createWorkbookFile(...sheets: SheetData[]): Promise<FileFixture> {
  const workbook = writeXlsxFile(sheets.map((data) => ({ data, dateFormat: 'dd.mm.yyyy' })));
  return { bytes: new Uint8Array(await workbook.toBuffer()), encoding: 'utf-8' };
}

/** Resolves to the problem with which `operation` rejects. */
export async function captureProblem(operation: Promise<unknown>): Promise<Problem> {
  try {
    await operation;
  } catch (error) {
    if (error instanceof ProblemError) return error.problem;
    throw error;
  }
  throw new Error('Expected the operation to reject with a ProblemError');
}

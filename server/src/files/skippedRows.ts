import type { SkippedRow } from '@medunitsa/domain/contract/stock';

export function formatSkippedRow({ lineNumber, reason }: SkippedRow): string {
  return `Строка ${lineNumber}: ${reason}`;
}

export function sortByLineNumber(rows: SkippedRow[]): SkippedRow[] {
  return rows.toSorted((left, right) => left.lineNumber - right.lineNumber);
}

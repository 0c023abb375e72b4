import { ProblemError } from '@medunitsa/domain/contract/problem';
import { stockRequestSchema } from '@medunitsa/domain/contract/stock';
import { convertToKopecks } from '@medunitsa/domain/money/kopecks';
import { assertRowCountWithinLimit } from '../files/tableFile';
import { createValidationError } from '../http/router';
import type { StockRow } from './stockRow';

function parseJson(text: string): { items?: unknown } | null {
  try {
    return JSON.parse(text);
  } catch {
    throw new ProblemError({
      status: 400,
      code: 'invalid-request',
      detail: 'Не удалось прочитать JSON в теле запроса',
    });
  }
}

export function readStockJson(text: string): StockRow[] {
  const body = parseJson(text);
  // Checked first, because zod validates every item before the length of the array.
  if (Array.isArray(body?.items)) assertRowCountWithinLimit(body.items.length);
  const { data, error } = stockRequestSchema.safeParse(body);
  if (error) throw createValidationError(error);
  return data.items.map(({ barcode, quantity, price }, index) => ({
    lineNumber: index + 1,
    barcode: String(barcode),
    quantity,
    price: typeof price === 'number' ? convertToKopecks(price) : { reason: 'Не указана цена' },
  }));
}

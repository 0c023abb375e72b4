import { MAX_PRICE_KOPECKS } from '@medunitsa/domain/contract/limits';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import type { Kopecks } from '@medunitsa/domain/money/kopecks';
import { quoteCell } from '../files/tableFile';
import type { StockRow } from './stockRow';

export type Batch =
  | { status: 'sellable'; packCount: number; price: Kopecks }
  /** An `unsellable` batch is known to add nothing; what an `invalid` one adds is unknown. */
  | { status: 'unsellable' | 'invalid'; reason: string };

const MAX_BATCH_PACK_COUNT = 1_000_000;

function createInvalidBatch(reason: string): Batch {
  return { status: 'invalid', reason };
}

function describeShortage(quantity: number): string {
  if (quantity < 0) return 'Отрицательный остаток';
  return quantity === 0 ? 'Нулевой остаток' : 'Остаток меньше целой упаковки';
}

/** `today` is the ISO date in the pharmacy's city. A batch is sellable through its expiry date. */
export function evaluateBatch({ quantity, price, expiry }: StockRow, today: string): Batch {
  const expiryDates = expiry?.dates ?? [];
  const pastDateCount = expiryDates.filter((date) => date < today).length;
  if (expiry && pastDateCount > 0 && pastDateCount === expiryDates.length) {
    return { status: 'unsellable', reason: `Срок годности истёк: ${expiry.text}` };
  }
  if (typeof quantity !== 'number') return createInvalidBatch(quantity.reason);
  // Sums of split packs carry floating-point error, such as 2.9999999999999996.
  const packCount = Math.floor(quantity + 1e-9);
  if (packCount < 1) return { status: 'unsellable', reason: describeShortage(quantity) };
  if (packCount > MAX_BATCH_PACK_COUNT) {
    return createInvalidBatch(
      `Остаток больше ${MAX_BATCH_PACK_COUNT.toLocaleString('ru')} упаковок`,
    );
  }
  if (expiry && (expiryDates.length === 0 || pastDateCount > 0)) {
    return createInvalidBatch(
      `Срок годности ${quoteCell(expiry.text)} нельзя прочитать однозначно. Укажите его как ДД.ММ.ГГГГ`,
    );
  }
  if (typeof price !== 'number') return createInvalidBatch(price.reason);
  if (price <= 0) return createInvalidBatch('Цена должна быть больше нуля');
  if (price > MAX_PRICE_KOPECKS) {
    return createInvalidBatch(`Цена больше ${formatRoubles(MAX_PRICE_KOPECKS)}`);
  }
  return { status: 'sellable', packCount, price };
}

import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import type { Kopecks } from '@medunitsa/domain/money/kopecks';

/** «3 × 19,99 ₽» */
export function formatQuantityAndPrice({ qty, price }: { qty: number; price: Kopecks }): string {
  return `${qty}\u00A0×\u00A0${formatRoubles(price)}`;
}

export function formatTradeNames(lines: readonly { tradeName: string }[]): string {
  return [...new Set(lines.map((line) => line.tradeName))].join(', ');
}

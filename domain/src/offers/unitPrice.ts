import type { Pack } from '../contract/catalogue';
import type { Kopecks } from '../money/kopecks';

/**
 * Kopecks for one `pack.unit`, unrounded so that comparisons are exact; `formatRoubles` rounds it.
 * Null when the pack's amount is unknown.
 */
export function calculateUnitPrice(price: Kopecks, pack: Pick<Pack, 'amount'>): number | null {
  return pack.amount !== null && pack.amount > 0 ? price / pack.amount : null;
}

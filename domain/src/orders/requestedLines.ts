import type { Offer } from '../contract/offers';
import type { RequestedLine } from '../contract/orders';
import type { ChangedLine } from '../contract/problem';

export type CurrentOffer = Pick<Offer, 'medicineId' | 'price' | 'quantity'>;

/** Sums the lines of one medicine, at the lowest price that the shopper saw. */
export function mergeRequestedLines(lines: readonly RequestedLine[]): RequestedLine[] {
  const linesByMedicineId = new Map<string, RequestedLine>();
  for (const { medicineId, qty, price } of lines) {
    const previousLine = linesByMedicineId.get(medicineId) ?? { qty: 0, price };
    linesByMedicineId.set(medicineId, {
      medicineId,
      qty: previousLine.qty + qty,
      price: Math.min(previousLine.price, price),
    });
  }
  return [...linesByMedicineId.values()];
}

/** Returns every line that one pharmacy's `offers` cannot fill at or below the line's price. */
export function findChangedLines(
  lines: readonly RequestedLine[],
  offers: readonly CurrentOffer[],
): ChangedLine[] {
  return mergeRequestedLines(lines).flatMap(({ medicineId, qty, price }): ChangedLine[] => {
    const offer = offers.find((candidate) => candidate.medicineId === medicineId);
    if (!offer) return [{ medicineId, available: 0, price: null }];
    const isChanged = qty > offer.quantity || offer.price > price;
    return isChanged ? [{ medicineId, available: offer.quantity, price: offer.price }] : [];
  });
}

import { z } from 'zod';
import { packDescriptionSchema, type Pack } from '../contract/catalogue';
import type { Offer } from '../contract/offers';
import { orderLineSchema, orderRequestSchema } from '../contract/orders';
import { pharmacySchema } from '../contract/pharmacies';
import { moneySchema, timestampSchema, uuidSchema } from '../contract/primitives';
import { sumLineTotals, type Kopecks } from '../money/kopecks';
import { containsMedicine, getManufacturer } from '../offers/makers';

/** `price` is the unit price that the shopper accepted; the last two fields are the latest offer. */
const cartLineSchema = orderLineSchema
  .omit({ isMissing: true })
  .extend({ currentPrice: moneySchema, available: z.int() });
export type CartLine = z.infer<typeof cartLineSchema>;

const cartGroupSchema = z.object({
  pharmacy: pharmacySchema,
  lines: z.array(cartLineSchema),
  /** Set from just before sending until the outcome is known. It locks the group. */
  pendingRequest: orderRequestSchema.nullable(),
  /** Why the last attempt failed, when the cause is not on a line. */
  failureMessage: z.string().nullable(),
});
export type CartGroup = z.infer<typeof cartGroupSchema>;

export const cartSchema = z.object({
  /** One for each pharmacy; never without lines. */
  groups: z.array(cartGroupSchema),
  /** The latest submission of this cart. */
  checkout: z.object({ id: uuidSchema, startedAt: timestampSchema }).nullable(),
});
export type Cart = z.infer<typeof cartSchema>;

export const EMPTY_CART: Cart = { groups: [], checkout: null };

export type LineKey = Pick<Offer, 'pharmacyId' | 'medicineId'>;

export interface OfferSelection {
  pack: Pack;
  offer: Offer;
  qty: number;
}

export function buildCartLine({ pack, offer, qty }: OfferSelection): CartLine {
  return {
    // Parsing drops the fields of `pack` that a line does not keep.
    ...packDescriptionSchema.parse(pack),
    medicineId: offer.medicineId,
    manufacturer: getManufacturer(pack, offer.medicineId),
    qty,
    price: offer.price,
    currentPrice: offer.price,
    available: offer.quantity,
  };
}

export function isGroupLocked(group: CartGroup): boolean {
  return group.pendingRequest !== null;
}

export function isLineOfPack(line: { medicineId: string }, pack: Pack): boolean {
  return containsMedicine(pack, line.medicineId);
}

export function hasShortage(line: CartLine): boolean {
  return line.qty > line.available;
}

export function hasPriceIncrease(line: CartLine): boolean {
  return line.available > 0 && line.currentPrice > line.price;
}

export function needsRepair(line: CartLine): boolean {
  return hasShortage(line) || hasPriceIncrease(line);
}

export function findGroup(cart: Cart, pharmacyId: string): CartGroup | undefined {
  return cart.groups.find((group) => group.pharmacy.id === pharmacyId);
}

export function findLine(cart: Cart, { pharmacyId, medicineId }: LineKey): CartLine | undefined {
  return findGroup(cart, pharmacyId)?.lines.find((line) => line.medicineId === medicineId);
}

export function listLines(groups: readonly CartGroup[]): CartLine[] {
  return groups.flatMap((group) => group.lines);
}

export function sumGroupTotals(groups: readonly CartGroup[]): Kopecks {
  return sumLineTotals(listLines(groups));
}

export function listEditableGroups(cart: Cart, cityId: string): CartGroup[] {
  return cart.groups.filter((group) => group.pharmacy.cityId === cityId && !isGroupLocked(group));
}

export function countPacks(groups: readonly CartGroup[]): number {
  return listLines(groups).reduce((packCount, line) => packCount + line.qty, 0);
}

import { MAX_LINE_COUNT, MAX_LINE_QUANTITY } from '../contract/limits';
import type { Pharmacy } from '../contract/pharmacies';
import { ProblemError } from '../contract/problem';
import type { Kopecks } from '../money/kopecks';
import {
  buildCartLine,
  findGroup,
  isGroupLocked,
  isLineOfPack,
  listLines,
  needsRepair,
  type Cart,
  type CartGroup,
  type CartLine,
  type LineKey,
  type OfferSelection,
} from './cart';
import { updateLineOffer } from './cartOffers';

function assertEditable(group: CartGroup): void {
  if (!isGroupLocked(group)) return;
  throw new ProblemError({
    status: 409,
    code: 'cart-group-locked',
    detail: 'Заказ в эту аптеку уже отправлен. Дождитесь ответа в корзине',
  });
}

function assertWithinLimits(cart: Cart): void {
  const lines = listLines(cart.groups);
  if (lines.length > MAX_LINE_COUNT) {
    const detail = `В корзине может быть не больше ${MAX_LINE_COUNT} позиций`;
    throw new ProblemError({ status: 422, code: 'too-many-cart-lines', detail });
  }
  if (lines.some((line) => line.qty > MAX_LINE_QUANTITY)) {
    const detail = `Можно забронировать не больше ${MAX_LINE_QUANTITY} упаковок одного лекарства`;
    throw new ProblemError({ status: 422, code: 'cart-quantity-too-large', detail });
  }
}

function setGroups(cart: Cart, groups: CartGroup[]): Cart {
  return { ...cart, groups: groups.filter((group) => group.lines.length > 0) };
}

function editLines(cart: Cart, pharmacyId: string, edit: (lines: CartLine[]) => CartLine[]): Cart {
  const groups = cart.groups.map((group) => {
    if (group.pharmacy.id !== pharmacyId) return group;
    assertEditable(group);
    const lines = edit(group.lines).filter((line) => line.qty > 0);
    return { ...group, lines, failureMessage: null };
  });
  const editedCart = setGroups(cart, groups);
  assertWithinLimits(editedCart);
  return editedCart;
}

function editLine(cart: Cart, key: LineKey, changes: Partial<CartLine>): Cart {
  return editLines(cart, key.pharmacyId, (lines) =>
    lines.map((line) => (line.medicineId === key.medicineId ? { ...line, ...changes } : line)),
  );
}

/** The first line of an empty cart begins an unrelated purchase. */
export function getContinuedCheckout(cart: Cart): Cart['checkout'] {
  return cart.groups.length === 0 ? null : cart.checkout;
}

function ensureGroup(cart: Cart, pharmacy: Pharmacy): Cart {
  if (findGroup(cart, pharmacy.id)) return cart;
  return {
    groups: [...cart.groups, { pharmacy, lines: [], pendingRequest: null, failureMessage: null }],
    checkout: getContinuedCheckout(cart),
  };
}

function mergeLine(lines: CartLine[], newLine: CartLine): CartLine[] {
  const existingLine = lines.find((line) => line.medicineId === newLine.medicineId);
  if (!existingLine) return [...lines, newLine];
  const mergedLine = {
    ...updateLineOffer(existingLine, { available: newLine.available, price: newLine.currentPrice }),
    qty: Math.max(existingLine.qty, newLine.qty),
  };
  return lines.map((line) => (line === existingLine ? mergedLine : line));
}

export function getMaxQuantity(available: number): number {
  return Math.min(available, MAX_LINE_QUANTITY);
}

/** Adds `newLines`. A line that is already there is raised to the new `qty`, never summed. */
export function ensureLines(cart: Cart, pharmacy: Pharmacy, newLines: readonly CartLine[]): Cart {
  if (newLines.length === 0) return cart;
  return editLines(ensureGroup(cart, pharmacy), pharmacy.id, (lines) =>
    newLines.reduce(mergeLine, lines),
  );
}

/** Removes the matching lines from the unlocked groups of `cityId`. */
export function removeCityLines(
  cart: Cart,
  cityId: string,
  shouldRemove: (line: CartLine, pharmacyId: string) => boolean,
): Cart {
  const groups = cart.groups.map((group) =>
    group.pharmacy.cityId !== cityId || isGroupLocked(group)
      ? group
      : { ...group, lines: group.lines.filter((line) => !shouldRemove(line, group.pharmacy.id)) },
  );
  return setGroups(cart, groups);
}

function isReplacedBy(
  { pack, offer }: OfferSelection,
  line: CartLine,
  pharmacyId: string,
): boolean {
  const isSameLine = pharmacyId === offer.pharmacyId && line.medicineId === offer.medicineId;
  return !isSameLine && needsRepair(line) && isLineOfPack(line, pack);
}

/** As `ensureLines`; each selection also replaces its pack's lines that cannot be ordered. */
export function ensureOffers(
  cart: Cart,
  pharmacy: Pharmacy,
  selections: readonly OfferSelection[],
): Cart {
  const remainingCart = removeCityLines(cart, pharmacy.cityId, (line, pharmacyId) =>
    selections.some((selection) => isReplacedBy(selection, line, pharmacyId)),
  );
  const { groups } = ensureLines(remainingCart, pharmacy, selections.map(buildCartLine));
  return { groups, checkout: getContinuedCheckout(cart) };
}

/** A `qty` of 0 removes the line, and the group with its last line. */
export function setLineQuantity(cart: Cart, key: LineKey, qty: number): Cart {
  return editLine(cart, key, { qty });
}

/** `price` is the one on screen, so a later increase needs its own acceptance. */
export function acceptLinePrice(cart: Cart, key: LineKey, price: Kopecks): Cart {
  return editLine(cart, key, { price });
}

export function removeGroup(cart: Cart, pharmacyId: string): Cart {
  return editLines(cart, pharmacyId, () => []);
}

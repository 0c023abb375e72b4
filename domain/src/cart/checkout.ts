import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { OrderContact, OrderRequest } from '../contract/orders';
import type { ChangedLine } from '../contract/problem';
import { isGroupLocked, type Cart } from './cart';
import { updateLineOffer } from './cartOffers';

/** A group that is repaired and sent again within this time joins the same pickup view. */
const CHECKOUT_DURATION_MINUTES = 60;

interface CheckoutOptions {
  contact: OrderContact;
  generateId: () => string;
  now: Date;
}

export interface OrderFailure {
  message?: string;
  changedLines?: readonly ChangedLine[];
}

/** Gives every unlocked group a request with a new order id. `requests` holds only those. */
export function startCheckout(
  cart: Cart,
  { contact, generateId, now }: CheckoutOptions,
): { cart: Cart; requests: OrderRequest[] } {
  const checkout =
    cart.checkout && differenceInMinutes(now, cart.checkout.startedAt) < CHECKOUT_DURATION_MINUTES
      ? cart.checkout
      : { id: generateId(), startedAt: now.toISOString() };
  const requests: OrderRequest[] = [];
  const groups = cart.groups.map((group) => {
    if (isGroupLocked(group)) return group;
    const pendingRequest = {
      ...contact,
      id: generateId(),
      checkoutId: checkout.id,
      pharmacyId: group.pharmacy.id,
      items: group.lines.map(({ medicineId, qty, price }) => ({ medicineId, qty, price })),
    };
    requests.push(pendingRequest);
    return { ...group, pendingRequest, failureMessage: null };
  });
  return { cart: { groups, checkout }, requests };
}

export function listPendingOrderIds(cart: Cart): string[] {
  return cart.groups.flatMap((group) => group.pendingRequest?.id ?? []);
}

export function removePlacedGroup(cart: Cart, orderId: string): Cart {
  return { ...cart, groups: cart.groups.filter((group) => group.pendingRequest?.id !== orderId) };
}

/** Call only when it is certain that no order with `orderId` exists. */
export function unlockFailedGroup(
  cart: Cart,
  orderId: string,
  { message, changedLines = [] }: OrderFailure,
): Cart {
  const groups = cart.groups.map((group) => {
    if (group.pendingRequest?.id !== orderId) return group;
    const lines = group.lines.map((line) => {
      const changedLine = changedLines.find(({ medicineId }) => medicineId === line.medicineId);
      return changedLine ? updateLineOffer(line, changedLine) : line;
    });
    return { ...group, lines, pendingRequest: null, failureMessage: message ?? null };
  });
  return { ...cart, groups };
}

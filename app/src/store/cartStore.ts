import {
  cartSchema,
  EMPTY_CART,
  type Cart,
  type LineKey,
  type OfferSelection,
} from '@medunitsa/domain/cart/cart';
import { ensureOffers, setLineQuantity } from '@medunitsa/domain/cart/cartEdits';
import { refreshCart, type CityOffers } from '@medunitsa/domain/cart/cartOffers';
import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import { ProblemError } from '@medunitsa/domain/contract/problem';
import { i18n } from '../i18n/i18n';
import { createPersistedStore } from './persistedStore';
import {
  hideSnackbar,
  showSnackbar,
  useSnackbarStore,
  type SnackbarMessage,
} from './snackbarStore';

export const useCartStore = createPersistedStore({
  name: 'cart',
  version: 1,
  scope: 'account',
  schema: cartSchema,
  initialState: EMPTY_CART,
});

let undoAction: SnackbarMessage['action'];

/** Undo restores a whole earlier cart, so it must not outlive the next edit or order. */
function dismissUndo(): void {
  if (undoAction && useSnackbarStore.getState().message?.action === undoAction) hideSnackbar();
}

/** Applies a cart rule. Shows its refusal, if any, and returns whether it succeeded. */
export function editCart(edit: (cart: Cart) => Cart): boolean {
  try {
    useCartStore.setState(edit);
  } catch (error) {
    if (!(error instanceof ProblemError)) throw error;
    showSnackbar(error.problem.detail);
    return false;
  }
  dismissUndo();
  return true;
}

export function editCartWithUndo(edit: (cart: Cart) => Cart, message: string): boolean {
  const previousCart = useCartStore.getState();
  if (!editCart(edit)) return false;
  undoAction = { label: i18n.t('undo'), onPress: () => useCartStore.setState(previousCart) };
  showSnackbar(message, undoAction);
  return true;
}

/** Raises each line to at least its `qty`. Shows a refusal and returns whether it succeeded. */
export function ensureCartLines(pharmacy: Pharmacy, lines: readonly OfferSelection[]): boolean {
  return editCart((cart) => ensureOffers(cart, pharmacy, lines));
}

/** A `qty` of 0 removes the line and offers undo in a message that names `tradeName`. */
export function setCartQuantity(key: LineKey, qty: number, tradeName: string): void {
  const applyQuantity = (cart: Cart): Cart => setLineQuantity(cart, key, qty);
  if (qty > 0) editCart(applyQuantity);
  else editCartWithUndo(applyQuantity, i18n.t('cart:removed', { name: tradeName }));
}

export function saveCartOffers(cityOffers: CityOffers): void {
  useCartStore.setState((cart) => refreshCart(cart, cityOffers));
}

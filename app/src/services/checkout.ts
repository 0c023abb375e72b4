import { isGroupLocked } from '@medunitsa/domain/cart/cart';
import {
  listPendingOrderIds,
  removePlacedGroup,
  startCheckout,
  unlockFailedGroup,
  type OrderFailure,
} from '@medunitsa/domain/cart/checkout';
import type { Order, OrderContact, OrderRequest } from '@medunitsa/domain/contract/orders';
import { ProblemError, type Problem } from '@medunitsa/domain/contract/problem';
import uuid from 'react-native-uuid';
import { invalidateAccount } from '../hooks/useAccountRefresh';
import { i18n } from '../i18n/i18n';
import { editCart, useCartStore } from '../store/cartStore';
import { clearInFlight, isInFlight, markInFlight } from '../store/inFlightStore';
import { useOrderDraftStore } from '../store/orderDraftStore';
import { saveOrders } from '../store/ordersStore';
import { showSnackbar } from '../store/snackbarStore';
import type { Backend } from './backend';

/**
 * False once the order has been resolved, and after a sign-out or a change of account, which
 * clear the cart. A reply for such an order must be discarded.
 */
function isOrderPending(orderId: string): boolean {
  return listPendingOrderIds(useCartStore.getState()).includes(orderId);
}

function recordPlacedOrder(order: Order): void {
  saveOrders([order]);
  editCart((cart) => removePlacedGroup(cart, order.id));
  if (useCartStore.getState().groups.length === 0) useOrderDraftStore.resetState();
  invalidateAccount();
}

function recordFailure(orderId: string, failure: OrderFailure): void {
  editCart((cart) => unlockFailedGroup(cart, orderId, failure));
}

function describeRefusal(problem: Problem): OrderFailure {
  if (problem.status === 401) return { message: i18n.t('cart:unknown.notPlaced') };
  return problem.items ? { changedLines: problem.items } : { message: problem.detail };
}

async function sendOrder(backend: Backend, request: OrderRequest): Promise<void> {
  if (!isOrderPending(request.id)) return;
  try {
    const order = await backend.placeOrder(request);
    if (isOrderPending(request.id)) recordPlacedOrder(order);
  } catch (error) {
    // After a 5xx or no reply the order may exist, so its group stays locked until it is settled.
    const isRefusal = error instanceof ProblemError && error.problem.status < 500;
    if (isRefusal) recordFailure(request.id, describeRefusal(error.problem));
  }
}

/** Sends one order for each unlocked group. The groups lock at once, so a second tap does nothing. */
export async function submitCart(backend: Backend, contact: OrderContact): Promise<void> {
  const currentCart = useCartStore.getState();
  if (currentCart.groups.every(isGroupLocked)) return;
  const { cart, requests } = startCheckout(currentCart, {
    contact,
    generateId: () => uuid.v4(),
    now: new Date(),
  });
  for (const request of requests) markInFlight(request.id);
  editCart(() => cart);

  // An id that is not in storage could not be settled after a restart.
  const isSaved = await useCartStore.waitUntilSaved();
  await Promise.all(
    requests.map(async (request) => {
      if (isSaved) await sendOrder(backend, request);
      else recordFailure(request.id, { message: i18n.t('errors.saveFailed') });
      clearInFlight(request.id);
    }),
  );
}

/** Records as placed each of `orders` whose outcome was unknown. */
export function resolveUnknownOrders(orders: readonly Order[]): void {
  for (const order of orders) {
    if (!isOrderPending(order.id) || isInFlight(order.id)) continue;
    recordPlacedOrder(order);
    showSnackbar(i18n.t('cart:unknown.placed', { number: order.number }));
  }
}

/** Gets the order with `orderId` or voids the id. Pass only ids from `useUnknownOrderIds`. */
export async function settleOrder(backend: Backend, orderId: string): Promise<void> {
  const order = await backend.settleOrder(orderId);
  if (order) {
    resolveUnknownOrders([order]);
  } else if (isOrderPending(orderId)) {
    recordFailure(orderId, { message: i18n.t('cart:unknown.notPlaced') });
    showSnackbar(i18n.t('cart:unknown.voided'));
  }
}

import { buildOfferQuery } from '@medunitsa/domain/cart/cartOffers';
import {
  applyReorder,
  planReorder,
  type ReorderMode,
  type ReorderPlan,
} from '@medunitsa/domain/cart/reorder';
import type { Order } from '@medunitsa/domain/contract/orders';
import { formatTradeNames } from '../../components/cart/lineText';
import { fetchListOffers } from '../../hooks/useListOffersQuery';
import { i18n } from '../../i18n/i18n';
import type { Backend } from '../../services/backend';
import { editCart, useCartStore } from '../../store/cartStore';
import { saveOrders } from '../../store/ordersStore';
import { getDataOwnerId } from '../../store/sessionStore';
import { showSnackbar } from '../../store/snackbarStore';

/** False when a reply arrives after a sign-out or a change of account. */
function isOwnOrder(order: Order): boolean {
  return order.userId === getDataOwnerId();
}

async function fetchReorderPlan(
  backend: Backend,
  order: Order,
  mode: ReorderMode,
): Promise<ReorderPlan> {
  const items = buildOfferQuery(order.items);
  const cityOffers = await fetchListOffers(backend, order.pharmacy.cityId, items);
  return planReorder({ order, mode, cityOffers, now: new Date() });
}

function addToCart(plan: ReorderPlan, mode: ReorderMode): boolean {
  if (!editCart((cart) => applyReorder(cart, plan))) return false;
  showSnackbar(
    plan.notFoundLines.length > 0
      ? i18n.t('orders:reorder.notFound', { names: formatTradeNames(plan.notFoundLines) })
      : i18n.t(`orders:reorder.results.${mode}`),
  );
  return true;
}

export async function cancelOrder(backend: Backend, order: Order): Promise<void> {
  const cancelledOrder = await backend.cancelOrder(order.id);
  if (!isOwnOrder(order)) return;
  saveOrders([cancelledOrder]);
  showSnackbar(i18n.t('orders:cancel.done', { number: order.number }));
}

/** Resolves to whether the lines of `order` are now in the cart. */
export async function repeatOrder(
  backend: Backend,
  order: Order,
  mode: ReorderMode,
): Promise<boolean> {
  const plan = await fetchReorderPlan(backend, order, mode);
  return isOwnOrder(order) && addToCart(plan, mode);
}

/** Cancels `order` only if other pharmacies have all of it. Resolves as `repeatOrder` does. */
export async function moveOrder(backend: Backend, order: Order): Promise<boolean> {
  const plan = await fetchReorderPlan(backend, order, 'all-elsewhere');
  if (!isOwnOrder(order)) return false;
  if (plan.notFoundLines.length > 0) {
    const names = formatTradeNames(plan.notFoundLines);
    showSnackbar(i18n.t('orders:cancel.moveRefused', { names }));
    return false;
  }
  // A dry run, which throws before the cancellation if the cart would refuse the lines.
  applyReorder(useCartStore.getState(), plan);
  await cancelOrder(backend, order);
  return isOwnOrder(order) && addToCart(plan, 'all-elsewhere');
}

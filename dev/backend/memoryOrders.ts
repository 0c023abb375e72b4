import type { Order, OrderRequest } from '@medunitsa/domain/contract/orders';
import { getManufacturer } from '@medunitsa/domain/offers/makers';
import { anonymiseOrder } from '@medunitsa/domain/orders/anonymiseOrder';
import { assertSameRequest } from '@medunitsa/domain/orders/assertSameRequest';
import { buildOrder, type OrderableOffer } from '@medunitsa/domain/orders/buildOrder';
import {
  createOrderIdConflictError,
  createOrderIdVoidError,
  createOrderNotFoundError,
} from '@medunitsa/domain/orders/orderProblems';
import { isLiveState } from '@medunitsa/domain/orders/orderStates';
import {
  applyExpiry,
  transitionOrder,
  type OrderTransition,
} from '@medunitsa/domain/orders/transitionOrder';
import { indexPacks } from './memoryCatalogue';
import { getPharmacyRecord } from './memoryPharmacies';
import {
  generateDigits,
  type AccountRecord,
  type MemoryState,
  type OrderRecord,
  type PharmacyRecord,
} from './memoryState';
import { applyStockEffects, listPharmacyOffers } from './memoryStock';

export function listAccountOrders(state: MemoryState, { account }: AccountRecord): Order[] {
  return state.orders.map(({ order }) => order).filter(({ userId }) => userId === account.id);
}

function findOrderRecord(state: MemoryState, orderId: string): OrderRecord | undefined {
  return state.orders.find(({ order }) => order.id === orderId);
}

function findAccountOrder(state: MemoryState, owner: AccountRecord, orderId: string): Order | null {
  return listAccountOrders(state, owner).find(({ id }) => id === orderId) ?? null;
}

function listOrderableOffers(state: MemoryState, record: PharmacyRecord): OrderableOffer[] {
  const packIndex = indexPacks(state);
  return listPharmacyOffers(state, record).map((offer) => {
    const pack = packIndex.getPack(offer.medicineId);
    return { ...offer, pack, manufacturer: getManufacturer(pack, offer.medicineId) };
  });
}

export function placeOrder(state: MemoryState, owner: AccountRecord, request: OrderRequest): Order {
  const existingRecord = findOrderRecord(state, request.id);
  if (existingRecord) {
    if (existingRecord.order.userId !== owner.account.id) throw createOrderIdConflictError();
    assertSameRequest(existingRecord.request, request);
    return existingRecord.order;
  }
  if (owner.voidOrderIds.has(request.id)) throw createOrderIdVoidError();

  const pharmacyRecord = getPharmacyRecord(state, request.pharmacyId);
  const liveOrders = listAccountOrders(state, owner).filter(({ status }) => isLiveState(status));
  const order = buildOrder(request, {
    userId: owner.account.id,
    number: generateDigits(state, 6),
    pharmacy: pharmacyRecord.pharmacy,
    offers: listOrderableOffers(state, pharmacyRecord),
    liveOrderCount: liveOrders.length,
    now: state.now(),
  });
  state.orders.unshift({ order, request, baselineOnHand: {} });
  owner.account.name ??= request.customerName;
  return order;
}

export function changeOrderState(
  state: MemoryState,
  orderId: string,
  transition: OrderTransition,
): Order {
  const record = findOrderRecord(state, orderId);
  if (!record) throw createOrderNotFoundError();
  const previousStatus = record.order.status;
  record.order = transitionOrder(record.order, transition, state.now());
  if (record.order.status !== previousStatus) applyStockEffects(state, record);
  return record.order;
}

export function cancelOrder(state: MemoryState, owner: AccountRecord, orderId: string): Order {
  if (!findAccountOrder(state, owner, orderId)) throw createOrderNotFoundError();
  return changeOrderState(state, orderId, { status: 'cancelled', actor: 'shopper' });
}

export function settleOrder(
  state: MemoryState,
  owner: AccountRecord,
  orderId: string,
): Order | null {
  const order = findAccountOrder(state, owner, orderId);
  if (!order) owner.voidOrderIds.add(orderId);
  return order;
}

export function expireOrders(state: MemoryState): void {
  for (const record of state.orders) record.order = applyExpiry(record.order, state.now());
}

export function anonymiseAccountOrders(state: MemoryState, { account }: AccountRecord): void {
  for (const record of state.orders) {
    if (record.order.userId === account.id)
      record.order = anonymiseOrder(record.order, state.now());
  }
}

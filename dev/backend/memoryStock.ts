import type { Offer } from '@medunitsa/domain/contract/offers';
import type { OrderLine } from '@medunitsa/domain/contract/orders';
import { OFFER_HIDDEN_AFTER_HOURS } from '@medunitsa/domain/offers/staleness';
import { isLiveState } from '@medunitsa/domain/orders/orderStates';
import { getOnHandAfterPickup, rebaseOnHand } from '@medunitsa/domain/orders/pickupStock';
import { addHours } from 'date-fns/addHours';
import { getPharmacyRecord, listPharmacyRecords } from './memoryPharmacies';
import type { MemoryState, OfferRecord, OrderRecord, PharmacyRecord } from './memoryState';

/** Held is derived from the live orders, so it is never stored or released. */
function countHeld(state: MemoryState, pharmacyId: string, medicineId: string): number {
  return state.orders
    .filter(({ order }) => order.pharmacyId === pharmacyId && isLiveState(order.status))
    .flatMap(({ order }) => order.items)
    .filter((line) => line.medicineId === medicineId)
    .reduce((sum, line) => sum + line.qty, 0);
}

/** Includes offers whose packs are all held, with `quantity` 0. */
export function listPharmacyOffers(state: MemoryState, record: PharmacyRecord): Offer[] {
  const { pharmacy, offers, stockUpdatedAt } = record;
  if (!stockUpdatedAt || addHours(stockUpdatedAt, OFFER_HIDDEN_AFTER_HOURS) < state.now())
    return [];
  return offers
    .filter(({ onHand }) => onHand > 0)
    .map(({ medicineId, price, onHand }) => ({
      pharmacyId: pharmacy.id,
      medicineId,
      price,
      quantity: Math.max(0, onHand - countHeld(state, pharmacy.id, medicineId)),
      updatedAt: stockUpdatedAt,
    }));
}

/** The available offers of every medicine in the city, cheapest first. */
export function listCityOffers(state: MemoryState, cityId: string): Offer[] {
  return listPharmacyRecords(state, cityId)
    .flatMap((record) => listPharmacyOffers(state, record))
    .filter(({ quantity }) => quantity > 0)
    .sort((left, right) => left.price - right.price);
}

function subtractCollectedPacks(
  state: MemoryState,
  record: OrderRecord,
  { medicineId, qty }: OrderLine,
  offer: OfferRecord,
): void {
  const line = { qty, onHand: offer.onHand, baselineOnHand: record.baselineOnHand[medicineId] };
  offer.onHand = getOnHandAfterPickup(line);
  for (const { order, baselineOnHand } of state.orders) {
    if (order.pharmacyId === record.order.pharmacyId && medicineId in baselineOnHand) {
      baselineOnHand[medicineId] = rebaseOnHand(baselineOnHand[medicineId], line);
    }
  }
}

/** Changes on hand for the state that `record.order` has just entered. */
export function applyStockEffects(state: MemoryState, record: OrderRecord): void {
  const { pharmacyId, status, items } = record.order;
  const { offers } = getPharmacyRecord(state, pharmacyId);
  for (const line of items) {
    const offer = offers.find(({ medicineId }) => medicineId === line.medicineId);
    if (status === 'ready') record.baselineOnHand[line.medicineId] = offer?.onHand ?? 0;
    if (offer && status === 'rejected' && line.isMissing) offer.onHand = 0;
    if (offer && status === 'completed') subtractCollectedPacks(state, record, line, offer);
  }
}

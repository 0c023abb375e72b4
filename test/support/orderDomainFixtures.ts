import type { Order, OrderRequest } from '@medunitsa/domain/contract/orders';
import { buildOrder, type OrderableOffer } from '@medunitsa/domain/orders/buildOrder';
import { buildPack, buildPharmacy } from './domainFixtures';

export const ORDER_TIME = new Date('2027-01-07T07:30:00.000Z');

export function buildOrderableOffer(overrides: Partial<OrderableOffer> = {}): OrderableOffer {
  return {
    medicineId: '1',
    price: 10_000,
    quantity: 5,
    manufacturer: 'Фармстандарт',
    pack: buildPack(),
    ...overrides,
  };
}

/** A request for one pack of the default `buildOrderableOffer`. */
export function buildOrderRequest(overrides: Partial<OrderRequest> = {}): OrderRequest {
  return {
    id: '6f1c2a54-0d5e-4b8e-9a57-3c1f0e7d2b10',
    pharmacyId: 'pharmacy-1',
    items: [{ medicineId: '1', qty: 1, price: 10_000 }],
    customerName: 'Анна',
    customerPhone: '+79130000001',
    ...overrides,
  };
}

export function buildSubmittedOrder(
  request: Partial<OrderRequest> = {},
  context: Partial<Parameters<typeof buildOrder>[1]> = {},
): Order {
  return buildOrder(buildOrderRequest(request), {
    userId: 'account-1',
    number: '482913',
    pharmacy: buildPharmacy(),
    offers: [buildOrderableOffer()],
    liveOrderCount: 0,
    now: ORDER_TIME,
    ...context,
  });
}

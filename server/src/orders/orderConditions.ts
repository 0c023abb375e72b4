import { LIVE_ORDER_STATES } from '@medunitsa/domain/orders/orderStates';
import { eq, gte, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import { orders } from '../db/schema/orders';
import type { PharmacyReference } from '../http/router';

/** True also for an overdue order whose hold `expireOrders` has not released yet. */
export const holdsStock: SQL = inArray(orders.status, LIVE_ORDER_STATES);

export function isLiveOrder(now: Date): SQL {
  return sql`(${holdsStock} and ${or(isNull(orders.pickupBy), gte(orders.pickupBy, now))})`;
}

export function belongsToAccount(accountId: string): SQL {
  return eq(orders.accountId, accountId);
}

export function belongsToPharmacies(pharmacies: readonly PharmacyReference[]): SQL {
  return inArray(
    orders.pharmacyId,
    pharmacies.map((pharmacy) => pharmacy.id),
  );
}

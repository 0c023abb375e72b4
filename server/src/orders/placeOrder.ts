import type { Order, OrderRequest } from '@medunitsa/domain/contract/orders';
import { buildOrder } from '@medunitsa/domain/orders/buildOrder';
import { applyExpiry } from '@medunitsa/domain/orders/transitionOrder';
import { and, eq, isNull } from 'drizzle-orm';
import { accounts } from '../db/schema/accounts';
import { orders } from '../db/schema/orders';
import { pharmacies } from '../db/schema/pharmacies';
import type { ServerDependencies } from '../dependencies';
import { lockPharmacies } from '../pharmacies/lockPharmacy';
import { createPharmacyNotFoundError } from '../pharmacies/pharmacyNotFound';
import { selectPharmacies } from '../pharmacies/selectPharmacies';
import { claimOrderId } from './claimOrderId';
import { generateOrderNumber, insertOrder } from './insertOrder';
import { belongsToAccount, isLiveOrder } from './orderConditions';
import { selectOrderableOffers } from './selectOrderableOffers';

/** Places the order and holds its stock. A repeat of `request` returns the same order. */
export function placeOrder(
  { db, clock }: Pick<ServerDependencies, 'db' | 'clock'>,
  accountId: string,
  request: OrderRequest,
): Promise<Order> {
  return db.transaction(async (tx) => {
    const existingOrder = await claimOrderId(tx, accountId, request);
    if (existingOrder) return applyExpiry(existingOrder, clock.now());

    // A refusal below rolls this back.
    await tx
      .update(accounts)
      .set({ name: request.customerName })
      .where(and(eq(accounts.id, accountId), isNull(accounts.name)));
    const liveOrderCount = await tx.$count(
      orders,
      and(belongsToAccount(accountId), isLiveOrder(clock.now())),
    );

    const isRequestedPharmacy = eq(pharmacies.externalId, request.pharmacyId);
    const [lockedPharmacy] = await lockPharmacies(tx, isRequestedPharmacy);
    if (!lockedPharmacy) throw createPharmacyNotFoundError(request.pharmacyId);
    const [pharmacy] = await selectPharmacies(tx, isRequestedPharmacy);

    const now = clock.now();
    const medicineIds = request.items.map((line) => line.medicineId);
    const order = buildOrder(request, {
      userId: accountId,
      number: generateOrderNumber(),
      pharmacy,
      offers: await selectOrderableOffers(tx, lockedPharmacy.id, medicineIds, now),
      liveOrderCount,
      now,
    });
    return insertOrder(tx, order, { request, pharmacyId: lockedPharmacy.id });
  });
}

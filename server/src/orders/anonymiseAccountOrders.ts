import { anonymiseOrder, ERASED_PERSONAL_FIELDS } from '@medunitsa/domain/orders/anonymiseOrder';
import { and } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { orders } from '../db/schema/orders';
import { lockPharmacy } from '../pharmacies/lockPharmacy';
import { belongsToAccount, holdsStock } from './orderConditions';
import { saveTransition } from './saveTransition';
import { selectOrders } from './selectOrders';
import { updateOrders } from './updateOrders';

/**
 * Cancels the account's cancellable orders, and erases contact details and the account link from all
 * of them. The caller has locked the account row, so no order can be placed meanwhile.
 */
export async function anonymiseAccountOrders(
  tx: Transaction,
  accountId: string,
  now: Date,
): Promise<void> {
  const where = and(belongsToAccount(accountId), holdsStock);
  const pharmacyRows = await tx
    .selectDistinct({ pharmacyId: orders.pharmacyId })
    .from(orders)
    .where(where)
    .orderBy(orders.pharmacyId);
  for (const { pharmacyId } of pharmacyRows) await lockPharmacy(tx, pharmacyId);

  for (const storedOrder of await selectOrders(tx, { where })) {
    await saveTransition(tx, storedOrder, anonymiseOrder(storedOrder.order, now));
  }
  await updateOrders(tx, belongsToAccount(accountId), {
    ...ERASED_PERSONAL_FIELDS,
    accountId: null,
  });
}

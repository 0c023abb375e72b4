import type { Order } from '@medunitsa/domain/contract/orders';
import { transitionOrder, type OrderTransition } from '@medunitsa/domain/orders/transitionOrder';
import type { SQL } from 'drizzle-orm';
import type { ServerDependencies } from '../dependencies';
import { lockOrder } from './lockOrder';
import { buildOrderSms, sendSmsInBackground } from './orderSms';
import { saveTransition } from './saveTransition';

interface StateChange {
  orderId: string;
  /** `belongsToAccount` or `belongsToPharmacies`. */
  ownerCondition: SQL;
  transition: OrderTransition;
}

export async function changeOrderState(
  dependencies: ServerDependencies,
  { orderId, ownerCondition, transition }: StateChange,
): Promise<Order> {
  const { order, sms } = await dependencies.db.transaction(async (tx) => {
    const storedOrder = await lockOrder(tx, orderId, ownerCondition);
    // The clock is read after the lock, since the deadline can pass during the wait.
    const order = transitionOrder(storedOrder.order, transition, dependencies.clock.now());
    const isChanged = await saveTransition(tx, storedOrder, order);
    return { order, sms: isChanged ? await buildOrderSms(tx, order) : null };
  });
  if (sms) sendSmsInBackground(dependencies, sms);
  return order;
}

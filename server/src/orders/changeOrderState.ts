import type { StatusRequest } from '@medunitsa/domain/contract/counter';
import type { Order } from '@medunitsa/domain/contract/orders';
import { transitionOrder, type OrderTransition } from '@medunitsa/domain/orders/transitionOrder';
import type { SQL } from 'drizzle-orm';
import type { ServerDependencies } from '../dependencies';
import type { PharmacyReference } from '../http/router';
import { lockOrder } from './lockOrder';
import { belongsToAccount, belongsToPharmacies } from './orderConditions';
import { buildOrderSms, sendSmsInBackground } from './orderSms';
import { saveTransition } from './saveTransition';

interface StateChange {
  orderId: string;
  ownerCondition: SQL;
  transition: OrderTransition;
}

async function changeOrderState(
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

export function cancelOrder(
  dependencies: ServerDependencies,
  { accountId, orderId }: { accountId: string; orderId: string },
): Promise<Order> {
  return changeOrderState(dependencies, {
    orderId,
    ownerCondition: belongsToAccount(accountId),
    transition: { status: 'cancelled', actor: 'shopper' },
  });
}

export function setOrderStatus(
  dependencies: ServerDependencies,
  { pharmacies, orderId }: { pharmacies: PharmacyReference[]; orderId: string },
  request: StatusRequest,
): Promise<Order> {
  return changeOrderState(dependencies, {
    orderId,
    ownerCondition: belongsToPharmacies(pharmacies),
    transition: { ...request, actor: 'pharmacy' },
  });
}

import type { CounterOrdersResponse } from '@medunitsa/domain/contract/counter';
import { ProblemError } from '@medunitsa/domain/contract/problem';
import { subHours } from 'date-fns';
import { and, asc, gt, gte, lte, max, or } from 'drizzle-orm';
import type { Database } from '../db/database';
import { orders } from '../db/schema/orders';
import type { ServerDependencies } from '../dependencies';
import type { PharmacyReference } from '../http/router';
import { belongsToPharmacies, holdsStock } from '../orders/orderConditions';
import { selectOrders } from '../orders/selectOrders';
import { buildCounterOrders } from './counterOrders';

type Dependencies = Pick<ServerDependencies, 'db' | 'clock'>;

export const POLL_PAGE_SIZE = 100;
export const RECENT_ORDER_HOURS = 24;

/** Every revision up to the result is already committed; see `updateOrders`. */
async function getLatestRevision(db: Database): Promise<number> {
  const [{ revision }] = await db.select({ revision: max(orders.revision) }).from(orders);
  return revision ?? 0;
}

/** All live orders and those that ended recently, with the cursor to poll from. */
export async function listCurrentOrders(
  { db, clock }: Dependencies,
  pharmacies: PharmacyReference[],
): Promise<CounterOrdersResponse> {
  // Read first: an order that changes between the two queries is then repeated, not skipped.
  const latestRevision = await getLatestRevision(db);
  const isRecent = gte(orders.statusUpdatedAt, subHours(clock.now(), RECENT_ORDER_HOURS));
  const storedOrders = await selectOrders(db, {
    where: and(belongsToPharmacies(pharmacies), or(holdsStock, isRecent)),
  });
  return {
    orders: await buildCounterOrders(db, storedOrders, clock.now()),
    cursor: String(latestRevision),
    hasMore: false,
  };
}

/** One page of the orders that changed after `cursor`, oldest change first. */
export async function listChangedOrders(
  { db, clock }: Dependencies,
  pharmacies: PharmacyReference[],
  cursor: number,
): Promise<CounterOrdersResponse> {
  const latestRevision = await getLatestRevision(db);
  if (cursor > latestRevision) {
    throw new ProblemError({
      status: 400,
      code: 'invalid-cursor',
      detail: 'Сервер не выдавал такой cursor. Повторите запрос без него',
    });
  }
  const storedOrders = await selectOrders(db, {
    where: and(
      belongsToPharmacies(pharmacies),
      gt(orders.revision, cursor),
      lte(orders.revision, latestRevision),
    ),
    orderBy: asc(orders.revision),
    limit: POLL_PAGE_SIZE + 1,
  });
  const hasMore = storedOrders.length > POLL_PAGE_SIZE;
  return {
    orders: await buildCounterOrders(db, storedOrders.slice(0, POLL_PAGE_SIZE), clock.now()),
    cursor: String(hasMore ? storedOrders[POLL_PAGE_SIZE - 1].revision : latestRevision),
    hasMore,
  };
}

import type { CounterOrder } from '@medunitsa/domain/contract/counter';
import { ORDER_STATES } from '@medunitsa/domain/contract/orders';
import { isLiveState } from '@medunitsa/domain/orders/orderStates';
import { subHours } from 'date-fns';
import { and, asc, count, desc, eq, gte, inArray, lt, max, or, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { orders } from '../db/schema/orders';
import type { ServerDependencies } from '../dependencies';
import type { PharmacyReference } from '../http/router';
import { belongsToPharmacies } from '../orders/orderConditions';
import { selectOrders } from '../orders/selectOrders';
import { buildCounterOrders } from './counterOrders';
import { RECENT_ORDER_HOURS } from './pollOrders';

/** Bounds a page that is fetched every few seconds, also for a key with hundreds of pharmacies. */
export const MAX_SECTION_ORDER_COUNT = 30;

const FINAL_ORDER_STATES = ORDER_STATES.filter((state) => !isLiveState(state));

export type SectionId = 'submitted' | 'confirmed' | 'ready' | 'finished' | 'found';

export interface BoardSection {
  id: SectionId;
  orders: CounterOrder[];
  /** Can exceed `orders.length`. */
  totalCount: number;
}

export interface NewOrderSummary {
  newOrderCount: number;
  /** Rises above every earlier value when an order is placed. */
  latestRevision: number;
}

function defineSections(now: Date): { id: SectionId; condition: SQL | undefined; orderBy: SQL }[] {
  const { status, pickupBy, statusUpdatedAt } = orders;
  const oldestFirst = asc(statusUpdatedAt);
  const newestFirst = desc(statusUpdatedAt);
  const isCollectable = and(eq(status, 'ready'), gte(pickupBy, now));
  const isOverdue = and(eq(status, 'ready'), lt(pickupBy, now));
  const hasEndedRecently = and(
    inArray(status, FINAL_ORDER_STATES),
    gte(statusUpdatedAt, subHours(now, RECENT_ORDER_HOURS)),
  );
  return [
    { id: 'submitted', condition: eq(status, 'submitted'), orderBy: oldestFirst },
    { id: 'confirmed', condition: eq(status, 'confirmed'), orderBy: oldestFirst },
    { id: 'ready', condition: isCollectable, orderBy: newestFirst },
    { id: 'finished', condition: or(isOverdue, hasEndedRecently), orderBy: newestFirst },
  ];
}

export function loadBoard(
  { db, clock }: Pick<ServerDependencies, 'db' | 'clock'>,
  pharmacies: PharmacyReference[],
  { includesAllOrders }: { includesAllOrders: boolean },
): Promise<BoardSection[]> {
  const now = clock.now();
  const limit = includesAllOrders ? undefined : MAX_SECTION_ORDER_COUNT;
  return db.transaction(
    async (tx) => {
      const sections: BoardSection[] = [];
      for (const { id, condition, orderBy } of defineSections(now)) {
        const where = and(belongsToPharmacies(pharmacies), condition);
        const rows = await selectOrders(tx, { where, orderBy, limit });
        const isTruncated = rows.length === limit;
        sections.push({
          id,
          orders: await buildCounterOrders(tx, rows, now),
          totalCount: isTruncated ? await tx.$count(orders, where) : rows.length,
        });
      }
      return sections;
    },
    // One snapshot, so that an order that changes state is in exactly one section.
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

export async function summariseNewOrders(
  db: Database,
  pharmacies: PharmacyReference[],
): Promise<NewOrderSummary> {
  const [row] = await db
    .select({ newOrderCount: count(), latestRevision: max(orders.revision) })
    .from(orders)
    .where(and(belongsToPharmacies(pharmacies), eq(orders.status, 'submitted')));
  return { newOrderCount: row.newOrderCount, latestRevision: row.latestRevision ?? 0 };
}

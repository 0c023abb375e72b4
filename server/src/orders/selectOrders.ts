import type { PackDescription } from '@medunitsa/domain/contract/catalogue';
import type { Order, OrderLine } from '@medunitsa/domain/contract/orders';
import { sumLineTotals } from '@medunitsa/domain/money/kopecks';
import { desc, eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { QueryRunner } from '../db/database';
import { orderHistory, orderLines, orders } from '../db/schema/orders';

export interface StoredOrder {
  /** As stored: pass it through `applyExpiry` before showing it. */
  order: Order;
  /** The pharmacy's integer key; `order.pharmacyId` is its external id. */
  pharmacyId: number;
  revision: number;
}

interface OrderSelection {
  where: SQL | undefined;
  /** Newest first by default. */
  orderBy?: SQL;
  limit?: number;
}

type LineRow = Omit<OrderLine, keyof PackDescription> & { pack: PackDescription };

function buildLinesSubquery(queryRunner: QueryRunner): SQLWrapper {
  return queryRunner
    .select({
      lines: sql`json_agg(json_build_object(
        'pack', ${orderLines.pack},
        'medicineId', ${orderLines.medicineId}::text,
        'manufacturer', ${orderLines.manufacturer},
        'qty', ${orderLines.qty},
        'price', ${orderLines.priceKopecks},
        'isMissing', ${orderLines.isMissing}
      ) order by ${orderLines.lineIndex})`,
    })
    .from(orderLines)
    .where(eq(orderLines.orderId, orders.id));
}

function buildHistorySubquery(queryRunner: QueryRunner): SQLWrapper {
  return queryRunner
    .select({
      history: sql`json_agg(json_build_object(
        'status', ${orderHistory.status},
        'changedAt', ${orderHistory.changedAt}
      ) order by ${orderHistory.entryIndex})`,
    })
    .from(orderHistory)
    .where(eq(orderHistory.orderId, orders.id));
}

/** Reads in one statement, so that an order always agrees with its lines and history. */
export async function selectOrders(
  queryRunner: QueryRunner,
  { where, orderBy = desc(orders.createdAt), limit }: OrderSelection,
): Promise<StoredOrder[]> {
  const query = queryRunner
    .select({
      ...getTableColumns(orders),
      lines: sql<LineRow[]>`${buildLinesSubquery(queryRunner)}`,
      history: sql<Order['history']>`${buildHistorySubquery(queryRunner)}`,
    })
    .from(orders)
    .where(where)
    .orderBy(orderBy, orders.number);
  const rows = await (limit === undefined ? query : query.limit(limit));

  return rows.map(({ accountId, pharmacyId, revision, lines, ...row }) => {
    const items = lines.map(({ pack, ...line }) => ({ ...pack, ...line }));
    const order: Order = {
      ...row,
      userId: accountId,
      pharmacyId: row.pharmacy.id,
      items,
      total: sumLineTotals(items),
      createdAt: row.createdAt.toISOString(),
      pickupBy: row.pickupBy?.toISOString() ?? null,
      statusUpdatedAt: row.statusUpdatedAt.toISOString(),
      history: row.history.map(({ status, changedAt }) => ({
        status,
        changedAt: new Date(changedAt).toISOString(),
      })),
    };
    return { order, pharmacyId, revision };
  });
}

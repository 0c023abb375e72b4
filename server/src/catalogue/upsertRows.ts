import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from '../db/database';

function joinColumns(columnNames: string[], prefix: SQL = sql.empty()): SQL {
  return sql.join(
    columnNames.map((name) => sql`${prefix}${sql.identifier(name)}`),
    sql`, `,
  );
}

/**
 * Inserts or updates `rows`, which all have the same fields. They travel as one JSON parameter,
 * because a VALUES list is limited to 65,535 parameters.
 */
export async function upsertRows<Table extends PgTable>(
  tx: Transaction,
  table: Table,
  conflictField: keyof Table['$inferSelect'] & string,
  rows: Partial<Table['$inferSelect']>[],
): Promise<void> {
  if (rows.length === 0) return;
  const fieldNames = Object.keys(rows[0]);
  const columnNames = fieldNames.map(toSnakeCase);
  const records = rows.map((row) =>
    Object.fromEntries(fieldNames.map((field, index) => [columnNames[index], row[field]])),
  );
  const columns = joinColumns(columnNames);
  const conflictName = toSnakeCase(conflictField);
  const updatedNames = columnNames.filter((name) => name !== conflictName);
  await tx.execute(sql`
    insert into ${table} (${columns}) overriding system value
    select ${columns} from jsonb_populate_recordset(null::${table}, ${JSON.stringify(records)})
    on conflict (${sql.identifier(conflictName)})
    do update set (${joinColumns(updatedNames)}) = row(${joinColumns(updatedNames, sql`excluded.`)})`);
}

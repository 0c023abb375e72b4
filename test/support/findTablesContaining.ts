import type { Database } from '@medunitsa/server/db/database';
import { sql } from 'drizzle-orm';

/** The names of the tables that have `text` in any column of any row, in alphabetical order. */
export async function findTablesContaining(db: Database, text: string): Promise<string[]> {
  const tables = await db.execute<{ tablename: string }>(
    sql`select tablename from pg_tables where schemaname = 'public' order by tablename`,
  );
  const tableNames: string[] = [];
  for (const { tablename } of tables.rows) {
    const matches = await db.execute(
      sql`select from ${sql.identifier(tablename)} as record where strpos(record::text, ${text}) > 0`,
    );
    if (matches.rowCount) tableNames.push(tablename);
  }
  return tableNames;
}

import type { Database } from '@medunitsa/server/db/database';
import { sql } from 'drizzle-orm';

/** An empty schema, outside the server's migrations, that marks a database as holding the seed. */
const MARKER_SCHEMA = 'dev_seed';

async function hasSeedMarker(db: Database): Promise<boolean> {
  const { rows } = await db.execute(sql`select from pg_namespace where nspname = ${MARKER_SCHEMA}`);
  return rows.length > 0;
}

/** True when no table has a row, apart from those that migrations fill. */
async function isDatabaseEmpty(db: Database): Promise<boolean> {
  const tables = await db.execute<{ schemaname: string; tablename: string }>(sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema', 'drizzle')
      and tablename not in ('regions', 'cities')`);
  for (const { schemaname, tablename } of tables.rows) {
    const { rows } = await db.execute(
      sql`select from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} limit 1`,
    );
    if (rows.length > 0) return false;
  }
  return true;
}

/** Marks an empty database for the seed. Returns false for an unmarked one that holds data. */
export async function claimDatabase(db: Database): Promise<boolean> {
  if (await hasSeedMarker(db)) return true;
  if (!(await isDatabaseEmpty(db))) return false;
  await db.execute(sql`create schema if not exists ${sql.identifier(MARKER_SCHEMA)}`);
  return true;
}

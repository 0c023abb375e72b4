import { connectDatabase, type Database } from '@medunitsa/server/db/database';
import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import { buildDatabaseUrl, runMaintenanceQuery } from './localDatabase';

const DEV_DATABASE_NAME = 'medunitsa_dev';

/** Creates the database on the local server unless it exists, and returns its address. */
async function ensureLocalDatabase(name: string): Promise<string> {
  const rows = await runMaintenanceQuery(sql`select from pg_database where datname = ${name}`);
  if (rows.length === 0) {
    await runMaintenanceQuery(
      sql`create database ${sql.identifier(name)} template template0 encoding 'UTF8'`,
    );
  }
  return buildDatabaseUrl(name);
}

/** Drizzle wraps the driver's error, and Node aggregates one error for each address of a host. */
function getRootMessage(error: unknown): string {
  if (error instanceof AggregateError) return getRootMessage(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause === undefined ? error.message : getRootMessage(error.cause);
}

/** Connects to DATABASE_URL, else to `medunitsa_dev`. A failure's message is one line of advice. */
export async function openDevDatabase(logger: Logger): Promise<Database> {
  try {
    const databaseUrl = process.env.DATABASE_URL || (await ensureLocalDatabase(DEV_DATABASE_NAME));
    const db = connectDatabase(databaseUrl, logger);
    await db.execute(sql`select 1`);
    return db;
  } catch (error) {
    throw new Error(
      `Cannot open the PostgreSQL database (${getRootMessage(error)}): start the server, or set ` +
        'DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/DATABASE to an existing empty database',
      { cause: error },
    );
  }
}

import { connectDatabase } from '@medunitsa/server/db/database';
import type { SQL } from 'drizzle-orm';
import { pino } from 'pino';

const LOCAL_SERVER_URL = 'postgres://localhost:5432/postgres';

/** An existing database on the PostgreSQL server, through which others are created and dropped. */
function getMaintenanceUrl(): string {
  return process.env.DATABASE_URL || LOCAL_SERVER_URL;
}

export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getMaintenanceUrl());
  url.pathname = `/${databaseName}`;
  return url.toString();
}

export async function runMaintenanceQuery(query: SQL): Promise<Record<string, unknown>[]> {
  const db = connectDatabase(getMaintenanceUrl(), pino({ level: 'silent' }), {
    statement_timeout: 120_000,
  });
  try {
    return (await db.execute(query)).rows;
  } finally {
    await db.$client.end();
  }
}

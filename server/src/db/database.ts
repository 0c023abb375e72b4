import { userInfo } from 'node:os';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { describeError } from '../logging';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** The database or an open transaction. */
export type QueryRunner = PgDatabase<NodePgQueryResultHKT>;

const DEFAULT_POOL_CONFIG: pg.PoolConfig = {
  max: 10,
  connectionTimeoutMillis: 10_000,
  lock_timeout: 10_000,
  statement_timeout: 14_000,
  idle_in_transaction_session_timeout: 30_000,
};

export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  poolConfig: pg.PoolConfig = {},
): Database {
  // pg takes its default user from $USER, which service managers and containers leave unset.
  pg.defaults.user ??= userInfo().username;
  const pool = new pg.Pool({
    ...DEFAULT_POOL_CONFIG,
    ...poolConfig,
    connectionString: databaseUrl,
  });
  const logConnectionError = (error: Error): void =>
    logger.warn({ error: describeError(error) }, 'Database connection lost');
  // An 'error' event without a listener ends the process; the pool listens only to idle clients.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle({ client: pool, casing: 'snake_case' });
}

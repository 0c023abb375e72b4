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
  // PostgreSQL's own timeouts cannot end the wait for a reply from an unreachable host.
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // The queries are short, and JIT would compile the larger ones again on every run.
  options: '-c jit=off',
};

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

/**
 * Drizzle's `transaction` on a pool never releases a client whose BEGIN fails, so lost connections
 * would use up the pool. This one owns the client, and leaves only the SQL to Drizzle.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  // An instance caches its converted column names.
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (runQueries, config) => {
    const client = await pool.connect();
    try {
      const clientDb = databasesByClient.get(client) ?? drizzle({ client, ...DRIZZLE_CONFIG });
      databasesByClient.set(client, clientDb);
      return await clientDb.transaction(runQueries, config);
    } finally {
      client.release();
    }
  };
}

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
  const db = drizzle({ client: pool, ...DRIZZLE_CONFIG });
  db.transaction = createTransactionRunner(pool);
  return db;
}

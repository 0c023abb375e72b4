import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { connectDatabase } from './database';

const server = useTestServer();

test.each(['lock_timeout', 'statement_timeout', 'idle_in_transaction_session_timeout'])(
  'a connection has a %s',
  async (name) => {
    const { rows } = await server.db.execute(
      sql`select setting::integer from pg_settings where name = ${name}`,
    );
    expect(rows[0].setting).toBeGreaterThan(0);
  },
);

test('the wait for a pooled connection has a timeout', () => {
  expect(server.db.$client.options.connectionTimeoutMillis).toBeGreaterThan(0);
});

test('a connection lost before BEGIN frees its slot in the pool', async () => {
  const db = connectDatabase(server.databaseUrl, server.logger);
  db.$client.once('acquire', (client) => client.end());
  await expect(db.transaction(async () => {})).rejects.toThrow('begin');
  expect(db.$client.totalCount).toBe(0);
});

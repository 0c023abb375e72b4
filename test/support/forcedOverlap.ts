import { connectDatabase, type Transaction } from '@medunitsa/server/db/database';
import { pharmacies } from '@medunitsa/server/db/schema/pharmacies';
import { lockPharmacies } from '@medunitsa/server/pharmacies/lockPharmacy';
import { eq, sql } from 'drizzle-orm';
import { vi } from 'vitest';
import type { TestServer } from './testServer';

type Server = Pick<TestServer, 'databaseUrl' | 'logger'>;
type Operation = () => Promise<unknown>;

interface OverlapOptions {
  /** Takes a lock that the first operation needs. */
  acquireLock(tx: Transaction): Promise<unknown>;
  /** How many transactions each operation blocks; more than 1 for a batch of requests. */
  blockedCountPerOperation?: number;
}

/**
 * Holds a lock, starts each operation once the previous one is blocked inside PostgreSQL, and then
 * releases the lock. The transactions therefore overlap, and queue in the order of `operations`.
 */
export async function runOverlapped(
  server: Server,
  { acquireLock, blockedCountPerOperation = 1 }: OverlapOptions,
  operations: Operation[],
): Promise<unknown[]> {
  // A pool of its own, because the blocked operations can exhaust the server's.
  const db = connectDatabase(server.databaseUrl, server.logger);
  const countBlockedTransactions = () =>
    db.$count(
      sql`pg_stat_activity`,
      sql`datname = current_database() and wait_event_type = 'Lock'`,
    );
  const results: Promise<unknown>[] = [];
  try {
    await db.transaction(async (tx) => {
      await acquireLock(tx);
      for (const operation of operations) {
        results.push(operation());
        const expectedCount = results.length * blockedCountPerOperation;
        await vi.waitUntil(async () => (await countBlockedTransactions()) >= expectedCount, {
          timeout: 9000,
          interval: 10,
        });
      }
    });
    return await Promise.all(results);
  } finally {
    await db.$client.end();
  }
}

export function createPharmacyLock(pharmacyId: string): OverlapOptions {
  return { acquireLock: (tx) => lockPharmacies(tx, eq(pharmacies.externalId, pharmacyId)) };
}

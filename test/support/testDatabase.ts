import { randomBytes } from 'node:crypto';
import { buildDatabaseUrl, runMaintenanceQuery } from '@medunitsa/dev/server/localDatabase';
import { sql } from 'drizzle-orm';

export interface TestDatabase {
  url: string;
  dropDatabase(): Promise<void>;
}

/** Creates an empty, unmigrated database with a random name. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `medunitsa_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(
    sql`create database ${sql.identifier(name)} template template0 encoding 'UTF8'`,
  );
  return {
    url: buildDatabaseUrl(name),
    async dropDatabase() {
      await runMaintenanceQuery(sql`drop database ${sql.identifier(name)} with (force)`);
    },
  };
}

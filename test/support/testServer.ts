import { randomBytes } from 'node:crypto';
import { createSmsInbox, type SmsInbox } from '@medunitsa/dev/server/smsInbox';
import { createApp } from '@medunitsa/server/app';
import { connectDatabase } from '@medunitsa/server/db/database';
import { migrateDatabase } from '@medunitsa/server/db/migrateDatabase';
import type { ServerDependencies, ServerSettings } from '@medunitsa/server/dependencies';
import type { Router } from '@medunitsa/server/http/router';
import { pino } from 'pino';
import { createRequestSender, type RequestSender } from './requestSender';
import { createTestClock, type TestClock } from './testClock';
import { createTestDatabase } from './testDatabase';

export interface TestServer extends ServerDependencies {
  clock: TestClock;
  smsSender: SmsInbox;
  app: Router;
  databaseUrl: string;
  logLines: string[];
  sendRequest: RequestSender;
  /** Closes the pool and drops the database. */
  stopServer(): Promise<void>;
}

/** The real server, in process, on a migrated throw-away database. */
export async function createTestServer(
  settings: Partial<ServerSettings> = {},
): Promise<TestServer> {
  const testDatabase = await createTestDatabase();
  const logLines: string[] = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const db = connectDatabase(testDatabase.url, logger);
  await migrateDatabase(db);
  const dependencies = {
    db,
    logger,
    clock: createTestClock(),
    smsSender: createSmsInbox(),
    settings: {
      authSecret: randomBytes(32).toString('hex'),
      trustedProxyCount: 0,
      dailySmsLimit: 10_000,
      ...settings,
    },
  };
  const app = createApp(dependencies);
  return {
    ...dependencies,
    app,
    logLines,
    databaseUrl: testDatabase.url,
    sendRequest: createRequestSender(app.request),
    async stopServer() {
      await db.$client.end();
      await testDatabase.dropDatabase();
    },
  };
}

import { once } from 'node:events';
import { createServer } from 'node:net';
import { createApp } from '@medunitsa/server/app';
import { connectDatabase } from '@medunitsa/server/db/database';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createPharmacyLock } from '../support/forcedOverlap';
import { createOrderScenario } from '../support/orderFixtures';
import { createRequestSender } from '../support/requestSender';
import { requestCode } from '../support/signInRequests';
import { useOrderServer } from '../support/useOrderServer';

const SHORT_TIMEOUT_MS = 1000;
const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'database-unavailable' } };

const server = useOrderServer();

/** A second instance of the server, with a pool of its own. */
function createInstance(poolConfig, databaseUrl = server.databaseUrl) {
  const db = connectDatabase(databaseUrl, server.logger, poolConfig);
  onTestFinished(() => db.$client.end());
  return { db, sendRequest: createRequestSender(createApp({ ...server, db }).request) };
}

/** Orders through `instance`, and holds the pharmacy's lock until the reply arrives. */
async function placeBlockedOrder(instance, interruptWait = async () => {}) {
  const { pharmacy, shopper, buildRequest } = await createOrderScenario(server);
  const request = { token: shopper.token, body: buildRequest() };
  return server.db.transaction(async (tx) => {
    await createPharmacyLock(pharmacy.id).acquireLock(tx);
    const [response] = await Promise.all([
      instance.sendRequest('POST', '/v1/orders', request),
      interruptWait(),
    ]);
    return response;
  });
}

async function terminateBlockedConnection() {
  const { rowCount } = await server.db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);
  return rowCount > 0;
}

test.each(['lock_timeout', 'statement_timeout'])('reaching the %s gives a 503', async (name) => {
  const response = await placeBlockedOrder(createInstance({ [name]: SHORT_TIMEOUT_MS }));
  expect(response).toMatchObject(UNAVAILABLE_RESPONSE);
});

test('a connection lost inside a transaction gives a 503', async () => {
  const response = await placeBlockedOrder(createInstance(), () =>
    vi.waitUntil(terminateBlockedConnection, { timeout: 9000 }),
  );
  expect(response).toMatchObject(UNAVAILABLE_RESPONSE);
});

test.each([
  ['a query', (instance) => instance.sendRequest('GET', '/v1/regions')],
  ['the sign-in rate limiter', (instance) => requestCode(instance)],
])('an exhausted pool gives %s a 503', async (_name, sendRequest) => {
  const instance = createInstance({ max: 1, connectionTimeoutMillis: 3 * SHORT_TIMEOUT_MS });
  const response = await instance.db.transaction(() => sendRequest(instance));
  expect(response).toMatchObject(UNAVAILABLE_RESPONSE);
});

test('/health gives a 503 when the database resets every connection', async () => {
  const listener = createServer((socket) => socket.resetAndDestroy()).listen(0, '127.0.0.1');
  onTestFinished(() => listener.close());
  await once(listener, 'listening');
  const instance = createInstance({}, `postgres://127.0.0.1:${listener.address().port}/medunitsa`);
  expect(await instance.sendRequest('GET', '/health')).toMatchObject(UNAVAILABLE_RESPONSE);
});

import { startMockSmsGateway } from '@medunitsa/test/support/mockSmsGateway';
import { createMedicine, createPharmacy, setStock } from '@medunitsa/test/support/serverFixtures';
import { startServerProcess } from '@medunitsa/test/support/serverProcess';
import { selectOfferRows } from '@medunitsa/test/support/stockFixtures';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { unmatchedStock } from '../db/schema/stock';

const server = useTestServer();
const WAIT_OPTIONS = { timeout: 9000 };

async function findBackendPid(condition) {
  const { rows } = await server.db.execute(
    sql`select pid from pg_stat_activity where datname = current_database() and ${condition}`,
  );
  return rows[0]?.pid;
}

/** Blocks the upload at its last statement, after it has written every offer, and interrupts it. */
async function runInterruptedUpload(request, interruptUpload) {
  const smsGateway = await startMockSmsGateway();
  onTestFinished(() => smsGateway.stopGateway());
  const serverProcess = await startServerProcess({ databaseUrl: server.databaseUrl, smsGateway });
  onTestFinished(() => serverProcess.stopProcess('SIGKILL'));

  const backendPid = await server.db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${unmatchedStock}`);
    const upload = Promise.allSettled([
      serverProcess.sendRequest('PUT', '/v1/counter/stock', request),
    ]);
    const pid = await vi.waitUntil(
      () => findBackendPid(sql`wait_event_type = 'Lock'`),
      WAIT_OPTIONS,
    );
    await interruptUpload({ serverProcess, pid });
    await upload;
    return pid;
  });
  await vi.waitUntil(async () => !(await findBackendPid(sql`pid = ${backendPid}`)), WAIT_OPTIONS);
}

async function readStockState(pharmacy) {
  const { body } = await server.sendRequest('GET', `/v1/pharmacies/${pharmacy.id}`);
  return { updatedAt: body.pricesUpdatedAt, offerRows: await selectOfferRows(server, pharmacy) };
}

test.each([
  ['killing the server', ({ serverProcess }) => serverProcess.stopProcess('SIGKILL')],
  [
    'terminating its connection',
    ({ pid }) => server.db.execute(sql`select pg_terminate_backend(${pid})`),
  ],
])('%s in mid-upload leaves the old snapshot whole', async (_, interruptUpload) => {
  const pharmacy = await createPharmacy(server);
  const changed = await createMedicine(server);
  const removed = await createMedicine(server);
  const added = await createMedicine(server);
  await setStock(
    server,
    pharmacy,
    [changed, removed].map((medicine) => ({ medicine, quantity: 5, priceRoubles: 90 })),
  );
  const expectedState = await readStockState(pharmacy);

  const items = [changed, added].map(({ barcode }) => ({ barcode, quantity: 1, price: 120 }));
  await runInterruptedUpload({ token: pharmacy.key, body: { items } }, interruptUpload);

  expect(await readStockState(pharmacy)).toEqual(expectedState);
});

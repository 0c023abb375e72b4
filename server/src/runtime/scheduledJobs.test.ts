import { randomUUID } from 'node:crypto';
import { startMockSmsGateway } from '@medunitsa/test/support/mockSmsGateway';
import {
  createMedicine,
  createPharmacy,
  setStock,
  signInShopper,
} from '@medunitsa/test/support/serverFixtures';
import { startServerProcess } from '@medunitsa/test/support/serverProcess';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { expect, onTestFinished, test } from 'vitest';
import { orders } from '../db/schema/orders';

const server = useTestServer();

async function createReadyOrder() {
  const medicine = await createMedicine(server);
  const pharmacy = await createPharmacy(server);
  await setStock(server, pharmacy, [{ medicine, quantity: 1, priceRoubles: 100 }]);
  const { token, phone } = await signInShopper(server);
  const id = randomUUID();
  const items = [{ medicineId: medicine.id, qty: 1, price: 100 }];
  await server.sendRequest('POST', '/v1/orders', {
    token,
    body: { id, pharmacyId: pharmacy.id, items, customerName: 'Анна', customerPhone: phone },
  });
  for (const status of ['confirmed', 'ready']) {
    await server.sendRequest('POST', `/v1/counter/orders/${id}/status`, {
      token: pharmacy.key,
      body: { status },
    });
  }
}

test('a starting process expires an order whose deadline passed while no process ran', async () => {
  server.clock.advanceTime({ days: -3 });
  await createReadyOrder();
  const smsGateway = await startMockSmsGateway();
  onTestFinished(() => smsGateway.stopGateway());

  const serverProcess = await startServerProcess({ databaseUrl: server.databaseUrl, smsGateway });
  await serverProcess.stopProcess();

  expect(await server.db.select().from(orders)).toMatchObject([{ status: 'expired' }]);
});

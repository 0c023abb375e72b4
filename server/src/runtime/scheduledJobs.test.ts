import { startMockSmsGateway } from '@medunitsa/test/support/mockSmsGateway';
import { createOrderScenario } from '@medunitsa/test/support/orderFixtures';
import { startServerProcess } from '@medunitsa/test/support/serverProcess';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { expect, onTestFinished, test } from 'vitest';
import { orders } from '../db/schema/orders';

const server = useTestServer();

test('a starting process expires an order whose deadline passed while no process ran', async () => {
  server.clock.advanceTime({ days: -3 });
  const scenario = await createOrderScenario(server);
  await scenario.placeReadyOrder();
  const smsGateway = await startMockSmsGateway();
  onTestFinished(() => smsGateway.stopGateway());

  const serverProcess = await startServerProcess({ databaseUrl: server.databaseUrl, smsGateway });
  await serverProcess.stopProcess();

  expect(await server.db.select().from(orders)).toMatchObject([{ status: 'expired' }]);
});

import { createPharmacyLock, runOverlapped } from '@medunitsa/test/support/forcedOverlap';
import { startMockSmsGateway } from '@medunitsa/test/support/mockSmsGateway';
import { createOrderScenario, createShopper } from '@medunitsa/test/support/orderFixtures';
import { startServerProcess } from '@medunitsa/test/support/serverProcess';
import { useOrderServer } from '@medunitsa/test/support/useOrderServer';
import { afterAll, beforeAll, expect, test } from 'vitest';

const POOL_SIZE = 10;

const server = useOrderServer();
let smsGateway;
let serverProcesses = [];

beforeAll(async () => {
  smsGateway = await startMockSmsGateway();
  const options = { databaseUrl: server.databaseUrl, smsGateway };
  serverProcesses = await Promise.all([startServerProcess(options), startServerProcess(options)]);
});

afterAll(async () => {
  await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stopProcess()));
  await smsGateway.stopGateway();
});

/** Sends half of `requests` to each process, and releases them once both pools are blocked. */
async function placeOverlappedOrders(pharmacy, requests) {
  const options = { ...createPharmacyLock(pharmacy.id), blockedCountPerOperation: POOL_SIZE };
  const batches = serverProcesses.map(({ sendRequest }, processIndex) => {
    const batch = requests.filter((_request, index) => index % 2 === processIndex);
    return () => Promise.all(batch.map((request) => sendRequest('POST', '/v1/orders', request)));
  });
  return (await runOverlapped(server, options, batches)).flat();
}

test('50 buyers of 5 packs get exactly 5', async () => {
  const { pharmacy, buildRequest } = await createOrderScenario(server, { quantity: 5 });
  const shoppers = await Promise.all(Array.from({ length: 50 }, () => createShopper(server)));
  const requests = shoppers.map(({ token }) => ({ token, body: buildRequest() }));

  const responses = await placeOverlappedOrders(pharmacy, requests);
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(5);
  expect(responses.filter(({ body }) => body.code === 'offer-changed')).toHaveLength(45);
});

test('20 simultaneous repeats of one order make one', async () => {
  const { pharmacy, shopper, buildRequest } = await createOrderScenario(server, { quantity: 5 });
  const request = { token: shopper.token, body: buildRequest() };

  const responses = await placeOverlappedOrders(pharmacy, Array(20).fill(request));
  const { body } = await server.sendRequest('GET', '/v1/orders', { token: shopper.token });
  expect(body.orders).toHaveLength(1);
  expect(responses.map((response) => response.body)).toEqual(Array(20).fill(body.orders[0]));
});

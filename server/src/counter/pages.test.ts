import { createOrderScenario } from '@medunitsa/test/support/orderFixtures';
import { useOrderServer } from '@medunitsa/test/support/useOrderServer';
import { expect, test } from 'vitest';
import { revokePharmacyKeys } from '../pharmacies/pharmacyKeys';
import { MAX_SECTION_ORDER_COUNT } from './loadBoard';

const server = useOrderServer();

function getPage({ key }, path = '/counter') {
  return server.sendRequest('GET', path, { headers: { Cookie: `counter_key=${key}` } });
}

function postForm({ key }, path, fields, headers = { Origin: 'http://localhost' }) {
  return server.sendRequest('POST', path, {
    rawBody: new URLSearchParams(fields),
    headers: { Cookie: `counter_key=${key}`, ...headers },
  });
}

test('signing in behind a TLS proxy sets a secure HttpOnly cookie', async () => {
  const { pharmacy } = await createOrderScenario(server);
  const headers = { Origin: 'https://localhost' };
  const response = await postForm({}, '/counter/session', { key: ` ${pharmacy.key} ` }, headers);
  expect(response.headers.get('Set-Cookie')).toMatch(/; HttpOnly; Secure; SameSite=Lax$/);
});

test('a wrong key sets no cookie', async () => {
  const response = await postForm({}, '/counter/session', { key: 'wrong' });
  expect([response.status, response.headers.get('Set-Cookie')]).toEqual([401, null]);
});

test('a revoked key ends the session at once', async () => {
  const { pharmacy } = await createOrderScenario(server);
  await revokePharmacyKeys(server.db, pharmacy.id);
  expect((await getPage(pharmacy)).status).toBe(401);
});

test('a form from another origin changes nothing', async () => {
  const { pharmacy, placeOrder, getOrder } = await createOrderScenario(server);
  const { id } = (await placeOrder()).body;
  const headers = { Origin: 'http://localhost:8081' };
  await postForm(pharmacy, `/counter/orders/${id}/status`, { status: 'confirmed' }, headers);
  expect((await getOrder(id)).body.status).toBe('submitted');
});

test.each(['/counter', '/counter/unknown'])('%s is neither cached nor framed', async (path) => {
  const { headers } = await getPage((await createOrderScenario(server)).pharmacy, path);
  expect(headers.get('Cache-Control')).toBe('no-store');
  expect(headers.get('Content-Security-Policy')).toContain("frame-ancestors 'none'");
});

test.each(['/counter', '/counter/board', '/counter/scope-bar', '/counter/stock'])(
  "%s answers another key's pharmacy with an error page",
  async (path) => {
    const { pharmacy } = await createOrderScenario(server);
    const { pharmacy: otherPharmacy } = await createOrderScenario(server);
    const response = await getPage(pharmacy, `${path}?pharmacy=${otherPharmacy.id}`);
    expect(response).toMatchObject({ status: 404, body: expect.stringContaining('не найдена') });
  },
);

test('an upload without a file asks for one', async () => {
  const { pharmacy } = await createOrderScenario(server);
  expect((await postForm(pharmacy, '/counter/stock', {})).body).toContain('Выберите файл');
});

test('warns of an order that has been confirmed for a day', async () => {
  const { pharmacy, placeOrder, setStatus } = await createOrderScenario(server);
  await setStatus((await placeOrder()).body.id, 'confirmed');
  server.clock.advanceTime({ hours: 25 });
  expect((await getPage(pharmacy)).body).toContain('подтверждён больше суток назад');
});

test('warns of stock below what is held', async () => {
  const { pharmacy, placeOrder, uploadQuantity } = await createOrderScenario(server);
  await placeOrder({ qty: 3 });
  await uploadQuantity(1);
  expect((await getPage(pharmacy)).body).toContain('есть 1, в брони 3');
});

test('shows an overdue order as expired before the job runs', async () => {
  const { pharmacy, placeReadyOrder } = await createOrderScenario(server);
  await placeReadyOrder();
  server.clock.advanceTime({ hours: 49 });
  expect((await getPage(pharmacy)).body).toContain('Срок брони истёк');
});

test('a long section is truncated unless all orders are requested', async () => {
  const { pharmacy, placeOrder, cancelOrder } = await createOrderScenario(server);
  const orderCount = MAX_SECTION_ORDER_COUNT + 1;
  for (let index = 0; index < orderCount; index += 1) {
    await cancelOrder((await placeOrder()).body.id);
  }
  const countCards = async (path) => (await getPage(pharmacy, path)).body.match(/<article/g).length;
  expect(await countCards('/counter')).toBe(MAX_SECTION_ORDER_COUNT);
  expect(await countCards('/counter?all=true')).toBe(orderCount);
});

test('a body past the size limit gets an error page', async () => {
  const response = await postForm({}, '/counter/session', { key: 'a'.repeat(200_000) });
  expect(response).toMatchObject({ status: 413, body: expect.stringContaining('больше 128 КБ') });
});

import { createRequestSender } from '@medunitsa/test/support/requestSender';
import { createPharmacy } from '@medunitsa/test/support/serverFixtures';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { expect, test } from 'vitest';
import { buildCounterSignInPath, createDevApp } from './devApp';

const METRO_PORT = 8081;
const METRO_ORIGIN = `http://localhost:${METRO_PORT}`;
const server = useTestServer();
const sendRequest = createRequestSender((path, init) =>
  createDevApp(server, METRO_PORT).request(path, init),
);

test("lets Metro's page send a token", async () => {
  const { headers } = await sendRequest('OPTIONS', '/v1/account', {
    headers: { Origin: METRO_ORIGIN, 'Access-Control-Request-Headers': 'authorization' },
  });
  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': METRO_ORIGIN,
    'access-control-allow-headers': 'authorization',
  });
});

test("lets Metro's page read a refusal", async () => {
  const response = await sendRequest('GET', '/v1/account', { headers: { Origin: METRO_ORIGIN } });
  expect(response.status).toBe(401);
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe(METRO_ORIGIN);
});

test('does not let another site read the SMS inbox', async () => {
  const { headers } = await sendRequest('GET', '/dev/sms', {
    headers: { Origin: 'https://other.example' },
  });
  expect(headers.get('Access-Control-Allow-Origin')).toBe(METRO_ORIGIN);
});

test('lists the latest 5 messages under stable ids', async () => {
  for (let count = 1; count <= 7; count += 1) {
    await server.smsSender.sendSms({ phone: '+79130000001', text: `Сообщение ${count}` });
  }
  const { body } = await sendRequest('GET', '/dev/sms');
  expect(body.messages).toEqual(
    [3, 4, 5, 6, 7].map((id) => ({ id, phone: '+79130000001', text: `Сообщение ${id}` })),
  );
});

test('opens the counter signed in through the printed link', async () => {
  const { key } = await createPharmacy(server, { name: 'Таволга' });
  const redirect = await sendRequest('GET', buildCounterSignInPath(key));
  const [cookie] = redirect.headers.get('Set-Cookie').split(';');
  const page = await sendRequest('GET', redirect.headers.get('Location'), {
    headers: { Cookie: cookie },
  });
  expect(page.body).toContain('Таволга');
});

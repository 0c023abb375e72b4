import { inspect } from 'node:util';
import { startMockSmsGateway } from '@medunitsa/test/support/mockSmsGateway';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createHttpSmsSender } from './httpSmsSender';
import { smsSettingsSchema } from './smsSettings';

const MESSAGE = { phone: '+79131234567', text: 'Код "123456" & 100% + \\ $& {phone}\n#ё' };

let gateway;

beforeEach(async () => {
  gateway = await startMockSmsGateway();
});
afterEach(() => gateway.stopGateway());

function sendMessage(env = {}, timeoutMs?: number) {
  const config = smsSettingsSchema.parse({
    SMS_URL: `${gateway.url}/send?key=secret-key&to={phone}&msg={text}`,
    SMS_SUCCESS: '^OK',
    ...env,
  });
  return createHttpSmsSender(config, timeoutMs).sendSms(MESSAGE);
}

test('sends the message in the query of a GET', async () => {
  await sendMessage();
  expect(gateway.requests).toMatchObject([
    { method: 'GET', query: { key: 'secret-key', to: MESSAGE.phone, msg: MESSAGE.text } },
  ]);
});

test('sends the message as a form', async () => {
  await sendMessage({ SMS_URL: gateway.url, SMS_BODY: 'to={phone}&msg={text}' });
  const [{ method, headers, body }] = gateway.requests;
  expect([method, headers['content-type']]).toEqual(['POST', 'application/x-www-form-urlencoded']);
  expect(Object.fromEntries(new URLSearchParams(body))).toEqual({
    to: MESSAGE.phone,
    msg: MESSAGE.text,
  });
});

test('sends the message as JSON', async () => {
  await sendMessage({ SMS_URL: gateway.url, SMS_BODY: '{"to":["{phone}"],"msg":"{text}"}' });
  const [{ method, headers, body }] = gateway.requests;
  expect([method, headers['content-type']]).toEqual(['POST', 'application/json']);
  expect(JSON.parse(body)).toEqual({ to: [MESSAGE.phone], msg: MESSAGE.text });
});

test('{phoneDigits} omits the plus sign', async () => {
  await sendMessage({ SMS_URL: gateway.url, SMS_BODY: '{"to":{phoneDigits},"msg":"{text}"}' });
  expect(JSON.parse(gateway.requests[0].body).to).toBe(79131234567);
});

test('sends SMS_HEADERS in a POST', async () => {
  await sendMessage({ SMS_HEADERS: '{"Authorization":"Bearer secret-key"}' });
  expect(gateway.requests).toMatchObject([
    { method: 'POST', headers: { authorization: 'Bearer secret-key' } },
  ]);
});

test('rejects when the gateway does not respond within the timeout', async () => {
  gateway.setResponder(() => new Promise(() => {}));
  await expect(sendMessage({}, 200)).rejects.toMatchObject({ code: 'TIMEOUT' });
});

describe.each([
  {
    failure: 'a failure reported with HTTP 200',
    responder: (request) => ({ status: 200, body: `ERROR ${JSON.stringify(request.query)}` }),
    expectedCode: 'SMS_SUCCESS_NOT_MATCHED',
  },
  {
    failure: 'an HTTP error whose body matches SMS_SUCCESS',
    responder: () => ({ status: 500, body: 'OK' }),
    expectedCode: 'HTTP_500',
  },
  {
    failure: 'a redirect',
    responder: () => ({ status: 307, body: 'OK', headers: { Location: '/other' } }),
    expectedCode: 'HTTP_307',
  },
  {
    failure: 'a closed connection',
    responder: () => gateway.stopGateway().then(() => ({ status: 200, body: 'OK' })),
    expectedCode: 'CONNECTION_FAILED',
  },
])('$failure', ({ responder, expectedCode }) => {
  beforeEach(() => gateway.setResponder(responder));

  test(`rejects with ${expectedCode}`, async () => {
    await expect(sendMessage()).rejects.toMatchObject({ code: expectedCode });
  });

  test('leaks no credential, phone or text into the error', async () => {
    const errorDump = await sendMessage().catch((error) => inspect(error, { depth: null }));
    expect(errorDump).toContain('SmsGatewayError');
    expect(errorDump).not.toMatch(/secret-key|9131234567|123456|Код/);
  });
});

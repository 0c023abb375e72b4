import { findTablesContaining } from '@medunitsa/test/support/findTablesContaining';
import {
  createChallenge,
  generatePhone,
  requestCode,
} from '@medunitsa/test/support/signInRequests';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { afterEach, describe, expect, test, vi } from 'vitest';

const server = useTestServer();

afterEach(() => {
  vi.restoreAllMocks();
});

test('sends a six-digit code to the normalised number', async () => {
  await requestCode(server, '8 (913) 555-01-02');
  expect(server.smsSender.messages.at(-1)).toEqual({
    phone: '+79135550102',
    text: expect.stringMatching(/^\d{6} /),
  });
});

test('the message fits in one Cyrillic SMS segment', async () => {
  await requestCode(server);
  expect(server.smsSender.messages.at(-1).text.length).toBeLessThanOrEqual(70);
});

test.each([
  ['a landline', { phone: '+73832000000', consent: true }],
  ['a foreign number', { phone: '+4915112345678', consent: true }],
  ['no consent', { phone: '+79135550103', consent: false }],
])('refuses %s', async (_description, body) => {
  const response = await server.sendRequest('POST', '/v1/auth/codes', { body });
  expect(response.body).toMatchObject({ status: 400, code: 'invalid-request' });
});

describe("a number's limits", () => {
  test('a second code within 60 s is refused with the remaining delay', async () => {
    const phone = generatePhone();
    const getNow = vi.spyOn(server.clock, 'now').mockReturnValue(new Date('2026-01-01T00:00:00Z'));
    await createChallenge(server, phone);
    getNow.mockReturnValue(new Date('2026-01-01T00:00:45Z'));
    expect((await requestCode(server, phone)).body).toMatchObject({
      status: 429,
      detail: 'Код уже отправлен. Повторите через 15 с',
      retryAfterSeconds: 15,
    });
  });

  test('20 concurrent requests send one SMS', async () => {
    const phone = generatePhone();
    await Promise.all(Array.from({ length: 20 }, () => requestCode(server, phone)));
    expect(server.smsSender.messages.filter((message) => message.phone === phone)).toHaveLength(1);
  });

  async function exhaustHourlyLimit() {
    const phone = generatePhone();
    for (let index = 0; index < 5; index += 1) {
      await createChallenge(server, phone);
      server.clock.advanceTime({ seconds: 60 });
    }
    return phone;
  }

  test('a sixth code within an hour is refused', async () => {
    const phone = await exhaustHourlyLimit();
    expect((await requestCode(server, phone)).body).toMatchObject({
      status: 429,
      code: 'too-many-codes',
    });
  });

  test('a sixth code is sent an hour after the first', async () => {
    const phone = await exhaustHourlyLimit();
    server.clock.advanceTime({ minutes: 55 });
    expect((await requestCode(server, phone)).status).toBe(200);
  });
});

describe('a failed SMS', () => {
  async function requestUndeliverableCode() {
    const phone = generatePhone();
    vi.spyOn(server.smsSender, 'sendSms').mockRejectedValueOnce(new Error(`No route to ${phone}`));
    return { phone, response: await requestCode(server, phone) };
  }

  test('is reported', async () => {
    const { response } = await requestUndeliverableCode();
    expect(response.body).toMatchObject({ status: 502, code: 'sms-not-sent' });
  });

  test('can be retried at once', async () => {
    const { phone } = await requestUndeliverableCode();
    expect((await requestCode(server, phone)).status).toBe(200);
  });

  test('is logged without the phone', async () => {
    const { phone } = await requestUndeliverableCode();
    expect(server.logLines.at(-1)).toContain('Sending an SMS failed');
    expect(server.logLines.join()).not.toContain(phone);
  });

  test('leaves the phone in no table', async () => {
    const { phone } = await requestUndeliverableCode();
    expect(await findTablesContaining(server.db, phone)).toEqual([]);
  });
});

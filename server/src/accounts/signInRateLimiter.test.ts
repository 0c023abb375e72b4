import {
  createChallenge,
  generatePhone,
  requestCode,
  submitCode,
} from '@medunitsa/test/support/signInRequests';
import { findTablesContaining } from '@medunitsa/test/support/findTablesContaining';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { rateLimits } from '../db/schema/accounts';
import { MAX_CODE_REQUESTS_PER_ADDRESS_PER_HOUR } from './signInRateLimiter';

describe('the address limit', () => {
  const server = useTestServer({ trustedProxyCount: 1 });
  const EXHAUSTED_ADDRESS = '203.0.113.1';

  function requestCodeFrom(address) {
    return requestCode(server, generatePhone(), { 'X-Forwarded-For': address });
  }

  beforeAll(async () => {
    await requestCodeFrom(EXHAUSTED_ADDRESS);
    await server.db.update(rateLimits).set({ points: MAX_CODE_REQUESTS_PER_ADDRESS_PER_HOUR });
  });

  test('refuses an address that has reached it', async () => {
    const { body } = await requestCodeFrom(EXHAUSTED_ADDRESS);
    expect(body).toMatchObject({ status: 429, code: 'too-many-requests' });
  });

  test('does not affect another address', async () => {
    expect((await requestCodeFrom('203.0.113.2')).status).toBe(200);
  });

  test('stores no address', async () => {
    expect(await findTablesContaining(server.db, EXHAUSTED_ADDRESS)).toEqual([]);
  });

  test('lets 200 shoppers behind one address sign in', async () => {
    const statuses = [];
    for (let index = 0; index < 200; index += 1) {
      const { body } = await requestCodeFrom('203.0.113.3');
      const code = server.smsSender.getLatestCode(server.smsSender.messages.at(-1).phone);
      statuses.push((await submitCode(server, { challengeId: body.challengeId, code })).status);
    }
    expect(statuses).toEqual(Array(200).fill(200));
  });
});

describe('the daily SMS budget', () => {
  const server = useTestServer({ dailySmsLimit: 2 });

  beforeEach(async () => {
    await server.db.delete(rateLimits);
  });

  test('caps concurrent requests', async () => {
    const responses = await Promise.all(Array.from({ length: 10 }, () => requestCode(server)));
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(2);
    expect(responses.filter(({ body }) => body.code === 'sms-limit-reached')).toHaveLength(8);
  });

  test('logs a warning when it is exhausted', async () => {
    await createChallenge(server);
    await createChallenge(server);
    expect(server.logLines.at(-1)).toContain('SMS_DAILY_LIMIT');
  });

  test("is not spent on a request that the number's limits refuse", async () => {
    const phone = generatePhone();
    await requestCode(server, phone);
    await requestCode(server, phone);
    expect((await requestCode(server)).status).toBe(200);
  });

  test('is spent on a failed SMS, which the gateway may still bill', async () => {
    await createChallenge(server);
    vi.spyOn(server.smsSender, 'sendSms').mockRejectedValueOnce(new Error('Gateway failed'));
    await requestCode(server);
    expect((await requestCode(server)).status).toBe(429);
  });
});

import { randomUUID } from 'node:crypto';
import {
  createChallenge,
  generatePhone,
  requestCode,
  submitCode,
  submitWrongCodes,
} from '@medunitsa/test/support/signInRequests';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { accounts, signInChallenges } from '../db/schema/accounts';

const server = useTestServer();

async function selectChallengeRow({ challengeId }) {
  const [row] = await server.db
    .select()
    .from(signInChallenges)
    .where(eq(signInChallenges.id, challengeId));
  return row;
}

test('the right code gives a 256-bit token', async () => {
  const { body } = await submitCode(server, await createChallenge(server));
  expect(body).toEqual({
    token: expect.stringMatching(/^[0-9a-f]{64}$/),
    accountId: expect.any(String),
  });
});

test('a second sign-in reaches the same account', async () => {
  const phone = generatePhone();
  const first = await submitCode(server, await createChallenge(server, phone));
  server.clock.advanceTime({ seconds: 60 });
  const second = await submitCode(server, await createChallenge(server, phone));
  expect(second).toMatchObject({ status: 200, body: { accountId: first.body.accountId } });
});

test('the consent time is that of the code request', async () => {
  const challenge = await createChallenge(server);
  server.clock.advanceTime({ minutes: 2 });
  const { body } = await submitCode(server, challenge);
  const [account] = await server.db.select().from(accounts).where(eq(accounts.id, body.accountId));
  expect(account.consentedAt).toEqual((await selectChallengeRow(challenge)).createdAt);
});

test('the code is not stored in plain text', async () => {
  const challenge = await createChallenge(server);
  expect(Object.values(await selectChallengeRow(challenge))).not.toContain(challenge.code);
});

test('a code is accepted once, even from concurrent requests', async () => {
  const challenge = await createChallenge(server);
  const responses = await Promise.all(
    Array.from({ length: 10 }, () => submitCode(server, challenge)),
  );
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('a code expires after 5 minutes', async () => {
  const challenge = await createChallenge(server);
  server.clock.advanceTime({ minutes: 5 });
  expect((await submitCode(server, challenge)).body.code).toBe('code-expired');
});

test('an unknown challenge is reported as expired', async () => {
  const { body } = await submitCode(server, { challengeId: randomUUID(), code: '123456' });
  expect(body).toMatchObject({ status: 400, code: 'code-expired' });
});

test('a wrong code is a 400 that names the remaining attempts', async () => {
  const [{ body }] = await submitWrongCodes(server, await createChallenge(server), 1);
  expect(body).toMatchObject({ status: 400, detail: 'Неверный код. Осталось попыток: 4' });
});

test.each([
  [4, 200],
  [5, 400],
])('after %d wrong codes the right one gets status %d', async (attemptCount, expectedStatus) => {
  const challenge = await createChallenge(server);
  await submitWrongCodes(server, challenge, attemptCount);
  expect((await submitCode(server, challenge)).status).toBe(expectedStatus);
});

test('of 50 concurrent wrong codes 5 are compared', async () => {
  const responses = await submitWrongCodes(server, await createChallenge(server), 50);
  expect(responses.filter(({ body }) => body.code === 'wrong-code')).toHaveLength(5);
  expect(responses.filter(({ body }) => body.code === 'code-expired')).toHaveLength(45);
});

describe('after 20 wrong codes in a day', () => {
  async function exhaustDailyAttempts() {
    const phone = generatePhone();
    let challenge;
    for (let index = 0; index < 5; index += 1) {
      server.clock.advanceTime({ hours: 1 });
      challenge = await createChallenge(server, phone);
      await submitWrongCodes(server, challenge, 4);
    }
    return { phone, challenge };
  }

  test('the right code is refused', async () => {
    const { challenge } = await exhaustDailyAttempts();
    expect((await submitCode(server, challenge)).body.code).toBe('too-many-wrong-codes');
  });

  test('no new code is sent', async () => {
    const { phone } = await exhaustDailyAttempts();
    expect((await requestCode(server, phone)).body.code).toBe('too-many-wrong-codes');
  });

  test('the number can sign in the next day', async () => {
    const { phone } = await exhaustDailyAttempts();
    server.clock.advanceTime({ days: 1 });
    expect((await submitCode(server, await createChallenge(server, phone))).status).toBe(200);
  });
});

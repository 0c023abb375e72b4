import { createChallenge, submitCode } from '@medunitsa/test/support/signInRequests';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { beforeEach, expect, test } from 'vitest';
import { signInChallenges } from '../db/schema/accounts';
import { pruneChallenges } from './pruneChallenges';

const server = useTestServer();

beforeEach(async () => {
  await server.db.delete(signInChallenges);
});

async function pruneAfter(duration) {
  server.clock.advanceTime(duration);
  await pruneChallenges(server.db, server.clock.now());
}

test('keeps a live code usable', async () => {
  const challenge = await createChallenge(server);
  await pruneAfter({ minutes: 4 });
  expect((await submitCode(server, challenge)).status).toBe(200);
});

test('erases the phone from an expired challenge', async () => {
  await createChallenge(server);
  await pruneAfter({ minutes: 5 });
  expect(await server.db.select().from(signInChallenges)).toMatchObject([{ phone: null }]);
});

test('deletes a challenge after a day', async () => {
  await createChallenge(server);
  await pruneAfter({ days: 1 });
  expect(await server.db.select().from(signInChallenges)).toEqual([]);
});

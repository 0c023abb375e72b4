import { findTablesContaining } from '@medunitsa/test/support/findTablesContaining';
import { signInShopper } from '@medunitsa/test/support/serverFixtures';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { expect, test } from 'vitest';
import { sessions } from '../db/schema/accounts';
import { deleteIdleSessions } from './sessions';

const server = useTestServer();

async function getAccountStatus({ token }) {
  return (await server.sendRequest('GET', '/v1/account', { token })).status;
}

function signOut({ token }) {
  return server.sendRequest('DELETE', '/v1/auth/tokens/current', { token });
}

test.each([undefined, 'unknown'])('the token %s is unauthorized', async (token) => {
  const { body } = await server.sendRequest('GET', '/v1/account', { token });
  expect(body).toMatchObject({ status: 401, code: 'unauthorized' });
});

test('no table holds a token', async () => {
  const { token } = await signInShopper(server);
  expect(await findTablesContaining(server.db, token)).toEqual([]);
});

test('signing out revokes the token', async () => {
  const session = await signInShopper(server);
  expect((await signOut(session)).status).toBe(204);
  expect(await getAccountStatus(session)).toBe(401);
});

test('signing out leaves another device signed in', async () => {
  const firstSession = await signInShopper(server);
  server.clock.advanceTime({ seconds: 60 });
  await signOut(await signInShopper(server, firstSession.phone));
  expect(await getAccountStatus(firstSession)).toBe(200);
});

test('a session ends after 30 days of disuse', async () => {
  const session = await signInShopper(server);
  server.clock.advanceTime({ days: 30 });
  expect(await getAccountStatus(session)).toBe(401);
});

test('a request restarts the idle timeout', async () => {
  const session = await signInShopper(server);
  server.clock.advanceTime({ days: 29 });
  await getAccountStatus(session);
  server.clock.advanceTime({ days: 29 });
  expect(await getAccountStatus(session)).toBe(200);
});

test('pruning deletes only idle sessions', async () => {
  await signInShopper(server);
  server.clock.advanceTime({ days: 30 });
  const { accountId } = await signInShopper(server);
  await deleteIdleSessions(server.db, server.clock.now());
  expect(await server.db.select().from(sessions)).toMatchObject([{ accountId }]);
});

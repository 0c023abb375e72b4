import { signInShopper } from '@medunitsa/test/support/serverFixtures';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { expect, test } from 'vitest';

const server = useTestServer();

async function fetchAccount({ token }) {
  return (await server.sendRequest('GET', '/v1/account', { token })).body;
}

function patchAccount({ token }, body) {
  return server.sendRequest('PATCH', '/v1/account', { token, body });
}

test('a new account has a phone and no name', async () => {
  const shopper = await signInShopper(server);
  expect(await fetchAccount(shopper)).toEqual({
    id: shopper.accountId,
    phone: shopper.phone,
    name: null,
  });
});

test('an update saves the trimmed name', async () => {
  const shopper = await signInShopper(server);
  await patchAccount(shopper, { name: ' Анна ' });
  expect((await fetchAccount(shopper)).name).toBe('Анна');
});

test('an update cannot change the phone', async () => {
  const shopper = await signInShopper(server);
  const { body } = await patchAccount(shopper, { name: 'Анна', phone: '+79990000000' });
  expect(body.phone).toBe(shopper.phone);
});

test.each(['', 'я'.repeat(101), 'a\0', null])('the name %j is refused', async (name) => {
  expect((await patchAccount(await signInShopper(server), { name })).status).toBe(400);
});

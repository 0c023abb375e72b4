import { Hono } from 'hono';
import { expect, test } from 'vitest';
import { getClientAddress } from './clientAddress';

const SOCKET_ADDRESS = '192.0.2.1';

async function resolveAddress(trustedProxyCount, forwardedFor) {
  const app = new Hono().get('/', (c) => c.text(getClientAddress(c, trustedProxyCount)));
  const bindings = { incoming: { socket: { remoteAddress: SOCKET_ADDRESS } } };
  const response = await app.request(
    '/',
    { headers: { 'X-Forwarded-For': forwardedFor } },
    bindings,
  );
  return response.text();
}

test.each([
  ['ignores the header with no declared proxy', 0, '203.0.113.1', SOCKET_ADDRESS],
  ['ignores entries that the client supplied', 1, '198.51.100.9, 203.0.113.1', '203.0.113.1'],
  ['skips the inner proxy', 2, '198.51.100.9, 203.0.113.1, 192.0.2.2', '203.0.113.1'],
  ['uses the socket when the header is too short', 2, '203.0.113.1', SOCKET_ADDRESS],
  ['unwraps an IPv4-mapped address', 1, '::ffff:203.0.113.1', '203.0.113.1'],
  ['reduces IPv6 to its /64 subnet', 1, '2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
  ['maps every malformed address to one value', 1, 'not an address', 'unknown'],
])('%s', async (_description, trustedProxyCount, forwardedFor, expectedAddress) => {
  expect(await resolveAddress(trustedProxyCount, forwardedFor)).toBe(expectedAddress);
});

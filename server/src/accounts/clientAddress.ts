import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';

/** Each trusted proxy appends its peer to X-Forwarded-For; the client controls earlier entries. */
function getForwardedAddress(c: Context, trustedProxyCount: number): string | undefined {
  if (trustedProxyCount === 0) return undefined;
  return c.req.header('X-Forwarded-For')?.split(',').at(-trustedProxyCount)?.trim();
}

/** The client's IPv4 address, or its IPv6 /64 subnet, all of which one subscriber controls. */
export function getClientAddress(c: Context, trustedProxyCount: number): string {
  const bindings: Partial<HttpBindings> | undefined = c.env;
  const addressText =
    getForwardedAddress(c, trustedProxyCount) ?? bindings?.incoming?.socket.remoteAddress;
  if (!addressText || !ipaddr.isValid(addressText)) return 'unknown';
  const address = ipaddr.process(addressText);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}

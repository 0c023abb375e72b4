import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';

/** Each trusted proxy appends its peer to X-Forwarded-For; the client controls earlier entries. */
export function getClientAddress(c: Context, trustedProxyCount: number): string {
  const bindings: Partial<HttpBindings> | undefined = c.env;
  const socketAddress = bindings?.incoming?.socket.remoteAddress ?? '';
  if (trustedProxyCount === 0) return socketAddress;
  const forwardedAddresses = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  return forwardedAddresses.at(-trustedProxyCount)?.trim() ?? socketAddress;
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

export const LOOPBACK_HOST = '127.0.0.1';

export interface HttpServer {
  port: number;
  /** Also ends open connections. */
  closeServer(): Promise<void>;
}

/** Listens on `host` and `port`; by default on a free loopback port. */
export async function startHttpServer(
  app: Pick<Hono, 'fetch'>,
  { host = LOOPBACK_HOST, port = 0 } = {},
): Promise<HttpServer> {
  const server = createServer(getRequestListener(app.fetch)).listen(port, host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async closeServer() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

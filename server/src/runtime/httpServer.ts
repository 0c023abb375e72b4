import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Router } from '../http/router';

/** Longer than the SMS and SQL statement timeouts. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

interface HttpServer {
  address: AddressInfo;
  /** Stops accepting connections, and resolves when the requests in flight have finished. */
  closeServer(): Promise<void>;
}

export async function startHttpServer(
  app: Router,
  host: string,
  port: number,
): Promise<HttpServer> {
  let isClosing = false;
  const server = createServer(
    getRequestListener(async (request, bindings) => {
      const response = await app.fetch(request, bindings);
      // `server.close` leaves a busy keep-alive connection open for further requests.
      if (isClosing) bindings.outgoing.setHeader('Connection', 'close');
      return response;
    }),
  );
  server.listen(port, host);
  await once(server, 'listening');
  return {
    address: server.address() as AddressInfo,
    async closeServer() {
      isClosing = true;
      const timer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      server.close();
      await once(server, 'close');
      clearTimeout(timer);
    },
  };
}

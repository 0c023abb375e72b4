import type { ServerSettings } from '@medunitsa/server/dependencies';
import { afterAll, beforeAll } from 'vitest';
import { createTestServer, type TestServer } from './testServer';

/** One server for the enclosing file or `describe`. The result is populated in `beforeAll`. */
export function useTestServer(settings?: Partial<ServerSettings>): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await createTestServer(settings));
  });
  afterAll(() => server.stopServer());
  return server;
}

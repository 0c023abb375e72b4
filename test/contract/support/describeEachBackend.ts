import type { Backend } from '@medunitsa/app/services/backend';
import { createMemoryTokenStore } from '@medunitsa/dev/backend/memoryTokenStore';
import { afterEach, beforeEach, describe } from 'vitest';
import { createHttpDriver } from './httpDriver';
import { createMemoryDriver } from './memoryDriver';
import type { ServerDriver } from './serverDriver';

const DRIVERS = [
  { name: 'in-memory backend', createDriver: createMemoryDriver },
  { name: 'HTTP backend on the real server', createDriver: createHttpDriver },
];

/** Defines the tests once for each backend. `server` and `guest` are renewed before each test. */
export function describeEachBackend(
  defineTests: (server: ServerDriver, guest: Backend) => void,
): void {
  describe.each(DRIVERS)('$name', ({ createDriver }) => {
    const server = {} as ServerDriver;
    const guest = {} as Backend;
    beforeEach(async () => {
      Object.assign(server, await createDriver());
      Object.assign(guest, server.createBackend(createMemoryTokenStore()));
    });
    afterEach(() => server.stopServer());
    defineTests(server, guest);
  });
}

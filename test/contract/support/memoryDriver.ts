import { createMemoryServer } from '@medunitsa/dev/backend/memoryServer';
import { createTestClock } from '../../support/testClock';
import type { ServerDriver } from './serverDriver';

export async function createMemoryDriver(): Promise<ServerDriver> {
  const clock = createTestClock();
  const server = createMemoryServer(clock.now);
  return {
    clock,
    createBackend: server.createBackend,
    addMedicine: async (fields) => server.addMedicine(fields),
    addPharmacy: async (fields) => server.addPharmacy(fields),
    setStock: async (pharmacy, lines) => server.setStock(pharmacy, lines),
    async advanceOrder(order, { status, ...details }) {
      server.advanceOrder(order.id, status, details);
    },
    getLatestCode: server.getLatestCode,
    stopServer: async () => server.setReachable(false),
  };
}

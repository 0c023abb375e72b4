import { createHttpBackend } from '@medunitsa/app/services/httpBackend';
import { LOOPBACK_HOST } from '@medunitsa/dev/server/addresses';
import { revokePharmacyKeys } from '@medunitsa/server/pharmacies/pharmacyKeys';
import { startHttpServer } from '@medunitsa/server/runtime/httpServer';
import {
  createMedicine,
  createPharmacy,
  setStock,
  type MedicineFixture,
} from '../../support/serverFixtures';
import { createTestServer } from '../../support/testServer';
import type { ServerDriver } from './serverDriver';

export async function createHttpDriver(): Promise<ServerDriver> {
  const server = await createTestServer();
  const { address, closeServer } = await startHttpServer(server.app, LOOPBACK_HOST, 0);
  const baseUrl = `http://${LOOPBACK_HOST}:${address.port}`;
  const medicinesById: Record<string, MedicineFixture> = {};
  const keysByPharmacyId: Record<string, string> = {};
  let shutdown: Promise<void> | undefined;
  return {
    clock: server.clock,
    createBackend: (tokenStore) => createHttpBackend({ baseUrl, tokenStore }),
    async addMedicine(fields) {
      const medicine = await createMedicine(server, fields);
      medicinesById[medicine.id] = medicine;
      return medicine;
    },
    async addPharmacy({ acceptsOrders = true, is24h = true, ...fields } = {}) {
      const hours = is24h ? '24/7' : '09:00-21:00';
      const pharmacy = await createPharmacy(server, { ...fields, hours });
      keysByPharmacyId[pharmacy.id] = pharmacy.key;
      if (!acceptsOrders) await revokePharmacyKeys(server.db, pharmacy.id);
      return pharmacy;
    },
    async setStock(pharmacy, lines) {
      const stock = lines.map((line) => ({ ...line, medicine: medicinesById[line.medicine.id] }));
      await setStock(server, pharmacy, stock);
    },
    async advanceOrder(order, body) {
      const path = `/v1/counter/orders/${order.id}/status`;
      const token = keysByPharmacyId[order.pharmacyId];
      const { status } = await server.sendRequest('POST', path, { token, body });
      if (status !== 200)
        throw new Error(`Transition to ${body.status} failed with status=${status}`);
    },
    getLatestCode: server.smsSender.getLatestCode,
    stopServer() {
      shutdown ??= closeServer().then(server.stopServer);
      return shutdown;
    },
  };
}

import { MEMORY_REGIONS } from '@medunitsa/dev/backend/memoryRegions';
import { expect, test } from 'vitest';
import { CITY_ID, matchProblem } from './support/contractFixtures';
import { describeEachBackend } from './support/describeEachBackend';

describeEachBackend((server, guest) => {
  test('passes the health check', async () => {
    await expect(guest.checkHealth()).resolves.toBeUndefined();
  });

  test('rejects with a ConnectionError when the server is unreachable', async () => {
    await server.stopServer();
    await expect(guest.getRegions()).rejects.toMatchObject({
      name: 'ConnectionError',
      failure: 'unreachable',
    });
  });

  test('lists the sample cities with the same fields', async () => {
    const cities = (await guest.getRegions()).flatMap((region) => region.cities);
    expect(cities).toEqual(
      expect.arrayContaining(MEMORY_REGIONS.flatMap((region) => region.cities)),
    );
  });

  test("lists only the city's pharmacies", async () => {
    const pharmacy = await server.addPharmacy();
    await server.addPharmacy({ cityId: 'berdsk' });
    const { pharmacies } = await guest.getPharmacyDirectory(CITY_ID);
    expect(pharmacies.map(({ id }) => id)).toEqual([pharmacy.id]);
  });

  test('raises the directory version when a pharmacy is added', async () => {
    const { version } = await guest.getPharmacyDirectory(CITY_ID);
    await server.addPharmacy();
    expect((await guest.getPharmacyDirectory(CITY_ID)).version).toBeGreaterThan(version);
  });

  test('describes a pharmacy', async () => {
    const { id } = await server.addPharmacy({ name: 'Таволга', phone: '+73832001122' });
    expect(await guest.getPharmacy(id)).toMatchObject({
      name: 'Таволга',
      phone: '+73832001122',
      phones: [{ number: '+73832001122', extension: null, kind: 'branch', label: null }],
      is24h: true,
      hours: { 1: { open: '00:00', close: '24:00' } },
      utcOffsetMinutes: 420,
      acceptsOrders: true,
      pricesUpdatedAt: null,
    });
  });

  test('refuses an unknown pharmacy', async () => {
    await expect(guest.getPharmacy('unknown')).rejects.toMatchObject(
      matchProblem(404, 'pharmacy-not-found'),
    );
  });

  test('refuses an unknown city', async () => {
    await expect(guest.getPharmacyDirectory('moscow')).rejects.toMatchObject(
      matchProblem(404, 'city-not-found'),
    );
  });
});

import { pharmacyDetailsSchema } from '@medunitsa/domain/contract/pharmacies';
import { createPharmacy, setStock } from '@medunitsa/test/support/serverFixtures';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { describe, expect, test } from 'vitest';
import { findKeyPharmacies, revokePharmacyKeys } from './pharmacyKeys';
import { setOrdersPaused } from './setOrdersPaused';
import { setPharmacyClosed } from './setPharmacyClosed';

const server = useTestServer();

async function fetchDirectory(cityId = 'novosibirsk') {
  return (await server.sendRequest('GET', `/v1/cities/${cityId}/pharmacies`)).body;
}

async function pauseOrders({ key }) {
  const [{ id }] = await findKeyPharmacies(server.db, key);
  await setOrdersPaused(server.db, id, true);
}

test("lists only the city's pharmacies", async () => {
  await createPharmacy(server);
  const { id } = await createPharmacy(server, { cityId: 'omsk', lat: 54.98, lon: 73.37 });
  expect((await fetchDirectory('omsk')).pharmacies).toMatchObject([{ id, utcOffsetMinutes: 360 }]);
});

describe.each([
  ['pausing orders', pauseOrders, [{ acceptsOrders: false }]],
  ['revoking keys', ({ id }) => revokePharmacyKeys(server.db, id), [{ acceptsOrders: false }]],
  ['renaming', ({ id }) => createPharmacy(server, { id, name: 'Кедр' }), [{ name: 'Кедр' }]],
  ['closing', ({ id }) => setPharmacyClosed(server.db, id, true), []],
])('%s', (_, applyChange, expectedEntries) => {
  test('increments the version', async () => {
    const pharmacy = await createPharmacy(server);
    const { version } = await fetchDirectory();
    await applyChange(pharmacy);
    expect((await fetchDirectory()).version).toBeGreaterThan(version);
  });

  test('updates a cached directory', async () => {
    const pharmacy = await createPharmacy(server);
    await fetchDirectory();
    await applyChange(pharmacy);
    const { pharmacies } = await fetchDirectory();
    expect(pharmacies.filter(({ id }) => id === pharmacy.id)).toMatchObject(expectedEntries);
  });
});

test('returns a pharmacy in the shape of the contract', async () => {
  const { id } = await createPharmacy(server, { phone: '8 800 2001122; 8 383 2003344' });
  const { body } = await server.sendRequest('GET', `/v1/pharmacies/${id}`);
  expect(pharmacyDetailsSchema.parse(body)).toMatchObject({
    id,
    phone: '+73832003344',
    is24h: true,
    acceptsOrders: true,
    pricesUpdatedAt: null,
  });
});

test('returns the time of the last stock upload', async () => {
  const pharmacy = await createPharmacy(server);
  const uploadTime = new Date('2027-01-08T10:00:00Z');
  await setStock({ db: server.db, clock: { now: () => uploadTime } }, pharmacy, []);
  const { body } = await server.sendRequest('GET', `/v1/pharmacies/${pharmacy.id}`);
  expect(body.pricesUpdatedAt).toBe(uploadTime.toISOString());
});

test.each(['/v1/pharmacies/unknown', '/v1/cities/unknown/pharmacies'])(
  '%s is a 404',
  async (path) => {
    expect((await server.sendRequest('GET', path)).status).toBe(404);
  },
);

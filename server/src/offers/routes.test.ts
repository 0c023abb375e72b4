import { decodeListOffers, listSearchResponseSchema } from '@medunitsa/domain/contract/listSearch';
import { createMedicine, createPharmacy, setStock } from '@medunitsa/test/support/serverFixtures';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { expect, test } from 'vitest';

const server = useTestServer();

async function fetchOffers(medicine) {
  return (await server.sendRequest('GET', `/v1/cities/novosibirsk/medicines/${medicine.id}/offers`))
    .body;
}

function searchList(cityId, items) {
  return server.sendRequest('POST', `/v1/cities/${cityId}/list-search`, { body: { items } });
}

test.each([0.01, 19.99, 1234.5, 9_999_999.99])(
  'the price %d is exact on the wire',
  async (priceRoubles) => {
    const medicine = await createMedicine(server);
    await setStock(server, await createPharmacy(server), [{ medicine, quantity: 1, priceRoubles }]);
    expect((await fetchOffers(medicine)).offers[0].price).toBe(priceRoubles);
  },
);

test("offers carry the version of the city's directory", async () => {
  const medicine = await createMedicine(server);
  await createPharmacy(server);
  const directory = await server.sendRequest('GET', '/v1/cities/novosibirsk/pharmacies');
  expect((await fetchOffers(medicine)).directoryVersion).toBe(directory.body.version);
});

test('list search sums the lines of one pack', async () => {
  const first = await createMedicine(server, { tradeName: 'Ибупрофен' });
  const second = await createMedicine(server, { tradeName: 'Ибупрофен', manufacturer: 'Озон' });
  const { body } = await searchList('novosibirsk', [
    { medicineId: second.id, qty: 2 },
    { medicineId: first.id, qty: 3 },
  ]);
  expect(body.items).toMatchObject([{ medicineId: second.id, qty: 5 }]);
});

test("list search gives each offer its pharmacy's upload time", async () => {
  const medicine = await createMedicine(server);
  const expectedOffers = [];
  for (const ageMs of [1, 86_400_999, 1500]) {
    const pharmacy = await createPharmacy(server);
    const uploadTime = new Date(server.clock.now().getTime() - ageMs);
    await setStock({ db: server.db, clock: { now: () => uploadTime } }, pharmacy, [
      { medicine, quantity: 1, priceRoubles: 10 },
    ]);
    expectedOffers.push({ pharmacyId: pharmacy.id, updatedAt: uploadTime.toISOString() });
  }
  const { body } = await searchList('novosibirsk', [{ medicineId: medicine.id, qty: 1 }]);
  const [{ offers }] = decodeListOffers(listSearchResponseSchema.parse(body)).items;
  const actualOffers = offers.map(({ pharmacyId, updatedAt }) => ({ pharmacyId, updatedAt }));
  expect(new Set(actualOffers)).toEqual(new Set(expectedOffers));
});

test('list search in a city without pharmacies returns no offers', async () => {
  const medicine = await createMedicine(server);
  const { body } = await searchList('tomsk', [{ medicineId: medicine.id, qty: 1 }]);
  expect(decodeListOffers(listSearchResponseSchema.parse(body)).items).toMatchObject([
    { offers: [] },
  ]);
});

test('list search with an unknown medicine is a 404', async () => {
  const { status } = await searchList('tomsk', [{ medicineId: 'unknown', qty: 1 }]);
  expect(status).toBe(404);
});

test.each([
  'suggestions?q=пре',
  'medicines/ID/packs',
  'medicines/ID/offers',
  'medicines/ID/analogues',
  'medicines/ID/cheaper-equivalent',
])('%s forbids caching', async (route) => {
  const medicine = await createMedicine(server);
  const path = `/v1/cities/novosibirsk/${route.replace('ID', medicine.id)}`;
  const { status, headers } = await server.sendRequest('GET', path);
  expect([status, headers.get('Cache-Control')]).toEqual([200, 'no-store']);
});

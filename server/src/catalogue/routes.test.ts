import { createMedicine, createPharmacy, setStock } from '@medunitsa/test/support/serverFixtures';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { expect, test } from 'vitest';

const CITY_PATH = '/v1/cities/novosibirsk';
const NIGHT_TIME = new Date('2027-03-01T02:00:00+07:00');

const server = useTestServer();

async function fetchResource(medicineId, resource) {
  return (await server.sendRequest('GET', `${CITY_PATH}/medicines/${medicineId}/${resource}`)).body;
}

async function createOffer(medicine, priceRoubles, pharmacyFields = {}) {
  const pharmacy = await createPharmacy(server, pharmacyFields);
  await setStock(server, pharmacy, [{ medicine, quantity: 1, priceRoubles }]);
  return pharmacy;
}

test.each(['packs', 'offers', 'analogues', 'cheaper-equivalent'])(
  '%s of an unknown medicine is a 404',
  async (resource) => {
    expect(await fetchResource('unknown', resource)).toMatchObject({
      status: 404,
      code: 'medicine-not-found',
    });
  },
);

test('a medicine is found immediately after its import', async () => {
  await fetchResource('unknown', 'packs');
  const medicine = await createMedicine(server);
  const { packs } = await fetchResource(medicine.id, 'packs');
  expect(packs).toMatchObject([{ medicineId: medicine.id, lowestPrice: null }]);
});

test("packs count the pharmacies that are open in the city's time", async () => {
  server.clock.setTime(NIGHT_TIME);
  const medicine = await createMedicine(server);
  await createOffer(medicine, 10, { hours: '08:00-22:00' });
  await createOffer(medicine, 10, { hours: '08:00-03:00' });
  await createOffer(medicine, 10, { hours: '24/7' });
  const { packs } = await fetchResource(medicine.id, 'packs');
  expect(packs).toMatchObject([{ pharmacyCount: 3, openPharmacyCount: 2 }]);
});

test('the open count follows a change of hours', async () => {
  server.clock.setTime(NIGHT_TIME);
  const medicine = await createMedicine(server);
  const pharmacy = await createOffer(medicine, 10, { hours: '08:00-22:00' });
  await fetchResource(medicine.id, 'packs');
  await createPharmacy(server, { id: pharmacy.id, hours: '24/7' });
  const { packs } = await fetchResource(medicine.id, 'packs');
  expect(packs[0].openPharmacyCount).toBe(1);
});

test('cheaper-equivalent returns the pack with the lower unit price', async () => {
  const source = await createMedicine(server, { activeIngredients: 'Лоратадин', packSize: 10 });
  const largerPack = await createMedicine(server, { activeIngredients: 'Лоратадин', packSize: 30 });
  await createOffer(source, 100);
  await createOffer(largerPack, 199.9);
  const { pack } = await fetchResource(source.id, 'cheaper-equivalent');
  expect(pack).toMatchObject({ medicineId: largerPack.id, lowestPrice: 199.9 });
});

test('lowest-prices omits unknown ids', async () => {
  const medicine = await createMedicine(server);
  const { body } = await server.sendRequest('POST', `${CITY_PATH}/lowest-prices`, {
    body: { medicineIds: ['unknown', medicine.id] },
  });
  expect(body.packs).toMatchObject([{ medicineId: medicine.id }]);
});

import { createMedicine, createPharmacy, setStock } from '@medunitsa/test/support/serverFixtures';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { medicines } from '../db/schema/catalogue';
import { offers } from '../db/schema/offers';
import { createCityLookup } from '../regions/cityLookup';
import { selectStockedPackIds } from './selectStockedPackIds';

const server = useTestServer();

async function createStockedMedicine(cityId) {
  const medicine = await createMedicine(server);
  const pharmacy = await createPharmacy(server, { cityId });
  await setStock(server, pharmacy, [{ medicine, quantity: 1, priceRoubles: 90 }]);
  return Number(medicine.id);
}

async function isStocked(medicineId, cityExternalId) {
  const { db, clock } = server;
  const cityId = await createCityLookup(db).getCityId(cityExternalId);
  const [{ packId }] = await db.select().from(medicines).where(eq(medicines.id, medicineId));
  return (await selectStockedPackIds(db, cityId, clock.now())).has(packId);
}

test('includes a pack with an available offer', async () => {
  const medicineId = await createStockedMedicine('novosibirsk');
  expect(await isStocked(medicineId, 'novosibirsk')).toBe(true);
});

test("excludes another city's pack", async () => {
  const medicineId = await createStockedMedicine('novosibirsk');
  await createStockedMedicine('berdsk');
  expect(await isStocked(medicineId, 'berdsk')).toBe(false);
});

test('excludes a pack whose whole quantity is held', async () => {
  const medicineId = await createStockedMedicine('novosibirsk');
  await server.db.update(offers).set({ held: 1 }).where(eq(offers.medicineId, medicineId));
  expect(await isStocked(medicineId, 'novosibirsk')).toBe(false);
});

test('excludes a pack uploaded more than 7 days ago', async () => {
  const medicineId = await createStockedMedicine('novosibirsk');
  server.clock.advanceTime({ days: 8 });
  await createStockedMedicine('novosibirsk');
  expect(await isStocked(medicineId, 'novosibirsk')).toBe(false);
});

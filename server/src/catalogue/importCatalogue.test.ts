import { buildCatalogueRow } from '@medunitsa/test/support/catalogueRows';
import { createMedicine, createPharmacy, setStock } from '@medunitsa/test/support/serverFixtures';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { offers } from '../db/schema/offers';
import { lockPharmacies } from '../pharmacies/lockPharmacy';
import { importCatalogue } from './importCatalogue';
import { loadCatalogue } from './loadCatalogue';

const BARCODE = '4600000000011';
const OTHER_BARCODE = '4600000000028';
const AMBIGUOUS_ROWS = [{ dosage: '5 мг' }, { dosage: '10 мг' }];

const server = useTestServer();

beforeEach(async () => {
  await server.db.execute(sql`truncate products, pharmacies cascade`);
});

function importRows(...rows) {
  return importCatalogue(
    server.db,
    rows.map((fields) => buildCatalogueRow({ barcode: BARCODE, ...fields })),
  );
}

async function importIds(...rows) {
  return (await importRows(...rows)).medicineIds;
}

async function loadEntry(medicineId) {
  return (await loadCatalogue(server.db)).entriesByMedicineId.get(medicineId);
}

async function countBlockedSessions() {
  const { rowCount } = await server.db.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

test('a repeated import changes nothing', async () => {
  const rows = [...AMBIGUOUS_ROWS, { barcode: OTHER_BARCODE }, { barcode: null }];
  const medicineIds = await importIds(...rows);
  expect(await importRows(...rows)).toMatchObject({ medicineIds, addedCount: 0, updatedCount: 0 });
});

test('ids do not depend on the order of the rows', async () => {
  const medicineIds = await importIds(...AMBIGUOUS_ROWS);
  expect(await importIds(...AMBIGUOUS_ROWS.toReversed())).toEqual(medicineIds.toReversed());
});

test('spellings of one barcode and pack are one medicine', async () => {
  const [firstId, secondId] = await importIds({}, { barcode: `0${BARCODE}`, dosage: '0,5 г' });
  expect(secondId).toBe(firstId);
});

test('a row with corrected text keeps its id', async () => {
  const medicineIds = await importIds({ dosage: '50 мг' });
  expect(await importIds({ dosage: '500 мг' })).toEqual(medicineIds);
});

test('a renamed product keeps its id', async () => {
  const medicineIds = await importIds({});
  expect(await importIds({ tradeName: 'Парацетамол-Синтез' })).toEqual(medicineIds);
});

test('another drug under a stored barcode makes the barcode ambiguous', async () => {
  await importRows({});
  const result = await importRows({ tradeName: 'Энап', activeIngredients: 'Эналаприл' });
  expect(result).toMatchObject({ addedCount: 1, ambiguousBarcodes: [BARCODE] });
});

test('a row that gains a barcode keeps its id', async () => {
  const medicineIds = await importIds({ barcode: null });
  expect(await importIds({})).toEqual(medicineIds);
});

test('a partial file adds a maker to the stored pack', async () => {
  const [firstId] = await importIds({});
  const [secondId] = await importIds({ barcode: OTHER_BARCODE, form: 'таблетка' });
  const { pack } = await loadEntry(firstId);
  expect(pack.makers.map((maker) => maker.medicineId)).toEqual([firstId, secondId]);
});

test('a file without a prescription status keeps the stored one', async () => {
  await importRows({ prescriptionRequired: true });
  const [medicineId] = await importIds({ prescriptionRequired: null });
  expect((await loadEntry(medicineId)).pack.prescriptionRequired).toBe(true);
});

test('a barcode stays ambiguous when a partial file has one of its packs', async () => {
  await importRows(...AMBIGUOUS_ROWS);
  expect((await importRows({ dosage: '5 мг' })).ambiguousBarcodes).toEqual([BARCODE]);
});

test('correcting an ambiguous barcode resolves it and keeps the id', async () => {
  const [, medicineId] = await importIds(...AMBIGUOUS_ROWS);
  const result = await importRows({ dosage: '10 мг', barcode: OTHER_BARCODE });
  expect(result).toMatchObject({ medicineIds: [medicineId], ambiguousBarcodes: [] });
});

test('concurrent imports of one row create one medicine', async () => {
  const results = await Promise.all([importIds({}), importIds({}), importIds({})]);
  expect(new Set(results.flat()).size).toBe(1);
});

test('offers follow a medicine into another pack', async () => {
  const medicine = await createMedicine(
    server,
    buildCatalogueRow({ barcode: BARCODE, packSize: 10 }),
  );
  await setStock(server, await createPharmacy(server), [
    { medicine, quantity: 1, priceRoubles: 10 },
  ]);
  await importRows({});
  const { packId } = await loadEntry(medicine.id);
  expect(await server.db.select().from(offers)).toMatchObject([{ packId }]);
});

test('an offer that is uncommitted when its medicine moves follows it', async () => {
  const [medicineId] = await importIds({ packSize: 10 });
  const oldEntry = await loadEntry(medicineId);
  await createPharmacy(server);
  let pendingImport;
  await server.db.transaction(async (tx) => {
    const [{ id: pharmacyId, cityId }] = await lockPharmacies(tx, sql`true`);
    await tx.insert(offers).values({
      pharmacyId,
      cityId,
      medicineId,
      packId: oldEntry.packId,
      priceKopecks: 100,
      onHand: 1,
    });
    pendingImport = importRows({ packSize: 20 });
    await expect.poll(countBlockedSessions, { timeout: 20_000 }).toBe(1);
  });
  await pendingImport;
  const { packId } = await loadEntry(medicineId);
  expect(await server.db.select().from(offers)).toMatchObject([{ packId }]);
});

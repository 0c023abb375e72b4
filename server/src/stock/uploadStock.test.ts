import { captureProblem } from '@medunitsa/test/support/fileFixtures';
import { createMedicine, createPharmacy } from '@medunitsa/test/support/serverFixtures';
import { isOfferOf, selectOfferRows } from '@medunitsa/test/support/stockFixtures';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { sql } from 'drizzle-orm';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { offers } from '../db/schema/offers';
import { listUnmatchedBarcodes } from './unmatchedBarcodes';
import { uploadStock } from './uploadStock';

const server = useTestServer();
const rows = [];
let pharmacy;

beforeAll(async () => {
  for (let lineNumber = 1; lineNumber <= 20; lineNumber += 1) {
    const { barcode } = await createMedicine(server);
    rows.push({ lineNumber, barcode, quantity: 5, price: 9000 });
  }
});

beforeEach(async () => {
  pharmacy = await createPharmacy(server);
});

function uploadRows(stockRows, options = {}) {
  return uploadStock(server, {
    pharmacyId: pharmacy.id,
    rows: stockRows,
    mode: 'snapshot',
    isConfirmed: false,
    ...options,
  });
}

const selectOnHand = async () => (await selectOfferRows(server, pharmacy)).map((row) => row.onHand);
const holdPacks = (held) => server.db.update(offers).set({ held }).where(isOfferOf(pharmacy));
const listBarcodes = async () => (await listUnmatchedBarcodes(server.db)).map((row) => row.barcode);

test('a snapshot sells out what it omits', async () => {
  await uploadRows([rows[0], rows[1]]);
  await uploadRows([{ ...rows[1], quantity: 3 }]);
  expect(await selectOnHand()).toEqual([3]);
});

test.each([
  ['a new quantity', { quantity: 3 }, [5, 3]],
  ['a quantity of 0', { quantity: 0 }, [5]],
  ['an invalid row', { quantity: 3, price: 0 }, [5, 5]],
])('changes with %s leave other offers alone', async (_, fields, expectedOnHand) => {
  await uploadRows([rows[0], rows[1]]);
  await uploadRows([{ ...rows[1], ...fields }], { mode: 'changes' });
  expect(await selectOnHand()).toEqual(expectedOnHand);
});

test.each([
  ['no rows', false, () => []],
  ['only an invalid row', false, () => [{ ...rows[0], price: 0 }]],
  ['a usable row', true, () => [rows[0]]],
])('changes with %s renew the price age: %s', async (_, isRenewed, buildRows) => {
  await uploadRows(buildRows(), { mode: 'changes' });
  const { body } = await server.sendRequest('GET', `/v1/pharmacies/${pharmacy.id}`);
  expect(body.pricesUpdatedAt !== null).toBe(isRenewed);
});

test('reports the totals', async () => {
  await uploadRows(rows.slice(0, 3));
  expect(
    await uploadRows([rows[0], { ...rows[1], price: 1 }, rows[3], { ...rows[4], price: 0 }]),
  ).toMatchObject({
    rowCount: 4,
    skippedRowCount: 1,
    offerCount: 3,
    addedOfferCount: 1,
    changedOfferCount: 1,
    removedOfferCount: 1,
  });
});

test('does not rewrite an unchanged row', async () => {
  const selectRowVersions = () =>
    server.db
      .select({ version: sql`xmin` })
      .from(offers)
      .where(isOfferOf(pharmacy));
  await uploadRows([rows[0]]);
  const [rowVersion] = await selectRowVersions();
  await uploadRows([rows[0], rows[1]]);
  expect(await selectRowVersions()).toContainEqual(rowVersion);
});

test('keeps the hold when on hand falls below it', async () => {
  await uploadRows([rows[0]]);
  await holdPacks(2);
  await uploadRows([{ ...rows[0], quantity: 1 }]);
  expect(await selectOfferRows(server, pharmacy)).toMatchObject([{ onHand: 1, held: 2 }]);
});

test('keeps a held row that the snapshot omits', async () => {
  await uploadRows([rows[0]]);
  await holdPacks(2);
  await uploadRows([], { isConfirmed: true });
  expect(await selectOfferRows(server, pharmacy)).toMatchObject([
    { onHand: 0, held: 2, priceKopecks: 9000 },
  ]);
});

test.each([
  [1, 0],
  [20, 9],
])('refuses to shrink %d offers to %d without confirmation', async (storedCount, uploadedCount) => {
  await uploadRows(rows.slice(0, storedCount));
  const { code } = await captureProblem(uploadRows(rows.slice(0, uploadedCount)));
  expect(code).toBe('confirmation-required');
});

test.each([
  [20, 10, false],
  [19, 1, false],
  [20, 9, true],
])(
  'shrinks %d offers to %d with isConfirmed=%s',
  async (storedCount, uploadedCount, isConfirmed) => {
    await uploadRows(rows.slice(0, storedCount));
    await uploadRows(rows.slice(0, uploadedCount), { isConfirmed });
    expect(await selectOnHand()).toHaveLength(uploadedCount);
  },
);

test("expires batches by the city's date", async () => {
  server.clock.setTime(new Date('2027-03-08T18:00:00Z'));
  const expiry = { text: '08.03.2027', dates: ['2027-03-08'] };
  const { skippedRows } = await uploadRows([rows[0], { ...rows[1], expiry }]);
  expect(skippedRows).toMatchObject([{ lineNumber: 2 }]);
});

test('matches a barcode that a later catalogue import adds', async () => {
  await uploadRows([rows[0]]);
  const { barcode } = await createMedicine(server);
  expect(await uploadRows([{ ...rows[0], barcode }])).toMatchObject({ addedOfferCount: 1 });
});

test('lists the commonest unmatched barcode first', async () => {
  const rareRow = { ...rows[0], barcode: '2000000000011' };
  const commonRow = { ...rows[0], barcode: '2000000000022', name: 'Бахилы' };
  await uploadRows([rows[0], rareRow, commonRow]);
  await uploadRows([rows[0], commonRow], { pharmacyId: (await createPharmacy(server)).id });
  const [first] = await listUnmatchedBarcodes(server.db);
  expect(first).toMatchObject({ barcode: commonRow.barcode, pharmacyCount: 2, name: 'Бахилы' });
});

test.each(['snapshot', 'changes'])('%s mode removes a sold-out unmatched barcode', async (mode) => {
  const row = { ...rows[0], barcode: '2000000000033' };
  await uploadRows([rows[0], row]);
  await uploadRows([rows[0], { ...row, quantity: 0 }], { mode });
  expect(await listBarcodes()).not.toContain(row.barcode);
});

import {
  createTextFile,
  createWindows1251File,
  createWorkbookFile,
} from '@medunitsa/test/support/fileFixtures';
import { createMedicine, createPharmacy } from '@medunitsa/test/support/serverFixtures';
import { selectOfferRows } from '@medunitsa/test/support/stockFixtures';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { issuePharmacyKey, revokePharmacyKeys } from '../pharmacies/pharmacyKeys';

const BARCODE = '4601234567890';
const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const JSON_REQUEST = { body: { items: [{ barcode: BARCODE, quantity: 7, price: 19.99 }] } };
const EXPECTED_OFFERS = [{ onHand: 7, priceKopecks: 1999 }];

const server = useTestServer();
let pharmacy, otherPharmacy, chainKey;

beforeAll(() => createMedicine(server, { barcode: BARCODE }));

beforeEach(async () => {
  pharmacy = await createPharmacy(server);
  otherPharmacy = await createPharmacy(server);
  chainKey = await issuePharmacyKey(server.db, [pharmacy.id, otherPharmacy.id]);
});

function putStock(request, { token = pharmacy.key, query = '' } = {}) {
  return server.sendRequest('PUT', `/v1/counter/stock${query}`, { ...request, token });
}

function buildFileRequest({ bytes }, contentType = 'text/csv') {
  return { rawBody: bytes, headers: { 'Content-Type': contentType } };
}

function buildChainRequest({ otherId = otherPharmacy.id, otherQuantity = 7 } = {}) {
  return buildFileRequest(
    createTextFile(
      'APTEKA;BARCODE;OST;CENA',
      `${pharmacy.id};${BARCODE};7;19,99`,
      `${otherId};${BARCODE};${otherQuantity};19,99`,
    ),
  );
}

test.each([
  ['JSON', JSON_REQUEST],
  [
    'CSV in its charset',
    buildFileRequest(
      createWindows1251File('ШК;Остаток;Цена', `${BARCODE};7;19,99`),
      'text/csv; charset=windows-1251',
    ),
  ],
  [
    'XLSX',
    buildFileRequest(
      await createWorkbookFile([
        ['ШК', 'Остаток', 'Цена'],
        [Number(BARCODE), 7, 19.99],
      ]),
      XLSX_TYPE,
    ),
  ],
])('stores a snapshot sent as %s', async (_, request) => {
  await putStock(request);
  expect(await selectOfferRows(server, pharmacy)).toMatchObject(EXPECTED_OFFERS);
});

test('PATCH keeps what it omits', async () => {
  await putStock(JSON_REQUEST);
  const { body } = await server.sendRequest('PATCH', '/v1/counter/stock', {
    token: pharmacy.key,
    body: { items: [] },
  });
  expect(body.removedOfferCount).toBe(0);
});

test.each([
  ['', 409],
  ['?confirm=false', 409],
  ['?confirm=true', 200],
])('an empty snapshot with the query "%s" gives %d', async (query, expectedStatus) => {
  expect((await putStock({ body: { items: [] } }, { query })).status).toBe(expectedStatus);
});

test('a key for several pharmacies must name one', async () => {
  expect((await putStock(JSON_REQUEST, { token: chainKey })).body.code).toBe('pharmacy-required');
});

test('the query selects a pharmacy of the key', async () => {
  await putStock(JSON_REQUEST, { token: chainKey, query: `?pharmacy=${otherPharmacy.id}` });
  expect(await selectOfferRows(server, otherPharmacy)).toMatchObject(EXPECTED_OFFERS);
});

test("another key's pharmacy in the query is a 404", async () => {
  expect((await putStock(JSON_REQUEST, { query: `?pharmacy=${otherPharmacy.id}` })).status).toBe(
    404,
  );
});

test('a pharmacy column gives a snapshot for each pharmacy', async () => {
  const { body } = await putStock(buildChainRequest(), { token: chainKey });
  expect(body).toMatchObject({ pharmacyCount: 2, offerCount: 2 });
});

test("skips the rows of another key's pharmacy", async () => {
  const { body } = await putStock(buildChainRequest());
  expect(body).toMatchObject({ pharmacyCount: 1, skippedRows: [{ lineNumber: 3 }] });
});

test('refuses a file in which one row lacks its pharmacy', async () => {
  const { body } = await putStock(buildChainRequest({ otherId: '' }), { token: chainKey });
  expect(body.detail).toContain('В строке 3 не указана аптека');
});

test('a refusal for the last pharmacy of a file leaves the first unchanged', async () => {
  const { status } = await putStock(buildChainRequest({ otherQuantity: 0 }), { token: chainKey });
  expect(status).toBe(409);
  expect(await selectOfferRows(server, pharmacy)).toEqual([]);
});

test('refuses a revoked key', async () => {
  await revokePharmacyKeys(server.db, pharmacy.id);
  expect((await putStock(JSON_REQUEST)).status).toBe(401);
});

test.each([
  ['malformed JSON', buildFileRequest(createTextFile('{'), 'application/json'), 400],
  ['a wrong type', { body: { items: [{ barcode: BARCODE, quantity: '7' }] } }, 400],
  ['too many items', { body: { items: Array(200_001).fill(0) } }, 413],
  ['a form', buildFileRequest(createTextFile('a'), 'multipart/form-data; boundary=a'), 415],
])('refuses %s', async (_, request, expectedStatus) => {
  expect((await putStock(request)).status).toBe(expectedStatus);
});

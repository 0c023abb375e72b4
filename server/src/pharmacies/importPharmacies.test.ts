import { createTextFile } from '@medunitsa/test/support/fileFixtures';
import { createMedicine, createPharmacy, setStock } from '@medunitsa/test/support/serverFixtures';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { expect, test } from 'vitest';
import { importPharmacies } from './importPharmacies';
import { readPharmacyFile } from './readPharmacyFile';
import { setPharmacyClosed } from './setPharmacyClosed';

const server = useTestServer();
const ROW = {
  lineNumber: 2,
  id: 'a1',
  cityId: 'г. Томск',
  name: 'Кедр',
  address: 'улица Мира, 7',
  phone: '8 3822 511122',
  lat: 56.484,
  lon: 84.948,
  hours: '8-21',
};

const importRow = (fields) => importPharmacies(server.db, [{ ...ROW, ...fields }]);

test('reads Russian headers and decimal commas', async () => {
  const file = createTextFile(
    'Код;Город;Наименование;Адрес;Тел.;Широта;Долгота;Режим работы',
    'a1;г. Томск;Кедр;улица Мира, 7;8 3822 511122;56,484;84,948;8-21',
  );
  expect((await readPharmacyFile(file)).rows).toEqual([ROW]);
});

test('a repeated import changes nothing', async () => {
  await importRow({ id: 'repeated' });
  expect(await importRow({ id: 'repeated' })).toMatchObject({
    importedCount: 1,
    addedCount: 0,
    updatedCount: 0,
  });
});

test('updates a pharmacy by its id', async () => {
  await importRow({ id: 'renamed' });
  await importRow({ id: 'renamed', name: 'Пихта' });
  const { body } = await server.sendRequest('GET', '/v1/pharmacies/renamed');
  expect(body.name).toBe('Пихта');
});

test.each([
  [{ id: '' }, 'код аптеки'],
  [{ cityId: 'Москва' }, '«Москва» не найден'],
  [{ phone: '' }, 'Не указан телефон'],
  [{ phone: '51-11-22' }, 'нет кода города'],
  [{ hours: 'до 21:00' }, '«до 21:00»'],
  [{ lat: 84.948, lon: 56.484 }, 'перепутаны'],
  [{ lat: 0, lon: 0 }, 'вне обслуживаемых регионов'],
])('skips a row with %j', async (fields, expectedText) => {
  expect((await importRow(fields)).skippedRows).toEqual([
    { lineNumber: 2, reason: expect.stringContaining(expectedText) },
  ]);
});

test('skips the second row with an id', async () => {
  const { skippedRows } = await importPharmacies(server.db, [ROW, { ...ROW, lineNumber: 3 }]);
  expect(skippedRows).toEqual([{ lineNumber: 3, reason: 'Код аптеки «a1» уже есть в строке 2' }]);
});

test('imports a row with one bad number of two, and warns', async () => {
  expect(await importRow({ id: 'two-numbers', phone: '8 3822 511122, 51-33-44' })).toMatchObject({
    addedCount: 1,
    warnings: [{ reason: expect.stringContaining('«51-33-44»') }],
  });
});

test('does not reopen a closed pharmacy', async () => {
  await importRow({ id: 'closed' });
  await setPharmacyClosed(server.db, 'closed', true);
  await importRow({ id: 'closed', name: 'Пихта' });
  expect((await server.sendRequest('GET', '/v1/pharmacies/closed')).status).toBe(404);
});

test('moves the offers of a pharmacy whose city changes', async () => {
  const pharmacy = await createPharmacy(server);
  const medicine = await createMedicine(server);
  await setStock(server, pharmacy, [{ medicine, quantity: 1, priceRoubles: 90 }]);
  await importRow({ id: pharmacy.id });
  const { body } = await server.sendRequest(
    'GET',
    `/v1/cities/tomsk/medicines/${medicine.id}/offers`,
  );
  expect(body.offers).toMatchObject([{ pharmacyId: pharmacy.id }]);
});

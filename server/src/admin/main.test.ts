import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createTextFile, createWindows1251File } from '@medunitsa/test/support/fileFixtures';
import { createMedicine, createPharmacy } from '@medunitsa/test/support/serverFixtures';
import { createTestDatabase } from '@medunitsa/test/support/testDatabase';
import { useTestServer } from '@medunitsa/test/support/useTestServer';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { findKeyPharmacies } from '../pharmacies/pharmacyKeys';

const ENTRY_PATH = fileURLToPath(new URL('main.ts', import.meta.url));
const PHARMACY_HEADER = 'id;cityId;name;address;phone;lat;lon;hours';

const server = useTestServer();
const inputDirectory = await mkdtemp(join(tmpdir(), 'medunitsa-admin-'));
afterAll(() => rm(inputDirectory, { recursive: true }));

function runAdmin(args, databaseUrl = server.databaseUrl) {
  const env = { ...process.env, DATABASE_URL: databaseUrl, INIT_CWD: inputDirectory };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', ENTRY_PATH, ...args],
      { env },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, lines: stdout.trimEnd().split('\n'), stderr }),
    );
  });
}

const saveInputFile = ({ bytes }) => writeFile(join(inputDirectory, 'input.csv'), bytes);

test('migrates an empty database before an import', async () => {
  const database = await createTestDatabase();
  onTestFinished(() => database.dropDatabase());
  await saveInputFile(
    createTextFile(PHARMACY_HEADER, 'a1;tomsk;Кедр;Мира, 7;83822511122;56.48;84.95;24/7'),
  );
  expect(await runAdmin(['import-pharmacies', 'input.csv'], database.url)).toMatchObject({
    exitCode: 0,
    lines: ['Загружено аптек: 1 (новых: 1, изменённых: 0)'],
  });
});

test('import-catalogue reads a file in the given encoding', async () => {
  await saveInputFile(
    createWindows1251File(
      'tradeName;activeIngredients;form;dosage;packSize;manufacturer;barcode',
      'Ибупрофен;Ибупрофен;таблетки;200 мг;20;Синтез;4601234567890',
    ),
  );
  const { lines } = await runAdmin(['import-catalogue', 'input.csv', '--encoding', 'windows-1251']);
  expect(lines).toEqual(['Загружено строк: 1 (новых лекарств: 1, изменённых: 0)']);
});

test('import-stock prints totals, then skipped rows, and exits 0', async () => {
  const { id } = await createPharmacy(server);
  const { barcode } = await createMedicine(server);
  await saveInputFile(createTextFile('barcode;qty;price', `${barcode};7;45`, '2000000000022;1;5'));
  expect(await runAdmin(['import-stock', 'input.csv', '--pharmacy', id])).toMatchObject({
    exitCode: 0,
    lines: [
      'Прочитано строк: 2, аптек: 1',
      'Опубликовано предложений: 1 (новых: 1, изменённых: 0)',
      'Снято с продажи: 0',
      'Пропущено строк: 1',
      'Строка 3: Штрихкод 2000000000022 не найден в каталоге',
    ],
  });
});

test('a file without a usable row exits 1', async () => {
  await saveInputFile(createTextFile(PHARMACY_HEADER, 'a1;tomsk;Кедр;Мира, 7;;56.48;84.95;24/7'));
  expect(await runAdmin(['import-pharmacies', 'input.csv'])).toMatchObject({
    exitCode: 1,
    lines: ['Пропущено строк: 1', 'Строка 2: Не указан телефон'],
  });
});

test('issue-key prints one key for all its pharmacies on the last line', async () => {
  const ids = [(await createPharmacy(server)).id, (await createPharmacy(server)).id];
  const { lines } = await runAdmin(['issue-key', ...ids]);
  const keyPharmacies = await findKeyPharmacies(server.db, lines.at(-1));
  expect(keyPharmacies.map(({ externalId }) => externalId)).toEqual(ids);
});

test('issue-key refuses an unknown pharmacy', async () => {
  expect(await runAdmin(['issue-key', 'unknown'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('«unknown» не найдена'),
  });
});

test('exits 0 when the reader of its output closes the pipe', async () => {
  const { id } = await createPharmacy(server);
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH, 'issue-key', id], {
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
  });
  child.stdout.destroy();
  const [exitCode] = await once(child, 'exit');
  expect(exitCode).toBe(0);
});

test('names DATABASE_URL when it is not set', async () => {
  expect((await runAdmin(['unmatched-barcodes'], '')).stderr).toContain('DATABASE_URL');
});

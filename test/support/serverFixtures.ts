import type { CatalogueRow } from '@medunitsa/domain/catalogue/catalogueRow';
import type { Session } from '@medunitsa/domain/contract/accounts';
import { convertToKopecks } from '@medunitsa/domain/money/kopecks';
import { importCatalogue } from '@medunitsa/server/catalogue/importCatalogue';
import { importPharmacies, type PharmacyRow } from '@medunitsa/server/pharmacies/importPharmacies';
import { issuePharmacyKey } from '@medunitsa/server/pharmacies/pharmacyKeys';
import { uploadStock } from '@medunitsa/server/stock/uploadStock';
import type { TestServer } from './testServer';

export interface MedicineFixture {
  id: string;
  barcode: string;
}

export interface PharmacyFixture {
  id: string;
  key: string;
}

interface StockFixture {
  medicine: MedicineFixture;
  quantity: number;
  priceRoubles: number;
}

// Keeps default ids, barcodes and phones unique among tests that share a database.
let sequenceNumber = 0;

function generateDigits(length: number): string {
  sequenceNumber += 1;
  return String(sequenceNumber).padStart(length, '0');
}

export async function createMedicine(
  server: Pick<TestServer, 'db'>,
  fields: Partial<CatalogueRow> = {},
): Promise<MedicineFixture> {
  const barcode = fields.barcode ?? `46${generateDigits(11)}`;
  const row: CatalogueRow = {
    tradeName: `Препарат ${generateDigits(4)}`,
    activeIngredients: `Вещество ${generateDigits(4)}`,
    form: 'таблетки',
    dosage: '200 мг',
    packSize: 20,
    packText: '',
    manufacturer: 'Синтез',
    prescriptionRequired: false,
    restricted: null,
    ...fields,
    barcode,
  };
  const { medicineIds } = await importCatalogue(server.db, [row]);
  return { id: medicineIds[0], barcode };
}

/** By default a 24-hour pharmacy in the centre of Novosibirsk that accepts orders. */
export async function createPharmacy(
  server: Pick<TestServer, 'db'>,
  fields: Partial<PharmacyRow> = {},
): Promise<PharmacyFixture> {
  const digits = generateDigits(4);
  const row: PharmacyRow = {
    lineNumber: 1,
    id: `pharmacy-${digits}`,
    cityId: 'novosibirsk',
    name: `Аптека ${digits}`,
    address: 'улица Ленина, 1',
    phone: `+7 383 200${digits}`,
    lat: 55.0282,
    lon: 82.9211,
    hours: '24/7',
    ...fields,
  };
  await importPharmacies(server.db, [row]);
  return { id: row.id, key: await issuePharmacyKey(server.db, [row.id]) };
}

/** Uploads `stock` as the pharmacy's full snapshot, at the server clock's current time. */
export async function setStock(
  server: Pick<TestServer, 'db' | 'clock'>,
  pharmacy: Pick<PharmacyFixture, 'id'>,
  stock: StockFixture[],
): Promise<void> {
  const rows = stock.map(({ medicine, quantity, priceRoubles }, index) => ({
    lineNumber: index + 1,
    barcode: medicine.barcode,
    quantity,
    price: convertToKopecks(priceRoubles),
  }));
  await uploadStock(server, { pharmacyId: pharmacy.id, rows, mode: 'snapshot', isConfirmed: true });
}

export async function signInShopper(
  server: Pick<TestServer, 'sendRequest' | 'smsSender'>,
  phone = `+7913${generateDigits(7)}`,
): Promise<Session & { phone: string }> {
  const challenge = await server.sendRequest('POST', '/v1/auth/codes', {
    body: { phone, consent: true },
  });
  const session = await server.sendRequest('POST', '/v1/auth/tokens', {
    body: { challengeId: challenge.body.challengeId, code: server.smsSender.getLatestCode(phone) },
  });
  if (session.status !== 200) throw new Error(`Sign-in failed with status=${session.status}`);
  return { ...session.body, phone };
}

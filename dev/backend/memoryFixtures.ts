import type { CatalogueRow } from '@medunitsa/domain/catalogue/catalogueRow';
import type { Pharmacy, WeeklyHours } from '@medunitsa/domain/contract/pharmacies';
import { convertToKopecks } from '@medunitsa/domain/money/kopecks';
import { getCity, getPharmacyRecord } from './memoryPharmacies';
import { generateDigits, type MemoryState } from './memoryState';

export interface StockLine {
  medicine: { id: string };
  quantity: number;
  priceRoubles: number;
}

/** The same hours on all seven days. */
export function createDailyHours(open: string, close: string): WeeklyHours {
  const day = { open, close };
  return { 1: day, 2: day, 3: day, 4: day, 5: day, 6: day, 7: day };
}

export function addMedicine(
  state: MemoryState,
  fields: Partial<CatalogueRow> = {},
): { id: string } {
  const digits = generateDigits(state, 4);
  state.medicines.push({
    medicineId: digits,
    tradeName: `Препарат ${digits}`,
    activeIngredients: `Вещество ${digits}`,
    form: 'таблетки',
    dosage: '200 мг',
    packSize: 20,
    packText: '',
    manufacturer: 'Синтез',
    barcode: null,
    prescriptionRequired: false,
    restricted: null,
    ...fields,
  });
  return { id: digits };
}

export function addPharmacy(state: MemoryState, fields: Partial<Pharmacy> = {}): Pharmacy {
  const digits = generateDigits(state, 4);
  const city = getCity(fields.cityId ?? 'novosibirsk');
  const phone = fields.phones?.[0].number ?? fields.phone ?? `+7383200${digits}`;
  const is24h = fields.is24h ?? fields.hours === undefined;
  const pharmacy: Pharmacy = {
    id: `pharmacy-${digits}`,
    cityId: city.id,
    name: `Аптека ${digits}`,
    address: 'улица Ленина, 1',
    phone,
    phones: [{ number: phone, extension: null, kind: 'branch', label: null }],
    lat: city.lat,
    lon: city.lon,
    hours: is24h ? createDailyHours('00:00', '24:00') : createDailyHours('09:00', '21:00'),
    is24h,
    utcOffsetMinutes: city.utcOffsetMinutes,
    acceptsOrders: true,
    ...fields,
  };
  state.pharmacies.set(pharmacy.id, { pharmacy, offers: [], stockUpdatedAt: null });
  state.directoryVersion += 1;
  return pharmacy;
}

export function updatePharmacy(
  state: MemoryState,
  pharmacyId: string,
  fields: Partial<Pharmacy>,
): void {
  const record = getPharmacyRecord(state, pharmacyId);
  record.pharmacy = { ...record.pharmacy, ...fields };
  state.directoryVersion += 1;
}

export function setStock(
  state: MemoryState,
  pharmacyId: string,
  lines: StockLine[],
  uploadedAt = state.now(),
): void {
  const record = getPharmacyRecord(state, pharmacyId);
  record.stockUpdatedAt = uploadedAt.toISOString();
  record.offers = lines.map(({ medicine, quantity, priceRoubles }) => ({
    medicineId: medicine.id,
    price: convertToKopecks(priceRoubles),
    onHand: quantity,
  }));
}

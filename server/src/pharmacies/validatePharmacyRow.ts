import { pharmacyIdSchema } from '@medunitsa/domain/contract/primitives';
import { calculateDistanceKm, type Coordinates } from '@medunitsa/domain/geo/distance';
import type { pharmacies } from '../db/schema/pharmacies';
import type { cities } from '../db/schema/regions';
import { isScientificNotation } from '../files/parseNumber';
import { quoteCell } from '../files/tableFile';
import { parseHours } from './parseHours';
import { parsePhones } from './parsePhones';

export interface PharmacyRow {
  lineNumber: number;
  id: string;
  /** A city's id or its Russian name. */
  cityId: string;
  name: string;
  address: string;
  /** Unparsed text. */
  phone: string;
  lat: number;
  lon: number;
  /** Unparsed text. */
  hours: string;
}

export type PharmacyValues = typeof pharmacies.$inferInsert;
export type CityRow = typeof cities.$inferSelect;

interface ValidatedPharmacy {
  /** Null when the row cannot be imported. */
  values: PharmacyValues | null;
  /** Why the row, or only some of its phone numbers, cannot be imported. */
  errors: string[];
}

const COVERED_AREA = { minLat: 49, maxLat: 78, minLon: 58, maxLon: 115 };
const MAX_TEXT_LENGTH = 500;

function normaliseCityName(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/^(г\. ?|г |город )/, '');
}

function findCity(cityRows: CityRow[], idOrName: string): CityRow | undefined {
  const name = normaliseCityName(idOrName);
  return cityRows.find((city) => city.externalId === name || normaliseCityName(city.name) === name);
}

function findCoordinatesError({ lat, lon }: Coordinates, city: CityRow): string | undefined {
  if (calculateDistanceKm({ lat: lon, lon: lat }, city) < calculateDistanceKm({ lat, lon }, city)) {
    return `Проверьте координаты ${lat}, ${lon}: похоже, широта и долгота перепутаны`;
  }
  const { minLat, maxLat, minLon, maxLon } = COVERED_AREA;
  const isCovered = lat >= minLat && lat <= maxLat && lon >= minLon && lon <= maxLon;
  return isCovered ? undefined : `Координаты ${lat}, ${lon} лежат вне обслуживаемых регионов`;
}

export function validatePharmacyRow(row: PharmacyRow, cityRows: CityRow[]): ValidatedPharmacy {
  const { id, name, address, lat, lon } = row;
  if ([name, address, row.phone, row.hours].some((text) => text.length > MAX_TEXT_LENGTH)) {
    return { values: null, errors: [`В ячейке больше ${MAX_TEXT_LENGTH} символов`] };
  }
  const city = findCity(cityRows, row.cityId);
  const { phones, errors: phoneErrors } = parsePhones(row.phone);
  const schedule = parseHours(row.hours);
  const rowErrors = [
    !pharmacyIdSchema.safeParse(id).success && 'Нужен код аптеки длиной до 64 символов',
    isScientificNotation(id) && `Excel округлил код аптеки до ${quoteCell(id)}`,
    city ? findCoordinatesError(row, city) : `Город ${quoteCell(row.cityId)} не найден`,
    name === '' && 'Не указано название',
    address === '' && 'Не указан адрес',
    phones.length + phoneErrors.length === 0 && 'Не указан телефон',
    row.hours === ''
      ? 'Не указаны часы работы'
      : !schedule && `Не удалось прочитать часы работы ${quoteCell(row.hours)}`,
  ].filter((error) => typeof error === 'string');

  const errors = [...rowErrors, ...phoneErrors];
  if (!city || !schedule || phones.length === 0 || rowErrors.length > 0) {
    return { values: null, errors };
  }
  return {
    values: { externalId: id, cityId: city.id, name, address, lat, lon, phones, ...schedule },
    errors,
  };
}

import { parseNumber } from '../files/parseNumber';
import {
  readTable,
  type ColumnDefinitions,
  type SkippedRow,
  type TableFile,
} from '../files/readTable';
import { quoteCell } from '../files/tableFile';
import type { PharmacyRow } from './validatePharmacyRow';

const PHARMACY_COLUMNS = {
  id: {
    label: 'Код аптеки',
    isRequired: true,
    names: ['pharmacyId', 'ID аптеки', 'kod_apteki'],
    fallbackNames: ['id', 'Код', 'Идентификатор', 'Ид', 'kod', 'Номер аптеки', '№ аптеки'],
  },
  cityId: {
    label: 'Код города',
    isRequired: true,
    names: ['cityId', 'ID города'],
    fallbackNames: ['Город', 'Населённый пункт', 'city', 'gorod'],
  },
  name: {
    label: 'Название',
    isRequired: true,
    names: [/^(название|наименование)(аптеки)?$/, 'name', 'nazvanie', 'naimenovanie'],
    fallbackNames: ['Аптека', 'pharmacy', 'apteka'],
  },
  address: { label: 'Адрес', isRequired: true, names: ['Адрес аптеки', 'address', 'adres'] },
  phone: {
    label: 'Телефон',
    isRequired: true,
    names: ['Телефоны', 'Тел.', 'Номер телефона', 'phone', 'phones', 'tel', 'telefon'],
  },
  lat: { label: 'Широта', isRequired: true, names: ['lat', 'latitude', 'shirota'] },
  lon: { label: 'Долгота', isRequired: true, names: ['lon', 'lng', 'longitude', 'dolgota'] },
  hours: {
    label: 'Часы работы',
    isRequired: true,
    names: [
      /^(часы|режим|график|время)(работы)?$/,
      /^(opening|working)?hours$/,
      /^(chasy|rezhim|grafik)(raboty)?$/,
    ],
  },
} satisfies ColumnDefinitions;

/** A coordinate has no thousands, so either separator is the decimal one. */
function parseCoordinate(text: string): number | null {
  return parseNumber(text.replace(',', '.').replace(/°$/, ''), '.');
}

function joinLines(text: string): string {
  return text.replace(/\s+/g, ' ');
}

export async function readPharmacyFile(
  file: TableFile,
): Promise<{ rows: PharmacyRow[]; skippedRows: SkippedRow[] }> {
  const table = await readTable(file, PHARMACY_COLUMNS);
  const rows: PharmacyRow[] = [];
  const skippedRows: SkippedRow[] = [...table.skippedRows];
  for (const { lineNumber, cells } of table.rows) {
    const lat = parseCoordinate(cells.lat);
    const lon = parseCoordinate(cells.lon);
    if (lat === null || lon === null) {
      const reason = `Не удалось прочитать координаты: широта ${quoteCell(cells.lat)}, долгота ${quoteCell(cells.lon)}`;
      skippedRows.push({ lineNumber, reason });
      continue;
    }
    const name = joinLines(cells.name);
    rows.push({ ...cells, lineNumber, name, address: joinLines(cells.address), lat, lon });
  }
  return { rows, skippedRows };
}

import type { CatalogueRow } from '@medunitsa/domain/catalogue/catalogueRow';
import { collapseWhitespace } from '@medunitsa/domain/catalogue/spelling';
import { describeInvalidBarcode, parseBarcode } from '../files/parseBarcode';
import { parseBoolean } from '../files/parseBoolean';
import { parseNumber } from '../files/parseNumber';
import { readTable, type SkippedRow, type TableFile } from '../files/readTable';
import { sortByLineNumber } from '../files/skippedRows';
import { quoteCell } from '../files/tableFile';
import { CATALOGUE_COLUMNS } from './catalogueColumns';

type Field = keyof CatalogueRow;
type Cells = Record<Field, string>;

/** Keeps a pack's key, which is built from these cells, within the size of an index entry. */
const MAX_DESCRIPTION_LENGTH = 1200;
const EMPTY_CELL_PATTERN = /^(?:[~–—-]|н\/д|n\/a|null)$/i;

/** Its message is the Russian reason for skipping the row. */
class InvalidRowError extends Error {}

function readText(cells: Cells, field: Field): string {
  const text = collapseWhitespace(cells[field]);
  return EMPTY_CELL_PATTERN.test(text) ? '' : text;
}

/** Returns null for an empty cell, and throws for a cell that `parseText` rejects. */
function readValue<Value>(
  text: string,
  parseText: (text: string) => Value | null,
  describeInvalidText: (text: string) => string,
): Value | null {
  if (text === '') return null;
  const value = parseText(text);
  if (value === null) throw new InvalidRowError(describeInvalidText(text));
  return value;
}

function parsePackSize(text: string): number | null {
  const packSize = parseNumber(text.replace(/^(?:№|N) ?| ?шт\.?$/gi, ''));
  const isValid = packSize !== null && Number.isInteger(packSize) && packSize > 0 && packSize < 1e6;
  return isValid ? packSize : null;
}

function describeInvalidPackSize(text: string): string {
  return `Не удалось прочитать количество в упаковке ${quoteCell(text)}: нужно целое число, а объём или масса указываются в столбце «Упаковка»`;
}

function parsePrescriptionStatus(text: string): boolean | null {
  if (/^(?:отпускается )?(?:по рецепту(?: врача)?|рецептурный|rx)$/i.test(text)) return true;
  if (/^(?:отпускается )?(?:без рецепта(?: врача)?|безрецептурный|otc)$/i.test(text)) return false;
  return parseBoolean(text);
}

function readFlag(cells: Cells, field: Field, parseText = parseBoolean): boolean | null {
  const { label } = CATALOGUE_COLUMNS[field];
  return readValue(
    readText(cells, field),
    parseText,
    (text) => `В столбце «${label}» нужно «да» или «нет», а не ${quoteCell(text)}`,
  );
}

function readRow(cells: Cells): CatalogueRow {
  const description = {
    tradeName: readText(cells, 'tradeName'),
    form: readText(cells, 'form'),
    dosage: readText(cells, 'dosage'),
    packText: readText(cells, 'packText'),
  };
  if (!/\p{L}/u.test(description.tradeName))
    throw new InvalidRowError('Не указано торговое наименование');
  if (!/\p{L}/u.test(description.form)) throw new InvalidRowError('Не указана лекарственная форма');
  if (Object.values(description).join('').length > MAX_DESCRIPTION_LENGTH) {
    throw new InvalidRowError(
      `Название, форма, дозировка и упаковка вместе длиннее ${MAX_DESCRIPTION_LENGTH} знаков`,
    );
  }
  return {
    ...description,
    activeIngredients: readText(cells, 'activeIngredients'),
    manufacturer: readText(cells, 'manufacturer'),
    packSize: readValue(readText(cells, 'packSize'), parsePackSize, describeInvalidPackSize),
    barcode: readValue(readText(cells, 'barcode'), parseBarcode, describeInvalidBarcode),
    prescriptionRequired: readFlag(cells, 'prescriptionRequired', parsePrescriptionStatus),
    restricted: readFlag(cells, 'restricted'),
  };
}

export async function readCatalogueFile(
  file: TableFile,
): Promise<{ rows: CatalogueRow[]; skippedRows: SkippedRow[] }> {
  const table = await readTable(file, CATALOGUE_COLUMNS);
  const rows: CatalogueRow[] = [];
  const skippedRows: SkippedRow[] = [...table.skippedRows];
  for (const { lineNumber, cells } of table.rows) {
    try {
      rows.push(readRow(cells));
    } catch (error) {
      if (!(error instanceof InvalidRowError)) throw error;
      skippedRows.push({ lineNumber, reason: error.message });
    }
  }
  return { rows, skippedRows: sortByLineNumber(skippedRows) };
}

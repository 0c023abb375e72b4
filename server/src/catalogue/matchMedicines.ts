import { normaliseBarcode } from '@medunitsa/domain/catalogue/barcode';
import type { CatalogueRow } from '@medunitsa/domain/catalogue/catalogueRow';
import { groupItems } from '@medunitsa/domain/catalogue/collections';
import { getIngredientKey, parseIngredients } from '@medunitsa/domain/catalogue/ingredients';
import { normaliseRow } from '@medunitsa/domain/catalogue/normaliseRow';
import { getSpellingKey } from '@medunitsa/domain/catalogue/spelling';
import { getProductKey } from '@medunitsa/domain/catalogue/tradeName';

export interface StoredMedicine {
  id: number;
  row: CatalogueRow;
}

export interface ImportedMedicine {
  /** Null for a medicine that the catalogue does not have yet. */
  id: number | null;
  row: CatalogueRow;
  /** The indexes of the imported rows that describe this medicine. */
  rowIndexes: number[];
}

interface Identifiable {
  row: CatalogueRow;
  packKey: string;
}

/** Returns null for a medicine that the matching step does not apply to. */
type MatchKeyGetter = (medicine: Identifiable) => string | null;

function getTextKey({ row, packKey }: Identifiable): string {
  return `${packKey}|${getSpellingKey(row.manufacturer)}`;
}

function getIdentityKey(medicine: Identifiable): string {
  const { barcode } = medicine.row;
  return barcode === null ? getTextKey(medicine) : `${barcode}|${medicine.packKey}`;
}

/** What `laterRow` leaves unsaid keeps the value of `earlierRow`. */
function mergeRows(earlierRow: CatalogueRow, laterRow: CatalogueRow): CatalogueRow {
  const hasIngredients = parseIngredients(laterRow.activeIngredients).length > 0;
  return {
    ...laterRow,
    activeIngredients: (hasIngredients ? laterRow : earlierRow).activeIngredients,
    manufacturer: laterRow.manufacturer || earlierRow.manufacturer,
    prescriptionRequired: laterRow.prescriptionRequired ?? earlierRow.prescriptionRequired,
    restricted: laterRow.restricted ?? earlierRow.restricted,
  };
}

function getStrictestFlag(flags: (boolean | null)[]): boolean | null {
  return flags.includes(true) || (flags.find((flag) => flag !== null) ?? null);
}

function mergeDuplicateRows(rows: CatalogueRow[]): CatalogueRow {
  return {
    ...rows.reduce(mergeRows),
    prescriptionRequired: getStrictestFlag(rows.map((row) => row.prescriptionRequired)),
    restricted: getStrictestFlag(rows.map((row) => row.restricted)),
  };
}

function groupRowsByMedicine(rows: CatalogueRow[]): (ImportedMedicine & Identifiable)[] {
  const indexedRows = rows.map((row, rowIndex) => ({
    rowIndex,
    row: { ...row, barcode: normaliseBarcode(row.barcode ?? '') || null },
    packKey: normaliseRow(row).packKey,
  }));
  return [...groupItems(indexedRows, getIdentityKey).values()].map((group) => ({
    id: null,
    row: mergeDuplicateRows(group.map(({ row }) => row)),
    packKey: group[0].packKey,
    rowIndexes: group.map(({ rowIndex }) => rowIndex),
  }));
}

export function findAmbiguousBarcodes(medicines: { row: CatalogueRow }[]): string[] {
  return [...groupItems(medicines, ({ row }) => row.barcode)].flatMap(([barcode, group]) =>
    barcode !== null && group.length > 1 ? [barcode] : [],
  );
}

/** Collapses `rows` into medicines, and gives each the id of the stored medicine that it updates. */
export function matchMedicines(
  rows: CatalogueRow[],
  storedMedicines: StoredMedicine[],
): ImportedMedicine[] {
  const importedMedicines = groupRowsByMedicine(rows);
  const unmatchedMedicines = new Set(
    storedMedicines.map(({ id, row }) => ({ id, row, packKey: normaliseRow(row).packKey })),
  );

  function matchByKey(getStoredKey: MatchKeyGetter, getImportedKey = getStoredKey): void {
    const candidatesByKey = groupItems([...unmatchedMedicines], getStoredKey);
    candidatesByKey.delete(null);
    for (const medicine of importedMedicines.filter(({ id }) => id === null)) {
      const storedMedicine = candidatesByKey.get(getImportedKey(medicine))?.shift();
      if (!storedMedicine) continue;
      unmatchedMedicines.delete(storedMedicine);
      medicine.id = storedMedicine.id;
      medicine.row = mergeRows(storedMedicine.row, medicine.row);
    }
  }

  const ambiguousBarcodes = new Set([
    ...findAmbiguousBarcodes(storedMedicines),
    ...findAmbiguousBarcodes(importedMedicines),
  ]);
  const hasUniqueBarcode = ({ barcode }: CatalogueRow): boolean =>
    barcode !== null && !ambiguousBarcodes.has(barcode);
  const matchByBarcodeAndKey = (getKey: (row: CatalogueRow) => string): void =>
    matchByKey(({ row }) => (hasUniqueBarcode(row) ? `${row.barcode}|${getKey(row)}` : null));

  matchByKey(getIdentityKey);
  // The text was corrected. With both another name and other ingredients, a row is a different drug.
  matchByBarcodeAndKey((row) => getProductKey(row.tradeName));
  matchByBarcodeAndKey((row) => getIngredientKey(parseIngredients(row.activeIngredients)));
  // A missing or ambiguous barcode was corrected.
  matchByKey(
    (medicine) => (hasUniqueBarcode(medicine.row) ? null : getTextKey(medicine)),
    getTextKey,
  );
  return importedMedicines;
}

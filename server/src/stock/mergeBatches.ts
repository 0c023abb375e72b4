import type { SkippedRow } from '@medunitsa/domain/contract/stock';
import type { Kopecks } from '@medunitsa/domain/money/kopecks';
import { describeInvalidBarcode, parseBarcode } from '../files/parseBarcode';
import type { BarcodeIndex } from './barcodeIndex';
import { evaluateBatch } from './evaluateBatch';
import type { StockRow, StockUploadMode } from './stockRow';

export interface UploadedOffer {
  medicineId: number;
  /** 0 when no batch is sellable; `price` is then 0 too. */
  onHand: number;
  price: Kopecks;
}

export interface MergedStock {
  offersByMedicineId: Map<number, UploadedOffer>;
  /** Every barcode that matched no medicine. */
  unmatchedBarcodes: string[];
  /** The names of those among them that are in stock, by barcode. */
  unmatchedNames: Record<string, string>;
  skippedRows: SkippedRow[];
}

interface MergeOptions {
  barcodeIndex: BarcodeIndex;
  mode: StockUploadMode;
  /** The ISO date in the pharmacy's city. */
  today: string;
}

const MAX_INT32 = 2 ** 31 - 1;

/**
 * Sums each medicine's sellable batches at their highest price, so that the till is never dearer.
 * A medicine with an invalid batch is left out, because its total and price are unknown.
 */
export function mergeBatches(
  rows: StockRow[],
  { barcodeIndex, mode, today }: MergeOptions,
): MergedStock {
  const offersByMedicineId = new Map<number, UploadedOffer>();
  const unmatchedBarcodes: string[] = [];
  const unmatchedNames: Record<string, string> = {};
  const skippedRows: SkippedRow[] = [];
  const acceptedRows: { lineNumber: number; medicineId: number }[] = [];
  const invalidLinesByMedicineId = new Map<number, number>();

  for (const row of rows) {
    const { lineNumber } = row;
    const barcode = parseBarcode(row.barcode);
    if (barcode === null) {
      skippedRows.push({ lineNumber, reason: describeInvalidBarcode(row.barcode) });
      continue;
    }
    const medicineId = barcodeIndex.get(barcode);
    const batch = evaluateBatch(row, today);
    if (typeof medicineId !== 'number') {
      const cause =
        medicineId === null ? 'относится в каталоге к разным лекарствам' : 'не найден в каталоге';
      skippedRows.push({ lineNumber, reason: `Штрихкод ${barcode} ${cause}` });
      unmatchedBarcodes.push(barcode);
      if (batch.status !== 'unsellable') unmatchedNames[barcode] = row.name ?? '';
      continue;
    }

    const offer = offersByMedicineId.get(medicineId) ?? { medicineId, onHand: 0, price: 0 };
    offersByMedicineId.set(medicineId, offer);
    if (batch.status === 'sellable') {
      offer.onHand = Math.min(offer.onHand + batch.packCount, MAX_INT32);
      offer.price = Math.max(offer.price, batch.price);
      acceptedRows.push({ lineNumber, medicineId });
    } else if (mode === 'changes' && row.quantity === 0) {
      acceptedRows.push({ lineNumber, medicineId });
    } else {
      skippedRows.push({ lineNumber, reason: batch.reason });
      if (batch.status === 'invalid') invalidLinesByMedicineId.set(medicineId, lineNumber);
    }
  }

  for (const medicineId of invalidLinesByMedicineId.keys()) offersByMedicineId.delete(medicineId);
  for (const { lineNumber, medicineId } of acceptedRows) {
    const invalidLine = invalidLinesByMedicineId.get(medicineId);
    if (invalidLine === undefined) continue;
    const reason = `Ошибка в другой партии этого лекарства, в строке ${invalidLine}`;
    skippedRows.push({ lineNumber, reason });
  }
  return { offersByMedicineId, unmatchedBarcodes, unmatchedNames, skippedRows };
}

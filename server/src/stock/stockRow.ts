import type { Kopecks } from '@medunitsa/domain/money/kopecks';

/** A snapshot sells out what it omits; changes affect only the barcodes that they name. */
export type StockUploadMode = 'snapshot' | 'changes';

/** A cell that could not be parsed, with the Russian reason for the report. */
export interface InvalidCell {
  reason: string;
}

/** One batch of a medicine. */
export interface StockRow {
  lineNumber: number;
  /** Unparsed text. */
  barcode: string;
  /** Packs; a split pack gives a fraction. */
  quantity: number | InvalidCell;
  price: Kopecks | InvalidCell;
  /** The cell's text, and every ISO date that it can mean. */
  expiry?: { text: string; dates: string[] };
  /** The pharmacy's own name for the item. It is never used for matching. */
  name?: string;
}

import { z } from 'zod';

/** Only types are checked here: an item with a bad value is reported, and the rest go in. */
export const stockRequestSchema = z.object({
  items: z.array(
    z.object({
      barcode: z.union([z.string(), z.int()]),
      quantity: z.number(),
      /** Roubles. A sold-out item needs none. */
      price: z.number().nullish(),
    }),
  ),
});

const skippedRowSchema = z.object({
  /** The line of a file, or the 1-based index of a JSON item. */
  lineNumber: z.int(),
  /** Russian text that can be shown as it is. */
  reason: z.string(),
});
export type SkippedRow = z.infer<typeof skippedRowSchema>;

export const stockReportSchema = z.object({
  pharmacyCount: z.int(),
  rowCount: z.int(),
  skippedRowCount: z.int(),
  /** The uploaded offers that are in stock, whether they changed or not. */
  offerCount: z.int(),
  addedOfferCount: z.int(),
  changedOfferCount: z.int(),
  removedOfferCount: z.int(),
  skippedRows: z.array(skippedRowSchema),
});
export type StockReport = z.infer<typeof stockReportSchema>;

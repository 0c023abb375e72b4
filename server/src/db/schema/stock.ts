import { integer, jsonb, pgTable } from 'drizzle-orm/pg-core';
import { pharmacies } from './pharmacies';

/** What a pharmacy has in stock under barcodes that matched no medicine. */
export const unmatchedStock = pgTable('unmatched_stock', {
  pharmacyId: integer()
    .primaryKey()
    .references(() => pharmacies.id),
  /** The pharmacy's own name for each barcode, or an empty string. */
  namesByBarcode: jsonb().$type<Record<string, string>>().notNull(),
});

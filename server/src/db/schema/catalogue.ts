import type { CatalogueRow } from '@medunitsa/domain/catalogue/catalogueRow';
import { AMOUNT_UNITS } from '@medunitsa/domain/contract/catalogue';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

/** The highest id is the catalogue's version, which running servers poll. */
export const catalogueImports = pgTable('catalogue_imports', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  importedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

export const products = pgTable('products', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  key: text().notNull().unique(),
  tradeName: text().notNull(),
});

export const packs = pgTable('packs', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  key: text().notNull().unique(),
  productId: integer()
    .notNull()
    .references(() => products.id),
  form: text().notNull(),
  dosage: text().notNull(),
  packSize: integer().notNull(),
  packLabel: text().notNull(),
  amount: doublePrecision(),
  unit: text({ enum: AMOUNT_UNITS }).notNull(),
  activeIngredients: text().array().notNull(),
  // Each flag is the strictest value among the pack's medicines.
  prescriptionRequired: boolean().notNull(),
  prescriptionKnown: boolean().notNull(),
  restricted: boolean().notNull(),
});

export const medicines = pgTable(
  'medicines',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    packId: integer()
      .notNull()
      .references(() => packs.id),
    /** Digits without leading zeros. A barcode shared by different packs matches no stock. */
    barcode: text(),
    manufacturer: text().notNull(),
    /** The imported row. Each import derives every pack and product from all of these. */
    sourceRow: jsonb().$type<CatalogueRow>().notNull(),
  },
  (table) => [
    index('medicines_barcode_index').on(table.barcode),
    index('medicines_pack_index').on(table.packId),
  ],
);

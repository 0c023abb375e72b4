import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { medicines } from './catalogue';
import { pharmacies } from './pharmacies';

export const offers = pgTable(
  'offers',
  {
    pharmacyId: integer()
      .notNull()
      .references(() => pharmacies.id),
    medicineId: integer()
      .notNull()
      .references(() => medicines.id),
    // Copied from the pharmacy and the medicine, so that one index range holds a pack's offers.
    cityId: integer().notNull(),
    packId: integer().notNull(),
    priceKopecks: integer().notNull(),
    /** The pharmacy's own figure, which includes packs set aside for orders. */
    onHand: integer().notNull(),
    /** The sum of live order lines. */
    held: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.pharmacyId, table.medicineId] }),
    index('offers_city_pack_index').on(table.cityId, table.packId, table.pharmacyId),
    check('offers_quantities_not_negative', sql`${table.onHand} >= 0 and ${table.held} >= 0`),
  ],
);

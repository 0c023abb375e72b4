import type { PharmacyPhone, WeeklyHours } from '@medunitsa/domain/contract/pharmacies';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';
import { cities } from './regions';

export const pharmacies = pgTable(
  'pharmacies',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    /** The id used in routes and files. */
    externalId: text().notNull().unique('pharmacies_external_id_unique'),
    cityId: integer()
      .notNull()
      .references(() => cities.id),
    /** Incremented by `lockPharmacies`, and so by every change to the pharmacy's offers. */
    revision: integer().notNull().default(0),
    stockUpdatedAt: timestamp({ withTimezone: true }),
    isClosed: boolean().notNull().default(false),
    areOrdersPaused: boolean().notNull().default(false),
    is24h: boolean('is_24h').notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    name: text().notNull(),
    address: text().notNull(),
    phones: jsonb().$type<PharmacyPhone[]>().notNull(),
    hours: jsonb().$type<WeeklyHours>().notNull(),
  },
  (table) => [index('pharmacies_city_index').on(table.cityId)],
);

/** One row for each pharmacy that a key gives access to. */
export const pharmacyKeys = pgTable(
  'pharmacy_keys',
  {
    keyHash: text().notNull(),
    pharmacyId: integer()
      .notNull()
      .references(() => pharmacies.id),
  },
  (table) => [
    primaryKey({ columns: [table.keyHash, table.pharmacyId] }),
    index('pharmacy_keys_pharmacy_index').on(table.pharmacyId),
  ],
);

import { doublePrecision, integer, pgTable, smallint, text } from 'drizzle-orm/pg-core';

export const regions = pgTable('regions', {
  id: text().primaryKey(),
  name: text().notNull(),
  sortOrder: smallint().notNull(),
});

export const cities = pgTable('cities', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  /** The id used in routes and files. */
  externalId: text().notNull().unique('cities_external_id_unique'),
  regionId: text()
    .notNull()
    .references(() => regions.id),
  name: text().notNull(),
  namePrepositional: text().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  utcOffsetMinutes: smallint().notNull(),
  population: integer().notNull(),
  /** Incremented by every change to the city's pharmacy directory. */
  directoryVersion: integer().notNull().default(1),
});

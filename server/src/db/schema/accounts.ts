import { pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  phone: text().notNull().unique(),
  name: text(),
  consentedAt: timestamp({ withTimezone: true }).notNull(),
});

import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  phone: text().notNull().unique(),
  name: text(),
  consentedAt: timestamp({ withTimezone: true }).notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    lastUsedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_account_id_index').on(table.accountId)],
);

/** A row outlives its code by a day, because a number's limits are counted from these rows. */
export const signInChallenges = pgTable(
  'sign_in_challenges',
  {
    id: uuid().primaryKey(),
    /** Null once the code is used or expired, or the account is deleted. */
    phone: text(),
    phoneHash: text().notNull(),
    codeHash: text().notNull(),
    wrongAttemptCount: integer().notNull().default(0),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sign_in_challenges_phone_hash_index').on(table.phoneHash)],
);

/** The table of rate-limiter-flexible, which inserts by column position. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

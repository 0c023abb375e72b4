import type { SyncDocument } from '@medunitsa/domain/contract/sync';
import { jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts';

/** An account's favourites and lists, which are only ever read and written together. */
export const syncDocuments = pgTable('sync_documents', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  document: jsonb().$type<SyncDocument>().notNull(),
});

import type { SyncDocument } from '@medunitsa/domain/contract/sync';
import { mergeSyncDocuments } from '@medunitsa/domain/sync/mergeSyncDocuments';
import { EMPTY_SYNC_DOCUMENT } from '@medunitsa/domain/sync/syncRecords';
import { eq } from 'drizzle-orm';
import { lockAccount } from '../accounts/accountQueries';
import { syncDocuments } from '../db/schema/sync';
import type { ServerDependencies } from '../dependencies';

export function syncAccountDocument(
  { db, clock }: ServerDependencies,
  accountId: string,
  incoming: SyncDocument,
): Promise<SyncDocument> {
  return db.transaction(async (tx) => {
    // The account row is the lock, because the first sync has no document row yet.
    await lockAccount(tx, accountId);
    const [row] = await tx
      .select()
      .from(syncDocuments)
      .where(eq(syncDocuments.accountId, accountId));
    const document = mergeSyncDocuments(
      row?.document ?? EMPTY_SYNC_DOCUMENT,
      incoming,
      clock.now(),
    );
    await tx
      .insert(syncDocuments)
      .values({ accountId, document })
      .onConflictDoUpdate({ target: syncDocuments.accountId, set: { document } });
    return document;
  });
}

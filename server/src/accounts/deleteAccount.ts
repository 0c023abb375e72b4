import { eq } from 'drizzle-orm';
import { accounts, signInChallenges } from '../db/schema/accounts';
import type { ServerDependencies } from '../dependencies';
import { anonymiseAccountOrders } from '../orders/anonymiseAccountOrders';
import { lockAccount } from './accountQueries';

/** Sessions, favourites and lists are deleted by cascade. */
export async function deleteAccount(
  { db, clock }: ServerDependencies,
  accountId: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    const { phone } = await lockAccount(tx, accountId);
    await anonymiseAccountOrders(tx, accountId, clock.now());
    // The rows stay until they are pruned, so that deletion does not reset the number's limits.
    await tx.update(signInChallenges).set({ phone: null }).where(eq(signInChallenges.phone, phone));
    await tx.delete(accounts).where(eq(accounts.id, accountId));
  });
}

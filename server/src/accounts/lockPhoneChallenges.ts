import { desc, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { signInChallenges } from '../db/schema/accounts';

export type ChallengeRow = typeof signInChallenges.$inferSelect;

/**
 * Serialises one number's sign-in requests across processes, and returns its challenges, newest
 * first. The lock is advisory because a new number has no row to lock.
 */
export async function lockPhoneChallenges(
  tx: Transaction,
  phoneHash: string,
): Promise<ChallengeRow[]> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${phoneHash}, 0))`);
  return tx
    .select()
    .from(signInChallenges)
    .where(eq(signInChallenges.phoneHash, phoneHash))
    .orderBy(desc(signInChallenges.createdAt));
}

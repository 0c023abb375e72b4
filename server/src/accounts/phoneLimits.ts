import { createRateLimitError, type RateLimitCode } from '@medunitsa/domain/accounts/signInErrors';
import {
  CODE_RESEND_INTERVAL_SECONDS,
  MAX_CODES_PER_HOUR,
  MAX_WRONG_ATTEMPTS_PER_DAY,
} from '@medunitsa/domain/accounts/signInLimits';
import { milliseconds } from 'date-fns';
import { desc, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { signInChallenges } from '../db/schema/accounts';

export type ChallengeRow = typeof signInChallenges.$inferSelect;

/** A sliding window over the challenges of one phone number. */
interface PhoneLimit {
  code: RateLimitCode;
  windowMs: number;
  maxPoints: number;
  getPoints(challenge: ChallengeRow): number;
}

export const RESEND_LIMIT: PhoneLimit = {
  code: 'code-requested-too-soon',
  windowMs: milliseconds({ seconds: CODE_RESEND_INTERVAL_SECONDS }),
  maxPoints: 1,
  getPoints: () => 1,
};

export const HOURLY_CODE_LIMIT: PhoneLimit = {
  code: 'too-many-codes',
  windowMs: milliseconds({ hours: 1 }),
  maxPoints: MAX_CODES_PER_HOUR,
  getPoints: () => 1,
};

export const WRONG_ATTEMPT_LIMIT: PhoneLimit = {
  code: 'too-many-wrong-codes',
  windowMs: milliseconds({ days: 1 }),
  maxPoints: MAX_WRONG_ATTEMPTS_PER_DAY,
  getPoints: (challenge) => challenge.wrongAttemptCount,
};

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

export function enforcePhoneLimit(
  limit: PhoneLimit,
  challengesNewestFirst: ChallengeRow[],
  now: Date,
): void {
  let points = 0;
  for (const challenge of challengesNewestFirst) {
    const remainingWindowMs = challenge.createdAt.getTime() + limit.windowMs - now.getTime();
    if (remainingWindowMs <= 0) return;
    points += limit.getPoints(challenge);
    if (points >= limit.maxPoints) throw createRateLimitError(limit.code, remainingWindowMs);
  }
}

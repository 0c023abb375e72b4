import { CHALLENGE_RETENTION_MS } from '@medunitsa/domain/accounts/challengeRules';
import { CODE_LIFETIME_MINUTES } from '@medunitsa/domain/accounts/signInLimits';
import { subMilliseconds, subMinutes } from 'date-fns';
import { and, isNotNull, lte } from 'drizzle-orm';
import type { QueryRunner } from '../db/database';
import { signInChallenges } from '../db/schema/accounts';

/** Deletes the challenges that no limit counts any more, and erases the phone from expired ones. */
export async function pruneChallenges(db: QueryRunner, now: Date): Promise<void> {
  const { createdAt, phone } = signInChallenges;
  await db
    .delete(signInChallenges)
    .where(lte(createdAt, subMilliseconds(now, CHALLENGE_RETENTION_MS)));
  await db
    .update(signInChallenges)
    .set({ phone: null })
    .where(and(isNotNull(phone), lte(createdAt, subMinutes(now, CODE_LIFETIME_MINUTES))));
}

import { timingSafeEqual } from 'node:crypto';
import { assertCodeCanBeCompared } from '@medunitsa/domain/accounts/challengeRules';
import {
  createExpiredCodeError,
  createWrongCodeError,
} from '@medunitsa/domain/accounts/signInErrors';
import { MAX_ATTEMPTS_PER_CODE } from '@medunitsa/domain/accounts/signInLimits';
import type { Session, TokenRequest } from '@medunitsa/domain/contract/accounts';
import { ProblemError } from '@medunitsa/domain/contract/problem';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { accounts, signInChallenges } from '../db/schema/accounts';
import type { ServerDependencies } from '../dependencies';
import { lockPhoneChallenges, type ChallengeRow } from './lockPhoneChallenges';
import { createSession } from './sessions';
import { hashCode } from './signInHashes';

async function lockActiveChallenge(
  tx: Transaction,
  challengeId: string,
  now: Date,
): Promise<ChallengeRow & { phone: string }> {
  const [unlockedRow] = await tx
    .select({ phoneHash: signInChallenges.phoneHash })
    .from(signInChallenges)
    .where(eq(signInChallenges.id, challengeId));
  if (!unlockedRow) throw createExpiredCodeError();

  const challenges = await lockPhoneChallenges(tx, unlockedRow.phoneHash);
  const challenge = challenges.find(({ id }) => id === challengeId);
  if (!challenge?.phone) throw createExpiredCodeError();
  assertCodeCanBeCompared(challenge, challenges, now);
  return { ...challenge, phone: challenge.phone };
}

async function upsertAccount(tx: Transaction, phone: string, consentedAt: Date): Promise<string> {
  const [account] = await tx
    .insert(accounts)
    .values({ phone, consentedAt })
    .onConflictDoUpdate({ target: accounts.phone, set: { consentedAt } })
    .returning({ id: accounts.id });
  return account.id;
}

export async function verifySignInCode(
  { db, clock, settings }: ServerDependencies,
  { challengeId, code }: TokenRequest,
): Promise<Session> {
  const codeHash = hashCode(settings.authSecret, challengeId, code);
  const hasChallengeId = eq(signInChallenges.id, challengeId);
  const result = await db.transaction(async (tx) => {
    const now = clock.now();
    const challenge = await lockActiveChallenge(tx, challengeId, now);
    if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(challenge.codeHash))) {
      const wrongAttemptCount = challenge.wrongAttemptCount + 1;
      await tx.update(signInChallenges).set({ wrongAttemptCount }).where(hasChallengeId);
      // Throwing here would roll back `wrongAttemptCount`.
      return createWrongCodeError(MAX_ATTEMPTS_PER_CODE - wrongAttemptCount);
    }
    // The account row is locked before the challenge row, as in `deleteAccount`.
    const accountId = await upsertAccount(tx, challenge.phone, challenge.createdAt);
    await tx.update(signInChallenges).set({ phone: null }).where(hasChallengeId);
    return createSession(tx, accountId, now);
  });
  if (result instanceof ProblemError) throw result;
  return result;
}

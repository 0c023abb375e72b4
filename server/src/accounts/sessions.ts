import { SESSION_IDLE_TIMEOUT_DAYS } from '@medunitsa/domain/accounts/signInLimits';
import type { Session } from '@medunitsa/domain/contract/accounts';
import { subHours, subMinutes } from 'date-fns';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { QueryRunner } from '../db/database';
import { sessions } from '../db/schema/accounts';
import { generateSecretToken, hashSecretToken } from '../secretTokens';

/** `lastUsedAt` is rewritten at most this often, so that most requests only read. */
const LAST_USED_RESOLUTION_MINUTES = 10;

function getIdleCutoff(now: Date): Date {
  return subHours(now, SESSION_IDLE_TIMEOUT_DAYS * 24);
}

export async function createSession(
  db: QueryRunner,
  accountId: string,
  now: Date,
): Promise<Session> {
  const token = generateSecretToken();
  await db
    .insert(sessions)
    .values({ tokenHash: hashSecretToken(token), accountId, lastUsedAt: now });
  return { token, accountId };
}

/** Returns the account id of a live session, and restarts its idle timeout. */
export async function authenticateSession(
  db: QueryRunner,
  token: string,
  now: Date,
): Promise<string | undefined> {
  const hasToken = eq(sessions.tokenHash, hashSecretToken(token));
  const [session] = await db
    .select()
    .from(sessions)
    .where(and(hasToken, gt(sessions.lastUsedAt, getIdleCutoff(now))));
  if (!session) return undefined;
  if (session.lastUsedAt < subMinutes(now, LAST_USED_RESOLUTION_MINUTES)) {
    await db.update(sessions).set({ lastUsedAt: now }).where(hasToken);
  }
  return session.accountId;
}

export async function deleteSession(db: QueryRunner, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashSecretToken(token)));
}

export async function deleteIdleSessions(db: QueryRunner, now: Date): Promise<void> {
  await db.delete(sessions).where(lte(sessions.lastUsedAt, getIdleCutoff(now)));
}

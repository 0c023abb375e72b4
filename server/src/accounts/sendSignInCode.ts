import { randomInt, randomUUID } from 'node:crypto';
import { assertCodeCanBeSent } from '@medunitsa/domain/accounts/challengeRules';
import { CODE_RESEND_INTERVAL_SECONDS } from '@medunitsa/domain/accounts/signInLimits';
import { SIGN_IN_CODE_LENGTH, type SignInChallenge } from '@medunitsa/domain/contract/accounts';
import { ProblemError } from '@medunitsa/domain/contract/problem';
import { eq } from 'drizzle-orm';
import { signInChallenges } from '../db/schema/accounts';
import type { ServerDependencies } from '../dependencies';
import { describeError } from '../logging';
import { lockPhoneChallenges } from './lockPhoneChallenges';
import { hashCode, hashPhone } from './signInHashes';
import type { SignInRateLimiter } from './signInRateLimiter';

interface SignInDependencies extends ServerDependencies {
  rateLimiter: SignInRateLimiter;
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

async function createChallenge(
  { db, clock, settings }: ServerDependencies,
  phone: string,
  code: string,
): Promise<string> {
  const id = randomUUID();
  const phoneHash = hashPhone(settings.authSecret, phone);
  const codeHash = hashCode(settings.authSecret, id, code);
  await db.transaction(async (tx) => {
    const challenges = await lockPhoneChallenges(tx, phoneHash);
    const now = clock.now();
    assertCodeCanBeSent(challenges, now);
    await tx.insert(signInChallenges).values({ id, phone, phoneHash, codeHash, createdAt: now });
  });
  return id;
}

async function deliverCode(
  { rateLimiter, smsSender, logger }: SignInDependencies,
  phone: string,
  code: string,
): Promise<void> {
  // A failed attempt counts too: after a timeout the gateway may still send and bill the message.
  await rateLimiter.consumeSmsBudget();
  try {
    await smsSender.sendSms({
      phone,
      text: `${code} — код для входа в Медуницу. Никому его не сообщайте`,
    });
  } catch (error) {
    logger.error({ error: describeError(error) }, 'Sending an SMS failed');
    throw new ProblemError({
      status: 502,
      code: 'sms-not-sent',
      detail: 'Не удалось отправить SMS. Попробуйте ещё раз',
    });
  }
}

export async function sendSignInCode(
  dependencies: SignInDependencies,
  { phone, clientAddress }: { phone: string; clientAddress: string },
): Promise<SignInChallenge> {
  await dependencies.rateLimiter.consumeAddressQuota(clientAddress);
  const code = generateCode();
  const challengeId = await createChallenge(dependencies, phone, code);
  try {
    await deliverCode(dependencies, phone, code);
  } catch (error) {
    // An undelivered code must not count towards the number's limits.
    await dependencies.db.delete(signInChallenges).where(eq(signInChallenges.id, challengeId));
    throw error;
  }
  return { challengeId, resendAfterSeconds: CODE_RESEND_INTERVAL_SECONDS };
}

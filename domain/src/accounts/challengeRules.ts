import { milliseconds } from 'date-fns/milliseconds';
import { createExpiredCodeError, createRateLimitError, type RateLimitCode } from './signInErrors';
import {
  CODE_LIFETIME_MINUTES,
  CODE_RESEND_INTERVAL_SECONDS,
  MAX_ATTEMPTS_PER_CODE,
  MAX_CODES_PER_HOUR,
  MAX_WRONG_ATTEMPTS_PER_DAY,
} from './signInLimits';

/** The longest window of a limit: an older challenge can be deleted. */
export const CHALLENGE_RETENTION_MS = milliseconds({ days: 1 });

interface Challenge {
  createdAt: Date;
  wrongAttemptCount: number;
}

/** A sliding window over the challenges of one phone number. */
interface PhoneLimit {
  code: RateLimitCode;
  windowMs: number;
  maxPoints: number;
  getPoints(challenge: Challenge): number;
}

const RESEND_LIMIT: PhoneLimit = {
  code: 'code-requested-too-soon',
  windowMs: milliseconds({ seconds: CODE_RESEND_INTERVAL_SECONDS }),
  maxPoints: 1,
  getPoints: () => 1,
};

const HOURLY_CODE_LIMIT: PhoneLimit = {
  code: 'too-many-codes',
  windowMs: milliseconds({ hours: 1 }),
  maxPoints: MAX_CODES_PER_HOUR,
  getPoints: () => 1,
};

const WRONG_ATTEMPT_LIMIT: PhoneLimit = {
  code: 'too-many-wrong-codes',
  windowMs: CHALLENGE_RETENTION_MS,
  maxPoints: MAX_WRONG_ATTEMPTS_PER_DAY,
  getPoints: (challenge) => challenge.wrongAttemptCount,
};

function getAgeMs(challenge: Challenge, now: Date): number {
  return now.getTime() - challenge.createdAt.getTime();
}

function enforceLimit(limit: PhoneLimit, phoneChallenges: Challenge[], now: Date): void {
  let points = 0;
  for (const challenge of phoneChallenges) {
    const remainingWindowMs = limit.windowMs - getAgeMs(challenge, now);
    if (remainingWindowMs <= 0) return;
    points += limit.getPoints(challenge);
    if (points >= limit.maxPoints) throw createRateLimitError(limit.code, remainingWindowMs);
  }
}

/** `phoneChallenges` are all the challenges of one phone number, newest first. */
export function assertCodeCanBeSent(phoneChallenges: Challenge[], now: Date): void {
  // The longest window comes first, so that the refusal names the whole delay.
  enforceLimit(WRONG_ATTEMPT_LIMIT, phoneChallenges, now);
  enforceLimit(HOURLY_CODE_LIMIT, phoneChallenges, now);
  enforceLimit(RESEND_LIMIT, phoneChallenges, now);
}

/** `phoneChallenges` are all the challenges of the phone number of `challenge`, newest first. */
export function assertCodeCanBeCompared(
  challenge: Challenge,
  phoneChallenges: Challenge[],
  now: Date,
): void {
  enforceLimit(WRONG_ATTEMPT_LIMIT, phoneChallenges, now);
  const isExpired = getAgeMs(challenge, now) >= milliseconds({ minutes: CODE_LIFETIME_MINUTES });
  if (isExpired || challenge.wrongAttemptCount >= MAX_ATTEMPTS_PER_CODE) {
    throw createExpiredCodeError();
  }
}

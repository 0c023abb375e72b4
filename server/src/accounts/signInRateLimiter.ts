import { createRateLimitError, type RateLimitCode } from '@medunitsa/domain/accounts/signInErrors';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database';
import { rateLimits } from '../db/schema/accounts';
import type { ServerDependencies } from '../dependencies';
import { hashClientAddress } from './signInHashes';

/** Loose, because a mobile carrier puts hundreds of subscribers behind one address. */
export const MAX_CODE_REQUESTS_PER_ADDRESS_PER_HOUR = 500;
const SMS_BUDGET_KEY = 'total';

/** The limits that span phone numbers. Their windows follow the system time, not `Clock`. */
export interface SignInRateLimiter {
  consumeAddressQuota(clientAddress: string): Promise<void>;
  consumeSmsBudget(): Promise<void>;
}

function createPostgresLimiter(
  db: Database,
  options: { keyPrefix: string; points: number; duration: number },
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...options,
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
  });
}

async function consumePoint(
  limiter: RateLimiterPostgres,
  key: string,
  code: RateLimitCode,
): Promise<RateLimiterRes> {
  try {
    return await limiter.consume(key);
  } catch (error) {
    throw error instanceof RateLimiterRes ? createRateLimitError(code, error.msBeforeNext) : error;
  }
}

export function createSignInRateLimiter({
  db,
  logger,
  settings,
}: ServerDependencies): SignInRateLimiter {
  const addressLimiter = createPostgresLimiter(db, {
    keyPrefix: 'address',
    points: MAX_CODE_REQUESTS_PER_ADDRESS_PER_HOUR,
    duration: secondsInHour,
  });
  const smsLimiter = createPostgresLimiter(db, {
    keyPrefix: 'sms',
    points: settings.dailySmsLimit,
    duration: secondsInDay,
  });
  return {
    async consumeAddressQuota(clientAddress) {
      const key = hashClientAddress(settings.authSecret, clientAddress);
      await consumePoint(addressLimiter, key, 'too-many-requests');
    },
    async consumeSmsBudget() {
      const result = await consumePoint(smsLimiter, SMS_BUDGET_KEY, 'sms-limit-reached');
      if (result.remainingPoints === 0) logger.warn('SMS_DAILY_LIMIT reached');
    },
  };
}

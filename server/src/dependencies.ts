import type { Logger } from 'pino';
import type { Database } from './db/database';
import type { SmsSender } from './sms/smsSender';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export interface ServerSettings {
  /** The HMAC key for sign-in codes. */
  authSecret: string;
  /** The number of reverse proxies in front of the server; 0 ignores forwarded headers. */
  trustedProxyCount: number;
  /** The maximum number of sign-in messages in 24 hours, across all processes. */
  dailySmsLimit: number;
}

export interface ServerDependencies {
  db: Database;
  clock: Clock;
  smsSender: SmsSender;
  logger: Logger;
  settings: ServerSettings;
}

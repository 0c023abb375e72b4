import { createHash, randomBytes } from 'node:crypto';

/** 256 random bits, used for session tokens and pharmacy keys. */
export function generateSecretToken(): string {
  return randomBytes(32).toString('hex');
}

/** The only form in which a token is stored. */
export function hashSecretToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

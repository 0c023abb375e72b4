import {
  assertCodeCanBeCompared,
  assertCodeCanBeSent,
} from '@medunitsa/domain/accounts/challengeRules';
import {
  createExpiredCodeError,
  createUnauthorizedError,
  createWrongCodeError,
} from '@medunitsa/domain/accounts/signInErrors';
import {
  CODE_RESEND_INTERVAL_SECONDS,
  MAX_ATTEMPTS_PER_CODE,
} from '@medunitsa/domain/accounts/signInLimits';
import {
  SIGN_IN_CODE_LENGTH,
  type Session,
  type SignInChallenge,
  type TokenRequest,
} from '@medunitsa/domain/contract/accounts';
import { EMPTY_SYNC_DOCUMENT } from '@medunitsa/domain/sync/syncRecords';
import { anonymiseAccountOrders } from './memoryOrders';
import {
  generateDigits,
  generateUuid,
  type AccountRecord,
  type ChallengeRecord,
  type MemoryState,
} from './memoryState';

function listChallenges(state: MemoryState, phone: string): ChallengeRecord[] {
  return state.challenges.filter((challenge) => challenge.phone === phone);
}

export function createChallenge(state: MemoryState, phone: string): SignInChallenge {
  assertCodeCanBeSent(listChallenges(state, phone), state.now());
  const challengeId = generateUuid(state);
  state.challenges.unshift({
    id: challengeId,
    phone,
    code: generateDigits(state, SIGN_IN_CODE_LENGTH),
    createdAt: state.now(),
    wrongAttemptCount: 0,
    isUsed: false,
  });
  return { challengeId, resendAfterSeconds: CODE_RESEND_INTERVAL_SECONDS };
}

export function getLatestCode(state: MemoryState, phone: string): string {
  const [challenge] = listChallenges(state, phone);
  if (!challenge) throw new Error(`No code was sent to phone=${phone}`);
  return challenge.code;
}

function createAccount(state: MemoryState, phone: string): AccountRecord {
  const record: AccountRecord = {
    account: { id: generateUuid(state), phone, name: null },
    tokens: new Set(),
    syncDocument: EMPTY_SYNC_DOCUMENT,
    voidOrderIds: new Set(),
  };
  state.accounts.push(record);
  return record;
}

export function startSession(state: MemoryState, phone: string): Session {
  const record =
    state.accounts.find(({ account }) => account.phone === phone) ?? createAccount(state, phone);
  const token = generateUuid(state);
  record.tokens.add(token);
  return { token, accountId: record.account.id };
}

export function verifyCode(state: MemoryState, { challengeId, code }: TokenRequest): Session {
  const challenge = state.challenges.find(({ id }) => id === challengeId);
  if (!challenge || challenge.isUsed) throw createExpiredCodeError();
  assertCodeCanBeCompared(challenge, listChallenges(state, challenge.phone), state.now());
  if (code !== challenge.code) {
    challenge.wrongAttemptCount += 1;
    throw createWrongCodeError(MAX_ATTEMPTS_PER_CODE - challenge.wrongAttemptCount);
  }
  challenge.isUsed = true;
  return startSession(state, challenge.phone);
}

export function authenticateToken(state: MemoryState, token: string): AccountRecord {
  const record = state.accounts.find(({ tokens }) => tokens.has(token));
  if (!record) throw createUnauthorizedError();
  return record;
}

export function deleteAccount(state: MemoryState, record: AccountRecord): void {
  anonymiseAccountOrders(state, record);
  state.accounts = state.accounts.filter((other) => other !== record);
}

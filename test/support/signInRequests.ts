import type { TestResponse } from './requestSender';
import type { TestServer } from './testServer';

type SignInServer = Pick<TestServer, 'sendRequest' | 'smsSender'>;

interface ChallengeFixture {
  challengeId: string;
  code: string;
}

let phoneCount = 0;

/** Unique within a test file, and distinct from the default numbers of `signInShopper`. */
export function generatePhone(): string {
  phoneCount += 1;
  return `+7923${String(phoneCount).padStart(7, '0')}`;
}

export function requestCode(
  server: SignInServer,
  phone = generatePhone(),
  headers?: Record<string, string>,
): Promise<TestResponse> {
  return server.sendRequest('POST', '/v1/auth/codes', { body: { phone, consent: true }, headers });
}

export async function createChallenge(
  server: SignInServer,
  phone = generatePhone(),
): Promise<ChallengeFixture> {
  const { status, body } = await requestCode(server, phone);
  if (status !== 200) throw new Error(`The code request failed with status=${status}`);
  return { challengeId: body.challengeId, code: server.smsSender.getLatestCode(phone) };
}

export function submitCode(
  server: SignInServer,
  challenge: ChallengeFixture,
): Promise<TestResponse> {
  return server.sendRequest('POST', '/v1/auth/tokens', { body: challenge });
}

/** Sends the `attemptCount` requests concurrently. */
export function submitWrongCodes(
  server: SignInServer,
  challenge: ChallengeFixture,
  attemptCount: number,
): Promise<TestResponse[]> {
  const code = challenge.code === '000000' ? '000001' : '000000';
  return Promise.all(
    Array.from({ length: attemptCount }, () => submitCode(server, { ...challenge, code })),
  );
}

import { createMemoryTokenStore } from '@medunitsa/dev/backend/memoryTokenStore';
import { expect, test } from 'vitest';
import { matchProblem, PHONE, signInDevice } from './support/contractFixtures';
import { describeEachBackend } from './support/describeEachBackend';

describeEachBackend((server, guest) => {
  async function requestCode() {
    const { challengeId } = await guest.requestSignInCode({ phone: PHONE, consent: true });
    return { challengeId, code: server.getLatestCode(PHONE) };
  }

  function sendWrongCode({ challengeId, code }) {
    return guest.createSession({ challengeId, code: code === '000000' ? '000001' : '000000' });
  }

  test('creates an account with the normalised phone at the first sign-in', async () => {
    const tokenStore = createMemoryTokenStore();
    const { challengeId } = await guest.requestSignInCode({
      phone: '8 (913) 000-00-01',
      consent: true,
    });
    const session = await guest.createSession({ challengeId, code: server.getLatestCode(PHONE) });
    await tokenStore.saveToken(session.token);
    expect(await server.createBackend(tokenStore).getAccount()).toEqual({
      id: session.accountId,
      phone: PHONE,
      name: null,
    });
  });

  test('refuses a landline number', async () => {
    await expect(
      guest.requestSignInCode({ phone: '+73832001122', consent: true }),
    ).rejects.toMatchObject(matchProblem(400, 'invalid-request'));
  });

  test('refuses a second code within a minute', async () => {
    await requestCode();
    await expect(requestCode()).rejects.toMatchObject(matchProblem(429, 'code-requested-too-soon'));
  });

  test('refuses a sixth code within an hour', async () => {
    for (let count = 0; count < 5; count += 1) {
      await requestCode();
      server.clock.advanceTime({ minutes: 2 });
    }
    await expect(requestCode()).rejects.toMatchObject(matchProblem(429, 'too-many-codes'));
  });

  test('refuses a wrong code', async () => {
    await expect(sendWrongCode(await requestCode())).rejects.toMatchObject(
      matchProblem(400, 'wrong-code'),
    );
  });

  test('refuses the right code after 5 wrong ones', async () => {
    const request = await requestCode();
    await Promise.allSettled(Array.from({ length: 5 }, () => sendWrongCode(request)));
    await expect(guest.createSession(request)).rejects.toMatchObject(
      matchProblem(400, 'code-expired'),
    );
  });

  test('refuses a used code', async () => {
    const request = await requestCode();
    await guest.createSession(request);
    await expect(guest.createSession(request)).rejects.toMatchObject(
      matchProblem(400, 'code-expired'),
    );
  });

  test('refuses a code after 5 minutes', async () => {
    const request = await requestCode();
    server.clock.advanceTime({ minutes: 5 });
    await expect(guest.createSession(request)).rejects.toMatchObject(
      matchProblem(400, 'code-expired'),
    );
  });

  test('refuses a guest with a 401', async () => {
    await expect(guest.getAccount()).rejects.toMatchObject(matchProblem(401, 'unauthorized'));
  });

  test('saves a trimmed name', async () => {
    const shopper = await signInDevice(server);
    await shopper.updateAccount({ name: ' Анна ' });
    expect((await shopper.getAccount()).name).toBe('Анна');
  });

  test('revokes the token on sign-out', async () => {
    const shopper = await signInDevice(server);
    await shopper.deleteSession();
    await expect(shopper.getAccount()).rejects.toMatchObject(matchProblem(401, 'unauthorized'));
  });

  test("keeps another device's session on sign-out", async () => {
    const firstDevice = await signInDevice(server);
    const secondDevice = await signInDevice(server);
    await firstDevice.deleteSession();
    expect((await secondDevice.getAccount()).phone).toBe(PHONE);
  });

  test("ends another device's session on account deletion", async () => {
    const firstDevice = await signInDevice(server);
    const secondDevice = await signInDevice(server);
    await firstDevice.deleteAccount();
    await expect(secondDevice.getAccount()).rejects.toMatchObject(
      matchProblem(401, 'unauthorized'),
    );
  });
});

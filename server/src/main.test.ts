import { EventEmitter, once } from 'node:events';
import { ACCEPTED_RESPONSE } from '@medunitsa/test/support/mockSmsGateway';
import {
  createChallenge,
  generatePhone,
  requestCode,
  submitCode,
  submitWrongCodes,
} from '@medunitsa/test/support/signInRequests';
import { useDeployment } from '@medunitsa/test/support/useDeployment';
import { beforeAll, describe, expect, test, vi } from 'vitest';

const WAIT_OPTIONS = { timeout: 10_000 };

describe('two processes started together on an empty database', () => {
  const deployment = useDeployment();
  const env = { SMS_DAILY_LIMIT: '10' };
  let firstProcess;
  let secondProcess;

  beforeAll(async () => {
    [firstProcess, secondProcess] = await Promise.all([
      deployment.startProcess(env),
      deployment.startProcess(env),
    ]);
  });

  test("accept each other's codes and tokens", async () => {
    const { body } = await submitCode(secondProcess, await createChallenge(firstProcess));
    const response = await firstProcess.sendRequest('GET', '/v1/account', { token: body.token });
    expect(response.status).toBe(200);
  });

  test('share the interval between codes', async () => {
    const phone = generatePhone();
    const responses = await Promise.all([
      requestCode(firstProcess, phone),
      requestCode(secondProcess, phone),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 429]);
  });

  test("share a code's attempts", async () => {
    const challenge = await createChallenge(firstProcess);
    const responses = await Promise.all([
      submitWrongCodes(firstProcess, challenge, 25),
      submitWrongCodes(secondProcess, challenge, 25),
    ]);
    expect(responses.flat().filter(({ body }) => body.code === 'wrong-code')).toHaveLength(5);
  });

  test('share the daily SMS budget', async () => {
    for (let index = 0; index < 10; index += 1) {
      await Promise.all([requestCode(firstProcess), requestCode(secondProcess)]);
    }
    expect(deployment.smsGateway.requests).toHaveLength(10);
  });
});

describe('one process', () => {
  const deployment = useDeployment();

  test('refuses to start without a required setting, and names it', async () => {
    await expect(deployment.startProcess({ AUTH_SECRET: undefined })).rejects.toThrow(
      'code=1:\nInvalid settings:\n  AUTH_SECRET is required',
    );
  });

  test('finishes a request in flight on SIGTERM, then exits with code 0', async () => {
    const serverProcess = await deployment.startProcess();
    const gatewayControl = new EventEmitter();
    deployment.smsGateway.setResponder(async () => {
      await once(gatewayControl, 'respond');
      return ACCEPTED_RESPONSE;
    });
    const responsePromise = requestCode(serverProcess);
    await vi.waitUntil(() => deployment.smsGateway.requests.length === 1, WAIT_OPTIONS);

    const exitCodePromise = serverProcess.stopProcess('SIGTERM');
    await vi.waitUntil(() => serverProcess.logLines.join().includes('Shutting down'), WAIT_OPTIONS);
    gatewayControl.emit('respond');

    const response = await responsePromise;
    expect(response.status).toBe(200);
    expect(response.headers.get('Connection')).toBe('close');
    expect(await exitCodePromise).toBe(0);
  });
});

import { createMemoryTokenStore } from '@medunitsa/dev/backend/memoryTokenStore';
import { z } from 'zod';
import { createHttpClient } from './httpClient';

function sendRequest(fetchImplementation, tokenStore = createMemoryTokenStore()) {
  global.fetch = fetchImplementation;
  const client = createHttpClient({ baseUrl: 'http://localhost/', tokenStore });
  return client('GET', '/health', z.object({ status: z.literal('ok') }));
}

function createFetchMock(status, text) {
  return jest.fn(async () => ({ ok: status === 200, status, json: async () => JSON.parse(text) }));
}

afterEach(() => jest.useRealTimers());

test('sends the stored token as a bearer header', async () => {
  const tokenStore = createMemoryTokenStore();
  await tokenStore.saveToken('abc');
  const fetchMock = createFetchMock(200, '{"status":"ok"}');

  await sendRequest(fetchMock, tokenStore);

  expect(fetchMock).toHaveBeenCalledWith(
    'http://localhost/health',
    expect.objectContaining({ headers: { Authorization: 'Bearer abc' } }),
  );
});

test('rejects with the problem that the server sent', async () => {
  const problem = { status: 404, code: 'not-found', detail: 'Такого адреса нет' };
  await expect(sendRequest(createFetchMock(404, JSON.stringify(problem)))).rejects.toMatchObject({
    problem,
  });
});

test.each([
  ["a captive portal's page", 200, '<html>Wi-Fi</html>'],
  ["a proxy's error page", 502, 'Bad Gateway'],
  ["a portal's 401", 401, '{"error":"login"}'],
  ['JSON outside the contract', 200, '{"portal":true}'],
])('treats %s as unreachable', async (_name, status, text) => {
  await expect(sendRequest(createFetchMock(status, text))).rejects.toMatchObject({
    failure: 'unreachable',
  });
});

test('times out after 15 seconds', async () => {
  jest.useFakeTimers();
  const onError = jest.fn();
  sendRequest(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  ).catch(onError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ failure: 'timeout' }));
});

import { createMemoryTokenStore } from '@medunitsa/dev/backend/memoryTokenStore';
import { z } from 'zod';
import { createPersistedStore, loadPersistedStores } from './persistedStore';
import { endSession, expireSession, startSession } from './sessionStore';

const tokenStore = createMemoryTokenStore();
const accountStore = createPersistedStore({
  name: 'note',
  version: 1,
  scope: 'account',
  schema: z.object({ text: z.string() }),
  initialState: { text: '' },
});

function signIn(accountId) {
  return startSession(tokenStore, 'token', { id: accountId, phone: '+79130000001', name: null });
}

beforeEach(async () => {
  await loadPersistedStores();
  accountStore.setState({ text: 'saved' });
  await signIn('first');
});

test("signing in keeps a guest's data", () => {
  expect(accountStore.getState().text).toBe('saved');
});

test('signing out clears account data', async () => {
  await endSession(tokenStore);
  expect(accountStore.getState().text).toBe('');
});

test('the same account keeps its data after a 401', async () => {
  await expireSession(tokenStore);
  await signIn('first');
  expect(accountStore.getState().text).toBe('saved');
});

test('another account does not inherit data after a 401', async () => {
  await expireSession(tokenStore);
  await signIn('second');
  expect(accountStore.getState().text).toBe('');
});

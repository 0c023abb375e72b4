import { createMemoryTokenStore } from '@medunitsa/dev/backend/memoryTokenStore';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createPersistedStore, loadPersistedStores } from './persistedStore';
import {
  endSession,
  expireSession,
  restoreSession,
  startSession,
  useSessionStore,
} from './sessionStore';

const SESSION_KEY = 'medunitsa.session.v1';
const NOTE_KEY = 'medunitsa.note.v1';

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

async function restartApp() {
  await loadPersistedStores();
  await restoreSession(tokenStore);
}

async function failToLoad(store) {
  await store.waitUntilSaved();
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('I/O error'));
  await store.loadState();
}

beforeEach(async () => {
  await loadPersistedStores();
  accountStore.setState({ text: 'saved' });
  await signIn('first');
  await useSessionStore.waitUntilSaved();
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

describe.each([
  ['corrupt', () => AsyncStorage.setItem(SESSION_KEY, '{').then(restartApp)],
  ['missing', () => AsyncStorage.removeItem(SESSION_KEY).then(restartApp)],
  ['not returned', () => failToLoad(useSessionStore).then(() => restoreSession(tokenStore))],
])('when the stored session is %s at launch', (_description, launchApp) => {
  beforeEach(launchApp);

  test('the same account keeps its data', async () => {
    await signIn('first');
    expect(accountStore.getState().text).toBe('saved');
  });

  test('another account does not inherit the data', async () => {
    await signIn('second');
    expect(accountStore.getState().text).toBe('');
  });
});

test("a launch clears a previous account's value that a failed write left behind", async () => {
  const previousValue = await AsyncStorage.getItem(NOTE_KEY);
  await signIn('second');
  await AsyncStorage.setItem(NOTE_KEY, previousValue);

  await restartApp();

  expect(accountStore.getState().text).toBe('');
});

test('signing out clears a value that storage failed to return', async () => {
  await failToLoad(accountStore);

  await endSession(tokenStore);

  await restartApp();
  expect(accountStore.getState().text).toBe('');
});

test('signing out deletes the backup of an unreadable value', async () => {
  await AsyncStorage.setItem(NOTE_KEY, '{"text":"saved');
  await restartApp();

  await endSession(tokenStore);

  expect(await AsyncStorage.getItem(`${NOTE_KEY}.unreadable`)).toBeNull();
});

test('signing out clears account data when the token cannot be deleted', async () => {
  const deleteToken = () => Promise.reject(new Error('Keychain error'));

  await expect(endSession({ ...tokenStore, deleteToken })).rejects.toThrow('Keychain error');

  expect(accountStore.getState().text).toBe('');
});

test('a sign-in replaces a stored session that storage failed to return', async () => {
  await failToLoad(useSessionStore);

  await signIn('second');

  await restartApp();
  expect(useSessionStore.getState().account.id).toBe('second');
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createPersistedStore, loadPersistedStores, resetAccountStores } from './persistedStore';
import { useSnackbarStore } from './snackbarStore';

function createCounterStore(name, scope) {
  return createPersistedStore({
    name,
    scope,
    version: 1,
    schema: z.object({ count: z.int() }),
    initialState: { count: 0 },
  });
}

function buildStoredText(count) {
  return JSON.stringify({ owner: null, state: { count } });
}

const deviceStore = createCounterStore('first', 'device');
const accountStore = createCounterStore('second', 'account');
const DEVICE_KEY = 'medunitsa.first.v1';
const ACCOUNT_KEY = 'medunitsa.second.v1';

test('writes a change under its versioned key', async () => {
  await loadPersistedStores();
  deviceStore.setState({ count: 2 });
  await deviceStore.waitUntilSaved();
  expect(await AsyncStorage.getItem(DEVICE_KEY)).toBe(buildStoredText(2));
});

test('writes nothing before loading ends', async () => {
  await AsyncStorage.setItem(DEVICE_KEY, buildStoredText(7));
  const loading = loadPersistedStores();
  deviceStore.setState({ count: 1 });
  await loading;
  await deviceStore.waitUntilSaved();
  expect(await AsyncStorage.getItem(DEVICE_KEY)).toBe(buildStoredText(7));
});

test.each(['{"count":', buildStoredText('seven')])(
  'moves the unreadable value %s to a backup key',
  async (text) => {
    await AsyncStorage.setItem(DEVICE_KEY, text);
    await loadPersistedStores();
    expect(await AsyncStorage.getItem(`${DEVICE_KEY}.unreadable`)).toBe(text);
  },
);

test('loads the other stores when one value is unreadable', async () => {
  await AsyncStorage.setItem(DEVICE_KEY, 'corrupt');
  await AsyncStorage.setItem(ACCOUNT_KEY, buildStoredText(3));
  await loadPersistedStores();
  expect(accountStore.getState().count).toBe(3);
});

test('does not overwrite a value that storage failed to return', async () => {
  await AsyncStorage.setItem(DEVICE_KEY, buildStoredText(7));
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('I/O error'));
  await deviceStore.loadState();
  deviceStore.setState({ count: 1 });
  await deviceStore.waitUntilSaved();
  expect(await AsyncStorage.getItem(DEVICE_KEY)).toBe(buildStoredText(7));
});

test('tells the shopper when a write fails', async () => {
  await loadPersistedStores();
  useSnackbarStore.setState({ message: null });
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  deviceStore.setState({ count: 1 });
  expect(await deviceStore.waitUntilSaved()).toBe(false);
  expect(useSnackbarStore.getState().message.text).toMatch(/Не удалось сохранить/);
});

test('resets only account-scoped stores', async () => {
  await loadPersistedStores();
  deviceStore.setState({ count: 1 });
  accountStore.setState({ count: 1 });
  await resetAccountStores();
  expect([deviceStore.getState().count, accountStore.getState().count]).toEqual([1, 0]);
});

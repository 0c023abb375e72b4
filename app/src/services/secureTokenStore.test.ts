jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async () => 'stored'),
  setItemAsync: jest.fn(async () => undefined),
  deleteItemAsync: jest.fn(async () => undefined),
}));

let SecureStore, secureTokenStore;

beforeEach(() => {
  jest.resetModules();
  SecureStore = jest.requireMock('expo-secure-store');
  ({ secureTokenStore } = jest.requireActual('./secureTokenStore'));
});

test('a failed read gives no token, so that requests without one still work', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));

  expect(await secureTokenStore.getToken()).toBeNull();
});

test('reads again after a failed read', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Keychain is locked'));
  await secureTokenStore.getToken();

  expect(await secureTokenStore.getToken()).toBe('stored');
});

test('reads the keychain once for many requests', async () => {
  await secureTokenStore.getToken();
  await secureTokenStore.getToken();

  expect(SecureStore.getItemAsync).toHaveBeenCalledTimes(1);
});

test('returns a new token after it is saved', async () => {
  await secureTokenStore.getToken();

  await secureTokenStore.saveToken('new');

  expect(await secureTokenStore.getToken()).toBe('new');
});

test('stops returning a token whose deletion failed', async () => {
  SecureStore.deleteItemAsync.mockRejectedValueOnce(new Error('Keychain is locked'));

  await expect(secureTokenStore.deleteToken()).rejects.toThrow();

  expect(await secureTokenStore.getToken()).toBeNull();
});

import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from './tokenStore';

const TOKEN_KEY = 'medunitsa.sessionToken';

/** Every request needs the token, and a keychain read decrypts it. Undefined until read. */
let cachedToken: Promise<string | null> | undefined;

export const secureTokenStore: TokenStore = {
  getToken() {
    // After a failure the request goes without a token: search works, and a 401 opens sign-in.
    cachedToken ??= SecureStore.getItemAsync(TOKEN_KEY).catch(() => {
      cachedToken = undefined;
      return null;
    });
    return cachedToken;
  },
  async saveToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    cachedToken = Promise.resolve(token);
  },
  async deleteToken() {
    cachedToken = Promise.resolve(null);
    await SecureStore.deleteItemAsync(TOKEN_KEY);
  },
};

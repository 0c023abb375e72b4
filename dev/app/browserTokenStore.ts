import type { TokenStore } from '@medunitsa/app/services/tokenStore';

const TOKEN_KEY = 'medunitsa.dev.sessionToken';

/** A browser has no keychain, and expo-secure-store throws there. */
export const browserTokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  saveToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

import type { TokenStore } from '@lutrin/mobile/src/services';

const TOKEN_KEY = 'lutrin-sync-token';

/** The browser's local storage stands in for the keychain. */
export const tokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

import type { TokenVault } from './types';

const KEY = 'sessionToken';

// When another tab signs in or out, this one must not carry on as the user before.
addEventListener('storage', (change) => {
  if (change.key === KEY) location.reload();
});

export const tokenVault: TokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};

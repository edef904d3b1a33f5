import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenVault } from './types';

const KEY = 'sessionToken';

export const tokenVault: TokenVault = {
  read: () => getItemAsync(KEY),
  write: (token) => setItemAsync(KEY, token),
  clear: () => deleteItemAsync(KEY),
};

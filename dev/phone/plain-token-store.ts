import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStore } from '@/adapters/token-store';

const KEY = 'dev/token';

/** Stands in for the keychain, which a browser lacks. */
export const plainTokenStore: TokenStore = {
  get: () => AsyncStorage.getItem(KEY),
  set: (token) => AsyncStorage.setItem(KEY, token),
  clear: () => AsyncStorage.removeItem(KEY),
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { SOLE_CLAIM, type CacheClaim, type KeyValue } from '../offline/ports';
import type { Secret } from './device';

export const store: KeyValue = {
  getMany: async (keys) => (keys.length === 0 ? [] : (await AsyncStorage.multiGet(keys)).map(([, value]) => value)),
  set: (key, value) => AsyncStorage.setItem(key, value),
  removeMany: (keys) => (keys.length === 0 ? Promise.resolve() : AsyncStorage.multiRemove(keys)),
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};

const SESSION = 'session';
// Background sync needs the token while the phone is locked.
const WHILE_LOCKED = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secret: Secret = {
  read: () => SecureStore.getItemAsync(SESSION, WHILE_LOCKED),
  write: (value) =>
    value === null
      ? SecureStore.deleteItemAsync(SESSION, WHILE_LOCKED)
      : SecureStore.setItemAsync(SESSION, value, WHILE_LOCKED),
};

export function claimCache(_userId: string): Promise<CacheClaim> {
  return Promise.resolve(SOLE_CLAIM);
}

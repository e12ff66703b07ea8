import * as SecureStore from 'expo-secure-store';

// By default iOS withholds a password while it is locked, and a silent logon would fail.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A key holds only letters, digits, `.`, `-` and `_`. */
export const passwords = {
  get: (key: string) => SecureStore.getItemAsync(key, OPTIONS),
  set: (key: string, password: string) => SecureStore.setItemAsync(key, password, OPTIONS),
  remove: (key: string) => SecureStore.deleteItemAsync(key, OPTIONS),
};

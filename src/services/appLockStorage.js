import * as SecureStore from 'expo-secure-store';

const APP_LOCK_KEY = 'appLock';

/**
 * Keeps `{ pin, usesFingerprint, failedAttemptCount }` encrypted by the Android keystore. Hashing
 * the PIN as well would add nothing, because it has only 10,000 values.
 */
export const appLockStorage = {
  load: async () => JSON.parse((await SecureStore.getItemAsync(APP_LOCK_KEY)) ?? 'null'),
  save: (lock) => SecureStore.setItemAsync(APP_LOCK_KEY, JSON.stringify(lock)),
};

import * as SecureStore from 'expo-secure-store';

const TOKENS_KEY = 'tokens';

/** Keeps `{ accessToken, refreshToken }` in the Android keystore. */
export const tokenStorage = {
  load: async () => JSON.parse((await SecureStore.getItemAsync(TOKENS_KEY)) ?? 'null'),
  save: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens)),
  clear: () => SecureStore.deleteItemAsync(TOKENS_KEY),
};

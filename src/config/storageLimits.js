/** Together they stay within the AsyncStorage size that the app config sets. */
export const STORAGE_LIMITS = { maxBookAccounts: 20_000, maxOutboxPhotoCharacters: 25_000_000 };

/** localStorage takes about 5 million characters, and photos must leave space for payments. */
export const STORAGE_LIMITS = { maxBookAccounts: 20_000, maxOutboxPhotoCharacters: 4_000_000 };

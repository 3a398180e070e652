import AsyncStorage from '@react-native-async-storage/async-storage';

/** Keeps the profile and the offline book for a cold start with no network. */
export const cacheStorage = AsyncStorage;

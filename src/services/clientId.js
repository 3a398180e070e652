import { randomUUID } from 'expo-crypto';

/** Returns the UUID by which the server recognizes a repeat of one write. */
export const createClientId = () => randomUUID();

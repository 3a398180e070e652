import { useStore } from 'zustand';
import { apiClient } from '../services/api.js';

/** False while the device has no network or the server does not respond in time. */
export const useIsOnline = () => useStore(apiClient.store, (state) => state.isOnline);

import { useMemo } from 'react';
import { useStore } from 'zustand';
import { SERVER_URL } from '../config/serverUrl';
import { apiClient } from '../services/api.js';
import { isLocalPhoto } from '../services/photoUploads.js';

/** Returns an expo-image source for a stored `/api/files/…` URL or a local photo, or null. */
export function useFileSource(url) {
  const accessToken = useStore(apiClient.store, (state) => state.accessToken);
  return useMemo(() => {
    if (!url) return null;
    if (isLocalPhoto(url)) return { uri: url };
    return { uri: SERVER_URL + url, headers: { Authorization: `Bearer ${accessToken}` } };
  }, [url, accessToken]);
}

import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { buildQueryKey, parseQueryKey } from '../stores/queryKey.js';
import { useIsScreenFocused } from './useIsScreenFocused.js';
import { useWorkspace } from './useWorkspace.js';

/**
 * Reads `GET /api<path>`. It returns the last response at once, and fetches again after any change
 * while its screen is in focus. Offline, or while the Outbox holds changes, `data` comes from the
 * offline book with those changes applied. `isRefreshing` is true only during `refresh()`.
 */
export function useQuery(path, params, { enabled = true, pageCount = 1 } = {}) {
  const { queryCache } = useWorkspace();
  const key = buildQueryKey(path, params);
  const query = useMemo(
    () => (enabled ? { ...parseQueryKey(key), pageCount } : null),
    [enabled, key, pageCount],
  );
  const isActive = useIsScreenFocused() && Boolean(enabled);
  const entry = useStore(queryCache.store, ({ entries }) =>
    enabled ? entries.get(key) : undefined,
  );
  const revision = useStore(queryCache.store, (state) => (isActive ? state.revision : null));
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => queryCache.retainEntry(key), [queryCache, key]);

  useEffect(() => {
    if (revision !== null) queryCache.loadQuery(query);
  }, [queryCache, query, revision]);

  const refresh = useCallback(async () => {
    if (!query) return;
    setIsRefreshing(true);
    queryCache.invalidateAll();
    await queryCache.loadQuery(query);
    setIsRefreshing(false);
  }, [queryCache, query]);

  const { data, error = null } = entry ?? {};
  const isLoading = Boolean(enabled) && data === undefined && !error;
  return { data, error, isLoading, isRefreshing, refresh };
}

import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { buildQueryKey, parseQueryKey } from '../stores/queryKey.js';
import { runWhileFocused } from './runWhileFocused.js';
import { useToday } from './useToday.js';
import { useWorkspace } from './useWorkspace.js';

const DISABLED_RESULT = { data: undefined, error: null, isStale: false };

const getDisabledResult = () => DISABLED_RESULT;

/**
 * Reads `GET /api<path>`. It returns the last response at once, and fetches again after any change
 * while its screen is in focus. Offline, or while the Outbox holds changes, `data` comes from the
 * offline book with those changes applied. `isRefreshing` is true only during `refresh()`.
 * `tracksStaleness` adds `isStale`, which is true until the new response arrives. It is optional
 * because it renders the caller twice for each fetch.
 */
export function useQuery(
  path,
  params,
  { enabled = true, pageCount = 1, tracksStaleness = false } = {},
) {
  const { queryCache, queryResults } = useWorkspace();
  const today = useToday();
  const key = enabled ? buildQueryKey(path, params) : null;
  const query = useMemo(() => key && { ...parseQueryKey(key), pageCount }, [key, pageCount]);
  const navigation = useContext(NavigationContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const getResult = useMemo(
    () =>
      query ? queryResults.createSelector(query, today, { tracksStaleness }) : getDisabledResult,
    [queryResults, query, today, tracksStaleness],
  );
  const subscribe = useCallback(
    (onChange) =>
      runWhileFocused(navigation, () => {
        // The result may have changed while the screen was hidden.
        onChange();
        return queryResults.subscribe(onChange);
      }),
    [navigation, queryResults],
  );
  const result = useSyncExternalStore(subscribe, getResult);

  useEffect(() => queryCache.retainEntry(key), [queryCache, key]);

  useEffect(
    () => (query ? runWhileFocused(navigation, () => queryCache.watchQuery(query)) : undefined),
    [navigation, queryCache, query],
  );

  const refresh = useCallback(async () => {
    if (!query) return;
    setIsRefreshing(true);
    // The screen's other queries refresh with it.
    queryCache.invalidateAll();
    await queryCache.loadQuery(query);
    setIsRefreshing(false);
  }, [queryCache, query]);

  const isLoading = query !== null && result.data === undefined && !result.error;
  return { ...result, isLoading, isRefreshing, refresh };
}

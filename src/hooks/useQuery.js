import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useMemo, useState, useSyncExternalStore } from 'react';
import { runWhileFocused } from './runWhileFocused.js';
import { useToday } from './useToday.js';
import { useWatchQuery } from './useWatchQuery.js';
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
export function useQuery(path, params, { enabled, pageCount, tracksStaleness = false } = {}) {
  const { queryCache, queryResults } = useWorkspace();
  const today = useToday();
  const query = useWatchQuery(path, params, { enabled, pageCount });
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

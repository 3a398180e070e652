import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useMemo } from 'react';
import { buildQueryKey, parseQueryKey } from '../stores/queryKey.js';
import { runWhileFocused } from './runWhileFocused.js';
import { useWorkspace } from './useWorkspace.js';

/**
 * Keeps the response to `GET /api<path>` cached and current while its screen is in focus, and
 * returns the query, or null if it is not `enabled`. A response does not render the caller, so a
 * parent can use it to start the request of a child that is not yet mounted.
 */
export function useWatchQuery(path, params, { enabled = true, pageCount = 1 } = {}) {
  const { queryCache } = useWorkspace();
  const navigation = useContext(NavigationContext);
  const key = enabled ? buildQueryKey(path, params) : null;
  const query = useMemo(() => key && { ...parseQueryKey(key), pageCount }, [key, pageCount]);

  useEffect(() => queryCache.retainEntry(key), [queryCache, key]);

  useEffect(
    () => (query ? runWhileFocused(navigation, () => queryCache.watchQuery(query)) : undefined),
    [navigation, queryCache, query],
  );

  return query;
}

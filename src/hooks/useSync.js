import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { apiClient } from '../services/api.js';
import { subscribeToNetwork } from '../services/network.js';
import { useIsOnline } from './useIsOnline.js';
import { useToday } from './useToday.js';
import { useWorkspace } from './useWorkspace.js';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isAppInForeground = () => AppState.currentState !== 'background';

/** Keeps the screens, the offline book and the Outbox in step with the server. Mount it once. */
export function useSync() {
  const workspace = useWorkspace();
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  const isOnline = useIsOnline();
  const today = useToday();

  useEffect(
    () => (isInForeground ? workspace.startSync() : undefined),
    [workspace, isInForeground],
  );

  useEffect(() => {
    if (isInForeground && isOnline) workspace.requestOverdueCheck();
  }, [workspace, isInForeground, isOnline, today]);

  // When the day ends, every cached response is out of date.
  useEffect(() => workspace.queryCache.invalidateAll, [workspace, today]);

  useEffect(
    () =>
      subscribeToNetwork((isConnected) => {
        if (isConnected) workspace.reconnect();
        else apiClient.setOnline(false);
      }),
    [workspace],
  );
}

import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useWorkspace } from './useWorkspace.js';

export function useSync() {
  const { queryCache } = useWorkspace();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', queryCache.invalidateAll);
    return () => subscription.remove();
  }, [queryCache]);
}

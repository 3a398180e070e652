import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { runWhileFocused } from './runWhileFocused.js';

/** Like useIsFocused, but true outside every screen, where that hook throws. */
export function useIsScreenFocused() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange) =>
      runWhileFocused(navigation, () => {
        onChange();
        return onChange;
      }),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

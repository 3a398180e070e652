import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Like React Navigation's useIsFocused, but true for a component outside every screen. */
export function useIsScreenFocused() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange) => {
      const removers = ['focus', 'blur'].map((event) => navigation?.addListener(event, onChange));
      return () => removers.forEach((removeListener) => removeListener?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

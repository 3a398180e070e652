import { useLayoutEffect, useRef } from 'react';
import { View } from '../../components/View';
import { useIsWide } from '../../hooks/useIsWide.js';

/**
 * In a wide window, takes the focus when it replaces a focused field. Tab continues from here, and
 * a repeated Enter does nothing.
 */
export function FocusStart({ children }) {
  const isWide = useIsWide();
  const viewRef = useRef(null);

  // An effect that runs after the paint would take the focus back from an early Tab.
  useLayoutEffect(() => {
    if (isWide) viewRef.current.focus();
  }, [isWide]);

  return (
    <View ref={viewRef} tabIndex={-1}>
      {children}
    </View>
  );
}

import { useLayoutEffect, useRef, useState } from 'react';
import { View } from './View';

const STATE_CHANGE_EVENT = 'contentvisibilityautostatechange';

/**
 * Lets the browser skip the styles, layout and paint of `children` until they first come near the
 * viewport. Meanwhile they take `estimatedHeight` points, and the keyboard still reaches them.
 */
export function PaintNearViewport({ estimatedHeight, children }) {
  const viewRef = useRef(null);
  const [wasPainted, setWasPainted] = useState(false);

  // Left on `auto`, the view would be blank for one frame each time its screen is shown again.
  useLayoutEffect(() => {
    const view = viewRef.current;
    function handleStateChange({ skipped }) {
      if (!skipped) setWasPainted(true);
    }
    view.addEventListener(STATE_CHANGE_EVENT, handleStateChange);
    return () => view.removeEventListener(STATE_CHANGE_EVENT, handleStateChange);
  }, []);

  const skippedStyle = {
    contentVisibility: 'auto',
    containIntrinsicHeight: `${estimatedHeight}px`,
  };
  return (
    <View ref={viewRef} className="gap-3" style={wasPainted ? undefined : skippedStyle}>
      {children}
    </View>
  );
}

import { useDeferredValue } from 'react';

/** Mounts `children` in a later render, so that the top of a long page is painted sooner. */
export function AfterFirstPaint({ children }) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}

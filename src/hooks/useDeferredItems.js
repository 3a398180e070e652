import { useDeferredValue } from 'react';

/** Returns the first `initialCount` of `items` when the caller mounts, and all of them in a later render. */
export function useDeferredItems(items, initialCount) {
  // Any initial value causes a second render, so a short list passes none.
  const showsAll = useDeferredValue(true, items.length > initialCount ? false : undefined);
  return showsAll ? items : items.slice(0, initialCount);
}

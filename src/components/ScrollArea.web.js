import { useImperativeHandle, useRef } from 'react';
import { View } from './View';

/** A `div` that scrolls vertically. The portal has no pull-to-refresh, so it ignores those props. */
export function ScrollArea({ ref, onRefresh, isRefreshing, ...viewProps }) {
  const viewRef = useRef(null);
  useImperativeHandle(ref, () => ({ scrollTo: ({ y }) => viewRef.current.scrollTo({ top: y }) }));
  return <View ref={viewRef} className="flex-1 overflow-y-auto overflow-x-hidden" {...viewProps} />;
}

import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { listTabStops } from './domKeyboard.js';
import { View } from './View';

/**
 * Web only: a row of VirtualList. A row without controls is itself a tab stop, or else Tab would
 * jump from the row before it over the unmounted rows that follow.
 */
export function VirtualRow({ item, renderItem, measureElement, ...viewProps }) {
  const elementRef = useRef(null);
  // The list renders again as it scrolls, which need not render the rows' contents.
  const content = useMemo(() => renderItem(item), [item, renderItem]);
  const attachElement = useCallback(
    (element) => {
      elementRef.current = element;
      measureElement(element);
    },
    [measureElement],
  );

  useLayoutEffect(() => {
    const element = elementRef.current;
    if (listTabStops(element).length === 0) element.setAttribute('tabindex', '0');
    else element.removeAttribute('tabindex');
  }, [content]);

  return (
    <View ref={attachElement} role="listitem" className="rounded-xl" {...viewProps}>
      {content}
    </View>
  );
}

import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { isEscapeInside, listTabStops } from './domKeyboard.js';
import { useRowVirtualizer } from './useRowVirtualizer.js';
import { View } from './View';
import { VirtualRow } from './VirtualRow.js';

// The virtualizer corrects the scroll offset when a row resizes, so the browser must not anchor it.
const SCROLL_CLASSES =
  'flex-1 overflow-y-auto overflow-x-hidden web:[contain:strict] web:[overflow-anchor:none]';

/** Keeps Tab from leaving the list at its last loaded row, before the next page has arrived. */
function preventTabPastEnd(event) {
  if (event.key !== 'Tab' || event.shiftKey) return;
  if (event.target === listTabStops(event.currentTarget).at(-1)) event.preventDefault();
}

/** Returns the mounted rows, with margins that take the place of the unmounted ones. */
function layOutRows(virtualizer) {
  const virtualItems = virtualizer.getVirtualItems();
  const getEndOffset = (row) => row?.end ?? virtualizer.options.paddingStart;
  return {
    rows: virtualItems.map(({ key, index, start }, position) => ({
      key,
      index,
      marginTop: start - getEndOffset(virtualItems[position - 1]),
    })),
    marginBottom: virtualizer.getTotalSize() - getEndOffset(virtualItems.at(-1)),
  };
}

/** Calls `onEndReached` when less than one viewport of rows is left below the viewport. */
function useEndReached(virtualizer, items, onEndReached) {
  const { scrollOffset, scrollRect } = virtualizer;
  const isNearEnd = scrollOffset + 2 * scrollRect.height >= virtualizer.getTotalSize();
  const shouldNotify = isNearEnd && Boolean(onEndReached);
  const notifyEndReached = useEffectEvent(() => onEndReached());
  useEffect(() => {
    if (shouldNotify) notifyEndReached();
  }, [shouldNotify, items]);
}

/**
 * FlashList recycles its cells, which puts them out of order for the Tab key and screen readers, and
 * gives a focused cell another item. Here each item has its own element, in the order of `items`.
 * `ref` has the FlashList methods that screens call. The portal has no pull-to-refresh.
 */
export function VirtualList({
  items,
  keyExtractor,
  renderItem,
  columnClassName,
  header,
  empty,
  footer,
  onEndReached,
  ref,
}) {
  const scrollRef = useRef(null);
  const headerRef = useRef(null);
  const endRef = useRef(null);
  // Kept after a blur, so that a dialog can return the focus to the row that opened it.
  const [focusedKey, setFocusedKey] = useState(null);
  const virtualizer = useRowVirtualizer({ items, keyExtractor, focusedKey, scrollRef, headerRef });
  const { rows, marginBottom } = layOutRows(virtualizer);
  useEndReached(virtualizer, items, onEndReached);

  useImperativeHandle(ref, () => ({
    scrollToOffset: ({ offset, animated }) =>
      scrollRef.current.scrollTo({ top: offset, behavior: animated ? 'smooth' : 'auto' }),
    scrollToIndex: ({ index, viewPosition }) =>
      virtualizer.scrollToIndex(index, { align: viewPosition === 0.5 ? 'center' : 'start' }),
    getFirstItemOffset: () => headerRef.current.offsetHeight,
    getWindowSize: () => virtualizer.scrollRect,
  }));

  function handleKeyDown(event) {
    // Escape skips the remaining rows: the next Tab goes to whatever follows the list.
    if (isEscapeInside(event)) endRef.current.focus({ preventScroll: true });
    if (onEndReached) preventTabPastEnd(event);
  }

  return (
    <View ref={scrollRef} className={SCROLL_CLASSES}>
      <View ref={headerRef}>{header}</View>
      {items.length === 0 ? (
        empty
      ) : (
        <View
          role="list"
          className={`pb-3 ${columnClassName}`}
          style={{ marginBottom }}
          onKeyDown={handleKeyDown}
        >
          {rows.map(({ key, index, marginTop }) => (
            <VirtualRow
              key={key}
              item={items[index]}
              renderItem={renderItem}
              measureElement={virtualizer.measureElement}
              data-index={index}
              aria-posinset={index + 1}
              aria-setsize={onEndReached ? -1 : items.length}
              style={{ marginTop }}
              onFocus={() => setFocusedKey(key)}
            />
          ))}
        </View>
      )}
      <View ref={endRef} tabIndex={-1} />
      {footer}
    </View>
  );
}

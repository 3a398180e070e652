import { defaultRangeExtractor, useVirtualizer } from '@tanstack/react-virtual';
import { useCallback, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { flushSync } from 'react-dom';

// Between a customer's row and a due account's card.
const ESTIMATED_ROW_HEIGHT = 180;
const ROW_GAP = 12;
const OVERSCAN = 3;
// A list opens, and shows a search's results, at its top, where each extra row delays the paint.
const OVERSCAN_AT_TOP = 1;

/** Returns the indexes of the rows near the viewport and the valid `pinnedIndexes`, in order. */
function listMountedIndexes(range, pinnedIndexes) {
  const overscan = range.startIndex === 0 ? OVERSCAN_AT_TOP : OVERSCAN;
  const indexes = new Set([...defaultRangeExtractor({ ...range, overscan }), ...pinnedIndexes]);
  return [...indexes].filter((index) => index >= 0 && index < range.count).sort((a, b) => a - b);
}

/** Becomes true on the first press of Tab, before the browser moves the focus. */
function useHasPressedTab() {
  const [hasPressedTab, setHasPressedTab] = useState(false);
  useEffect(() => {
    function handleKeyDown(event) {
      if (event.key === 'Tab') flushSync(() => setHasPressedTab(true));
    }
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);
  return hasPressedTab;
}

/**
 * Returns the indexes of the focused row and of each row that the next Tab or Shift+Tab can reach:
 * its neighbours, and the first and last rows from outside the list.
 */
function usePinnedIndexes(keys, focusedKey) {
  const hasPressedTab = useHasPressedTab();
  return useMemo(() => {
    const focusedIndex = keys.indexOf(focusedKey);
    return [
      ...(focusedIndex === -1 ? [] : [focusedIndex - 1, focusedIndex, focusedIndex + 1]),
      ...(hasPressedTab ? [0, keys.length - 1] : []),
    ];
  }, [keys, focusedKey, hasPressedTab]);
}

function useElementHeight(elementRef) {
  const [height, setHeight] = useState(0);
  useLayoutEffect(() => {
    const element = elementRef.current;
    const updateHeight = () => setHeight(element.offsetHeight);
    updateHeight();
    const observer = new ResizeObserver(updateHeight);
    observer.observe(element);
    return () => observer.disconnect();
  }, [elementRef]);
  return height;
}

/** Web only: returns the TanStack virtualizer of VirtualList, whose rows follow `headerRef`. */
export function useRowVirtualizer({ items, keyExtractor, focusedKey, scrollRef, headerRef }) {
  const keys = useMemo(() => items.map(keyExtractor), [items, keyExtractor]);
  const pinnedIndexes = usePinnedIndexes(keys, focusedKey);
  // eslint-disable-next-line react-hooks/incompatible-library -- The app does not use React Compiler.
  return useVirtualizer({
    count: items.length,
    getItemKey: useCallback((index) => keys[index], [keys]),
    getScrollElement: () => scrollRef.current,
    estimateSize: () => ESTIMATED_ROW_HEIGHT,
    gap: ROW_GAP,
    paddingStart: useElementHeight(headerRef),
    rangeExtractor: useCallback(
      (range) => listMountedIndexes(range, pinnedIndexes),
      [pinnedIndexes],
    ),
  });
}

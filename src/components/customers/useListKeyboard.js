import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useSearchShortcut } from '../../hooks/useSearchShortcut';

const INDEX_STEP_BY_KEY = { ArrowDown: 1, ArrowUp: -1 };

/**
 * Returns SearchField props for use at a desk: the field has the focus when its screen opens, the
 * arrow keys move the selection through `items`, and Escape calls `onEscape`.
 */
export function useListKeyboard({ listRef, items, selectedId, onSelect, onEscape }) {
  const isWide = useIsWide();
  const fieldRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      if (isWide) fieldRef.current?.focus();
    }, [isWide]),
  );
  useSearchShortcut(() => fieldRef.current?.focus());

  function handleKeyPress(event) {
    const { key } = event.nativeEvent;
    if (key === 'Escape') onEscape();
    if (!(key in INDEX_STEP_BY_KEY)) return;

    event.preventDefault();
    const index = items.findIndex(({ id }) => id === selectedId) + INDEX_STEP_BY_KEY[key];
    if (!items[index]) return;
    onSelect(items[index]);
    listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
  }

  if (!isWide) return {};
  return {
    ref: fieldRef,
    onKeyPress: handleKeyPress,
    blurOnSubmit: false,
    selectTextOnFocus: true,
  };
}

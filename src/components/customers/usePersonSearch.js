import { useEffect, useRef, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { DEBOUNCE_DELAY_MS } from '../../hooks/useDebouncedValue.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';

/**
 * Searches the list at `path` as the user types; `fieldProps` go on a SearchField. Enter calls
 * `onSubmit(items)` once the results match the typed text, never with those of an earlier search.
 */
export function usePersonSearch({ path, params, onSubmit }) {
  // The text is in a store, so that a keystroke renders the field and not the screen and its list.
  const [textStore] = useState(() => createStore(() => ''));
  const [searchTerm, setSearchTerm] = useState('');
  const query = usePagedQuery(path, { ...params, q: searchTerm });
  const debounceTimerRef = useRef(null);
  const isSubmitPendingRef = useRef(false);
  const hasCurrentResults = () => searchTerm === textStore.getState().trim() && !query.isLoading;

  useEffect(() => () => clearTimeout(debounceTimerRef.current), []);

  useEffect(() => {
    if (!isSubmitPendingRef.current || !hasCurrentResults()) return;
    isSubmitPendingRef.current = false;
    onSubmit(query.items);
  });

  function handleChangeText(text) {
    isSubmitPendingRef.current = false;
    textStore.setState(text);
    clearTimeout(debounceTimerRef.current);
    debounceTimerRef.current = setTimeout(() => setSearchTerm(text.trim()), DEBOUNCE_DELAY_MS);
  }

  function handleSubmit() {
    if (hasCurrentResults()) onSubmit(query.items);
    else isSubmitPendingRef.current = true;
  }

  return {
    query,
    searchTerm,
    clearSearch: () => handleChangeText(''),
    fieldProps: { textStore, onChangeText: handleChangeText, onSubmitEditing: handleSubmit },
  };
}

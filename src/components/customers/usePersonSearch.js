import { useEffect, useRef, useState } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';

/**
 * Searches the list at `path` as the user types; `fieldProps` go on a SearchField. Enter calls
 * `onSubmit(items)` once the results match the typed text, never with those of an earlier search.
 */
export function usePersonSearch({ path, params, onSubmit }) {
  const [text, setText] = useState('');
  const searchTerm = useDebouncedValue(text.trim());
  const query = usePagedQuery(path, { ...params, q: searchTerm });
  const isSubmitPendingRef = useRef(false);
  const hasCurrentResults = searchTerm === text.trim() && !query.isLoading;

  useEffect(() => {
    if (!isSubmitPendingRef.current || !hasCurrentResults) return;
    isSubmitPendingRef.current = false;
    onSubmit(query.items);
  });

  function handleChangeText(typedText) {
    isSubmitPendingRef.current = false;
    setText(typedText);
  }

  function handleSubmit() {
    if (hasCurrentResults) onSubmit(query.items);
    else isSubmitPendingRef.current = true;
  }

  return {
    query,
    searchTerm,
    clearSearch: () => handleChangeText(''),
    fieldProps: { value: text, onChangeText: handleChangeText, onSubmitEditing: handleSubmit },
  };
}

import { useEffect, useState } from 'react';

export const DEBOUNCE_DELAY_MS = 200;

/** Returns `value` once it has been unchanged for `delayMs`. */
export function useDebouncedValue(value, delayMs = DEBOUNCE_DELAY_MS) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return debouncedValue;
}

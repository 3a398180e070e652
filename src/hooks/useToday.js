import { getBusinessDay } from '@qistwar/core/days.js';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useWorkspace } from './useWorkspace.js';

// One timer set for midnight would be wrong after the phone sleeps or its clock is corrected.
const CHECK_INTERVAL_MS = 10_000;

function subscribeToDayChange(offlineBook, onChange) {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  // The book holds the clock's correction.
  const unsubscribeFromBook = offlineBook.store.subscribe(onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
    unsubscribeFromBook();
  };
}

/** The business day in Pakistan, which changes at midnight there. */
export function useToday() {
  const { clock, offlineBook } = useWorkspace();
  const subscribe = useCallback(
    (onChange) => subscribeToDayChange(offlineBook, onChange),
    [offlineBook],
  );
  return useSyncExternalStore(subscribe, () => getBusinessDay(clock.now()));
}

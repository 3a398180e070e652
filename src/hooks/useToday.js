import { getBusinessDay } from '@qistwar/core/days.js';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useWorkspace } from './useWorkspace.js';

// One timer set for midnight would be wrong after the phone sleeps or its clock is corrected.
const CHECK_INTERVAL_MS = 10_000;

// Every query and many list rows ask for the day, so they share one timer.
const checkListeners = new Set();
let stopChecks;

function startChecks() {
  const notifyListeners = () => checkListeners.forEach((listener) => listener());
  const timer = setInterval(notifyListeners, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function subscribeToDayChange(offlineBook, onChange) {
  if (checkListeners.size === 0) stopChecks = startChecks();
  checkListeners.add(onChange);
  // The book holds the clock's correction.
  const unsubscribeFromBook = offlineBook.store.subscribe(onChange);
  return () => {
    checkListeners.delete(onChange);
    if (checkListeners.size === 0) stopChecks();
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

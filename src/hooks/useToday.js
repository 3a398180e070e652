import { getBusinessDay } from '@qistwar/core/days.js';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// One timer set for midnight would be wrong after the phone sleeps or its clock is corrected.
const CHECK_INTERVAL_MS = 10_000;

const getToday = () => getBusinessDay(Date.now());

function subscribeToDayChange(onChange) {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The business day in Pakistan, which changes at midnight there. */
export const useToday = () => useSyncExternalStore(subscribeToDayChange, getToday);

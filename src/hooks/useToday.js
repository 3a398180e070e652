import { addDays, getBusinessDay, getDayStart } from '@qistwar/core/days.js';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const getToday = () => getBusinessDay(Date.now());

function subscribeToDayChange(onChange) {
  let timer;
  function scheduleCheck() {
    clearTimeout(timer);
    timer = setTimeout(checkDay, getDayStart(addDays(getToday(), 1)) - Date.now());
  }
  function checkDay() {
    onChange();
    scheduleCheck();
  }
  scheduleCheck();
  // Timers stop while the phone sleeps, so the day is checked on return too.
  const subscription = AppState.addEventListener('change', checkDay);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The business day in Pakistan, which changes at midnight there. */
export const useToday = () => useSyncExternalStore(subscribeToDayChange, getToday);

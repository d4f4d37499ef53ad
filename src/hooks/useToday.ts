import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getToday, type LocalDate } from '../utils/localDate';

function subscribeToDateChanges(onChange: () => void): () => void {
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function checkDate(): void {
    onChange();
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(checkDate, startOfTomorrow().getTime() - Date.now());
  }

  checkDate();
  // Timers are suspended in the background, where the time zone can change too.
  const appStateSubscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearTimeout(midnightTimer);
    appStateSubscription.remove();
  };
}

/** Returns the local date, and renders again when it changes. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToDateChanges, getToday);
}

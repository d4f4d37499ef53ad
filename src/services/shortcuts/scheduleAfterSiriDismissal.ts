import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import type { Unsubscribe } from '../../types/subscription';

const MIN_ACTIVE_DURATION_MS = 1000;

/**
 * Siri keeps the audio output after an intent has completed, and iOS has no event for its
 * dismissal. `callback` therefore runs once the app has been continuously active for
 * `MIN_ACTIVE_DURATION_MS`. Moving to the background cancels it, as does the returned function.
 */
export function scheduleAfterSiriDismissal(callback: () => void): Unsubscribe {
  let timerId: ReturnType<typeof setTimeout> | undefined;
  const subscription = AppState.addEventListener('change', handleAppStateChange);

  function cancelCallback(): void {
    clearTimeout(timerId);
    subscription.remove();
  }

  function startTimer(): void {
    timerId = setTimeout(() => {
      cancelCallback();
      callback();
    }, MIN_ACTIVE_DURATION_MS);
  }

  function handleAppStateChange(appState: AppStateStatus): void {
    clearTimeout(timerId);
    if (appState === 'active') startTimer();
    if (appState === 'background') cancelCallback();
  }

  if (AppState.currentState === 'active') startTimer();
  return cancelCallback;
}

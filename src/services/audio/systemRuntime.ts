import { AppState } from 'react-native';
import type { Runtime } from './Runtime';

export const systemRuntime: Runtime = {
  getMonotonicMs: () => performance.now(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
  isInBackground: () => AppState.currentState === 'background',
};

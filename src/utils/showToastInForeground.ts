import { AppState } from 'react-native';
import { showToast, type ToastContent } from './showToast';

/** A toast would expire unseen behind a call or the lock screen, so this one waits for the user. */
export function showToastInForeground(content: ToastContent): void {
  if (AppState.currentState !== 'background' && AppState.currentState !== 'inactive') {
    showToast(content);
    return;
  }
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    subscription.remove();
    showToast(content);
  });
}

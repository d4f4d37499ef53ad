import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const NOTICE_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

export interface ToastContent {
  message: string;
  tone?: 'info' | 'success' | 'error';
  /** A button such as Undo. */
  action?: { label: string; onPress: () => void };
}

/** Replaces the current toast. */
export function showToast(content: ToastContent): void {
  const isLong = content.action !== undefined || content.tone === 'error';
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime: isLong ? LONG_DURATION_MS : NOTICE_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

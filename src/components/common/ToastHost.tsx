import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { ToastContent } from '../../utils/showToast';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

/** Keeps a toast off the header, where its Undo would cover a sheet's Done. */
const HEADER_CLEARANCE = 76;
const SLIDE_DURATION_MS = 180;
const TONE_ICONS = {
  info: 'information-circle',
  success: 'checkmark-circle',
  error: 'warning',
} as const;

function ToastCard({ message, tone = 'info', action }: ToastContent): ReactElement {
  const { colors } = useTheme();

  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }

  // The library's swipe handler claims any touch that moves 2 points, which a finger's tap does.
  // Both pressables refuse it, and any touch outside the action dismisses the toast instead.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      cancelable={false}
      onPressOut={() => Toast.hide()}
      style={[styles.toast, { backgroundColor: colors.text }]}
    >
      <Icon name={TONE_ICONS[tone]} color="background" />
      <AppText
        role="alert"
        variant="label"
        color="background"
        maxScale={1.5}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          variant="tonal"
          size="small"
          cancelable={false}
          onPress={runAction}
          style={styles.action}
        />
      )}
    </Pressable>
  );
}

const TOAST_CONFIG = {
  app: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;

  return (
    <Toast
      type="app"
      config={TOAST_CONFIG}
      swipeable={false}
      topOffset={insets.top + HEADER_CLEARANCE}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '92%',
    minHeight: MIN_TARGET_SIZE + SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
  message: { flexShrink: 1, maxWidth: 440 },
  action: { marginRight: -10 },
});

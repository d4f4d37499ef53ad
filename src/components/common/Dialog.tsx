import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Fields between the message and the buttons. */
  children?: ReactNode;
}

/** A confirmation or a short form. Render it only while it is open. It covers toasts. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.scrim, paddingTop: insets.top }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {/* The escape gesture reaches the card only if its children are native subviews. */}
          <Card collapsable={false} onAccessibilityEscape={onCancel} style={styles.card}>
            <AppText role="heading" variant="heading" maxScale={1.6}>
              {title}
            </AppText>
            {message !== undefined && <AppText color="textMuted">{message}</AppText>}
            {children}
            <View style={styles.buttons}>
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="secondary"
                onPress={onCancel}
                style={styles.button}
              />
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                onPress={onConfirm}
                style={styles.button}
              />
            </View>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  card: { width: '100%', maxWidth: 400, padding: 20, borderRadius: RADIUS.sheet },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});

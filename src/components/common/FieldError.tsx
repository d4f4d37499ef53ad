import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface FieldErrorProps {
  message: string;
}

/** A validation message, shown beside its field and announced when it appears. */
export function FieldError({ message }: FieldErrorProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={16} color="error" />
      <AppText variant="captionBold" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  message: { flex: 1 },
});

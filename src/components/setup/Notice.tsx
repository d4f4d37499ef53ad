import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface NoticeProps {
  message: string;
}

/** Says how another part of the setup overrides a control. */
export function Notice({ message }: NoticeProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.notice, { backgroundColor: colors.downbeatContainer }]}>
      <Icon name="information-circle" size={18} color="downbeat" />
      <AppText variant="captionBold" color="downbeat" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1 },
});

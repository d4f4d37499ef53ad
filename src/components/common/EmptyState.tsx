import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { TileTone } from './Tile';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  description?: string;
  tone?: TileTone;
  /** The buttons that resolve the state. */
  children?: ReactNode;
}

/** An empty or error state. */
export function EmptyState({
  icon,
  message,
  description,
  tone = 'primary',
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}>
        <Icon name={icon} size={36} color={tone} />
      </View>
      <AppText variant="subheading" align="center">
        {message}
      </AppText>
      {description !== undefined && (
        <AppText color="textMuted" align="center">
          {description}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  badge: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.sheet,
  },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.md },
});

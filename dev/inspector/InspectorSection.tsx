import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/common/AppText';
import { Button } from '../../src/components/common/Button';
import { SPACING } from '../../src/constants/theme';
import { useTheme } from '../../src/context/ThemeContext';

interface InspectorSectionProps {
  title: string;
  actions?: { label: string; onPress: () => void }[];
  /** What the fake has received from the app. */
  output?: string;
  children?: ReactNode;
}

export function InspectorSection({
  title,
  actions,
  output,
  children,
}: InspectorSectionProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.section, { borderColor: colors.outline }]}>
      <AppText role="heading" variant="label" color="primary">
        {title}
      </AppText>
      {children}
      {actions && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button
              key={action.label}
              variant="secondary"
              size="small"
              style={styles.button}
              {...action}
            />
          ))}
        </View>
      )}
      {output !== undefined && (
        <AppText selectable variant="caption" color="textMuted">
          {output}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});

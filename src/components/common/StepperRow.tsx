import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { Stepper, type StepperProps } from './Stepper';

/** A stepper with its name beside it, or above it when text is large. */
export function StepperRow(stepperProps: Omit<StepperProps, 'style'>): ReactElement {
  const { isLargeText } = useLayout();

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <AppText aria-hidden style={styles.name}>
        {stepperProps.name}
      </AppText>
      <Stepper {...stepperProps} style={styles.stepper} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  column: { gap: SPACING.xs },
  name: { flexShrink: 1 },
  stepper: { minWidth: 168 },
});

import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';

export const SHEET_PADDING = SPACING.lg;

/** The scrolling column of cards in a sheet. */
export function SheetScrollView({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SHEET_PADDING,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});

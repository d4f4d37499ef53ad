import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { SPACING } from '../../constants/theme';

export const SHEET_PADDING = SPACING.lg;

/** The padding of a scroll view or list in a sheet. */
export const SHEET_CONTENT_STYLE: ViewStyle = {
  paddingHorizontal: SHEET_PADDING,
  paddingTop: SPACING.xs,
  paddingBottom: SPACING.xl,
};

/** The scrolling column of cards in a sheet. */
export function SheetScrollView({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...SHEET_CONTENT_STYLE, gap: SPACING.md },
});

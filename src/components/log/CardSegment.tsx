import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list. Consecutive segments look like a single card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const { colors } = useTheme();
  // The shadow falls downward only: a card's usual shadow would darken the segment above.
  const shadowStyle = { boxShadow: `0 8px 12px -4px ${colors.shadow}` };

  return (
    <View
      style={[
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && [styles.last, shadowStyle],
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});

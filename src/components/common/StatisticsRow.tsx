import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { Quantity } from './Quantity';

interface StatisticsRowProps {
  statistics: { label: string; value: number; unit?: string }[];
}

/** Headline figures side by side, or one to a line with large text. */
export function StatisticsRow({ statistics }: StatisticsRowProps): ReactElement {
  const language = useLanguage();
  const { isLargeText } = useLayout();

  return (
    <View style={!isLargeText && styles.columns}>
      {statistics.map(({ label, value, unit }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
          style={isLargeText ? styles.line : styles.column}
        >
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <Quantity
            value={value.toLocaleString(language)}
            unit={unit}
            variant={isLargeText ? 'numeral' : 'numeralLarge'}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  column: { flexGrow: 1, minWidth: '28%' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

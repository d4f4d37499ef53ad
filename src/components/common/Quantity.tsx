import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface QuantityProps {
  value: number | string;
  unit?: string;
  variant: 'numeralLarge' | 'numeral';
}

/** A numeral followed by its unit in small type. */
export function Quantity({ value, unit, variant }: QuantityProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant={variant} maxScale={1.5}>
        {value}
      </AppText>
      {unit !== undefined && (
        <AppText variant="caption" color="textMuted" maxScale={1.5}>
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});

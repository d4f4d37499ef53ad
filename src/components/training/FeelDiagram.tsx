import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useMetronomeSelector } from '../../hooks/metronome/useMetronomeSelector';
import { getGrid } from '../../rhythm/grid';
import { AppText } from '../common/AppText';
import { getCountSyllable } from './getCountSyllable';

/** The note lengths of one beat, above those of the same notes played evenly. */
export function FeelDiagram(): ReactElement {
  const { colors } = useTheme();
  const offsets = useMetronomeSelector((state) => getGrid(state).offsets);

  return (
    <View aria-hidden style={styles.diagram}>
      <View style={styles.row}>
        {offsets.map((offset, index) => (
          <View key={index} style={{ flex: 100 * ((offsets[index + 1] ?? 1) - offset) }}>
            <View
              style={[
                styles.note,
                { backgroundColor: colors[index === 0 ? 'primary' : 'primaryContainer'] },
              ]}
            >
              <AppText
                variant="numeralSmall"
                color={index === 0 ? 'onPrimary' : 'primary'}
                maxScale={1}
              >
                {getCountSyllable(0, index, offsets.length)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
      <View style={styles.row}>
        {offsets.map((_, index) => (
          <View key={index} style={[styles.evenNote, { backgroundColor: colors.outline }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xs },
  note: { justifyContent: 'center', height: 28, paddingLeft: SPACING.sm, borderRadius: 8 },
  evenNote: { flex: 1, height: 4, borderRadius: RADIUS.pill },
});

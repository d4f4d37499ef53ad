import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { ModulationPreview } from '../../rhythm/modulation';
import { formatBpm } from '../../rhythm/tempo';
import type { Modulation } from '../../types/metronome';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { NoteGlyph } from '../notation/NoteGlyph';

const GLYPH_SIZE = 28;

interface ModulationDiagramProps {
  modulation: Modulation;
  preview: ModulationPreview;
}

/** Notes and tempos are separate pairs, since a note beside a number reads as a tempo mark. */
export function ModulationDiagram({ modulation, preview }: ModulationDiagramProps): ReactElement {
  const { colors } = useTheme();
  const resultColor = preview.isValid ? 'primary' : 'error';
  const arrow = <Icon name="arrow-forward" size={16} color="textMuted" />;

  return (
    <View
      style={[
        styles.diagram,
        { backgroundColor: preview.isValid ? colors.background : colors.errorContainer },
      ]}
    >
      <View style={styles.pair}>
        <NoteGlyph note={modulation.fromNote} size={GLYPH_SIZE} />
        {arrow}
        <NoteGlyph note={modulation.toNote} size={GLYPH_SIZE} color={resultColor} />
      </View>
      <View style={styles.pair}>
        <AppText variant="numeral" maxScale={1}>
          {formatBpm(preview.fromBpm)}
        </AppText>
        {arrow}
        <AppText variant="numeralLarge" color={resultColor} maxScale={1}>
          {formatBpm(preview.toBpm)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
  },
  pair: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BPM_RANGE } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useTextStyle } from '../../hooks/useTextStyle';
import { formatBpm } from '../../rhythm/tempo';
import { NOTE_VALUES, type NoteValue } from '../../types/metronome';
import { isInRange } from '../../utils/range';
import { AppText } from '../common/AppText';
import { NoteGlyph } from '../notation/NoteGlyph';
import { CellGrid } from '../setup/CellGrid';
import { OptionTile } from '../setup/OptionTile';

/** Fits a tempo of five characters, and keeps a tile over 44 points wide. */
const MIN_TILE_WIDTH_EM = 4;
const GLYPH_SIZE_EM = 2.35;

interface NotePickerProps {
  label: string;
  value: NoteValue;
  onChange: (note: NoteValue) => void;
  /** Captions each note with the tempo that choosing it gives. */
  getResultBpm?: (note: NoteValue) => number;
}

export function NotePicker({
  label,
  value,
  onChange,
  getResultBpm,
}: NotePickerProps): ReactElement {
  const { t } = useTranslation();
  const { fontSize } = useTextStyle('captionBold');

  return (
    <View style={styles.picker}>
      <View style={styles.header}>
        <AppText>{label}</AppText>
        <AppText variant="captionBold" color="primary">
          {t(`poly.notes.${value}`)}
        </AppText>
      </View>
      <CellGrid
        role="radiogroup"
        aria-label={label}
        minCellWidth={MIN_TILE_WIDTH_EM * fontSize}
        gap={6}
      >
        {NOTE_VALUES.map((note) => {
          const resultBpm = getResultBpm?.(note);
          const hasResult = resultBpm !== undefined;
          return (
            <OptionTile
              key={note}
              label={t('poly.modulation.noteOption', { label, note: t(`poly.notes.${note}`) })}
              accessibilityHint={
                hasResult ? t('meter.summary.tempo', { bpm: formatBpm(resultBpm) }) : undefined
              }
              caption={hasResult ? formatBpm(resultBpm) : undefined}
              captionColor={hasResult && !isInRange(resultBpm, BPM_RANGE) ? 'error' : undefined}
              isSelected={note === value}
              onPress={() => onChange(note)}
              renderGlyph={(color) => (
                <NoteGlyph note={note} size={GLYPH_SIZE_EM * fontSize} color={color} />
              )}
            />
          );
        })}
      </CellGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6, marginBottom: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});

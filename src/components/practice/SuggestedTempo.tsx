import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTextStyle } from '../../hooks/useTextStyle';
import { AppText } from '../common/AppText';
import { NoteGlyph } from '../notation/NoteGlyph';

interface SuggestedTempoProps {
  bpm: number;
  hasLabel?: boolean;
}

/** A tempo mark such as "♩=70". */
export function SuggestedTempo({ bpm, hasLabel = false }: SuggestedTempoProps): ReactElement {
  const { t } = useTranslation();
  const { fontSize } = useTextStyle('caption');

  return (
    <View accessible aria-label={t('practice.suggestedLabel', { bpm })} style={styles.mark}>
      {hasLabel && (
        <AppText variant="caption" color="textMuted" style={styles.label}>
          {t('practice.suggested')}
        </AppText>
      )}
      <NoteGlyph note="quarter" size={fontSize} color="textMuted" />
      <AppText variant="caption" color="textMuted">{`=${bpm}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  label: { marginRight: 2 },
});

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { createDrawing } from '../../notation/drawing/createDrawing';
import type { GridPassage } from '../../notation/subdivision/getGridPassages';
import { layoutStrip, selectStripPassage } from '../../notation/subdivision/layoutStrip';
import { getGrid, isFeelApplicable, isSubdivisionTooDense } from '../../rhythm/grid';
import type { MetronomeState } from '../../types/metronome';
import { isDeepEqual } from '../../utils/isDeepEqual';
import { AppText } from '../common/AppText';
import { NotationSvg } from './NotationSvg';

interface SubdivisionStripProps {
  /** `state.bpm` decides whether the subdivisions are too dense to sound. */
  state: MetronomeState;
  width: number;
}

interface StripNotesProps {
  passage: GridPassage;
  width: number;
  height: number;
}

const STRIP_HEIGHT = 48;
const FEEL_LABEL_HEIGHT = 14;
const BEAT_CAPTION_WIDTH = 42;
const WARNING_WIDTH = 106;
const MIN_NOTES_WIDTH = 24;

// Passages are compared by value, so that dragging the tempo engraves nothing.
const StripNotes = memo(function StripNotes({
  passage,
  width,
  height,
}: StripNotesProps): ReactElement {
  return <NotationSvg drawing={createDrawing(layoutStrip(passage, width, height))} />;
}, isDeepEqual);

export function SubdivisionStrip({ state, width }: SubdivisionStripProps): ReactElement {
  const { t } = useTranslation();
  const { feel, subdivision, bpm } = state;

  const isTooDense = isSubdivisionTooDense(state, bpm);
  const barWidth = isTooDense ? width - WARNING_WIDTH : width;
  const beatWidth = isTooDense ? barWidth : width - BEAT_CAPTION_WIDTH;
  const passage = selectStripPassage(state, barWidth, beatWidth);

  // A shuffle is written out as triplets, so it needs no label.
  const hasFeelLabel = (feel === 'swing' || feel === 'bounce') && isFeelApplicable(subdivision);
  const label = isTooDense
    ? t('notation.tooDense')
    : t('notation.strip', { count: getGrid(state).subdivisionCount });

  return (
    <View accessible role="img" aria-label={label} style={[styles.strip, { width }]}>
      <View>
        {hasFeelLabel && (
          <AppText variant="captionBold" color="textMuted" maxScale={1} style={styles.feelLabel}>
            {t(`notation.feel.${feel}`)}
          </AppText>
        )}
        <StripNotes
          passage={passage}
          width={Math.max(MIN_NOTES_WIDTH, passage.isWholeBar ? barWidth : beatWidth)}
          height={hasFeelLabel ? STRIP_HEIGHT - FEEL_LABEL_HEIGHT : STRIP_HEIGHT}
        />
      </View>
      {(isTooDense || !passage.isWholeBar) && (
        <AppText
          variant="caption"
          color={isTooDense ? 'downbeat' : 'textMuted'}
          maxScale={1}
          numberOfLines={2}
          style={styles.caption}
        >
          {t(isTooDense ? 'notation.tooDense' : 'notation.oneBeat')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: STRIP_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  feelLabel: { fontSize: 11, lineHeight: FEEL_LABEL_HEIGHT },
  caption: { flex: 1, marginLeft: SPACING.xs },
});

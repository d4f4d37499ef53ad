import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSoundingBeat } from '../../../hooks/playback/useSoundingBeat';
import { useAppSelector } from '../../../state/hooks';
import { selectIsBarMuted } from '../../../state/slices/playbackSlice';
import type { AccentLevel } from '../../../types/metronome';
import type { BeatLayer } from '../../../types/timeline';
import { AppPressable } from '../../common/AppPressable';
import { BeatCell, type BeatTone } from './BeatCell';
import { getBeatTone } from './getBeatTone';

const MAX_WIDE_GAP_BEAT_COUNT = 8;
/** The extra margin before a group, in gaps. */
const GROUP_MARGIN_RATIO = 1.5;

interface BeatRowProps {
  layer: BeatLayer;
  levels: AccentLevel[];
  /** True for each beat that starts a group. */
  groupStartFlags?: boolean[];
  width: number;
  height: number;
  /** Makes each beat a button. */
  onBeatPress?: (beatIndex: number) => void;
}

export function BeatRow({
  layer,
  levels,
  groupStartFlags,
  width,
  height,
  onBeatPress,
}: BeatRowProps): ReactElement {
  const { t } = useTranslation();
  const soundingBeat = useSoundingBeat(layer);
  const isBarMuted = useAppSelector(selectIsBarMuted);
  const gap = levels.length > MAX_WIDE_GAP_BEAT_COUNT ? 2 : 5;

  function getTone(level: AccentLevel, beatIndex: number): BeatTone {
    if (isBarMuted) return 'silent';
    return layer === 'secondary' ? 'secondary' : getBeatTone(level, beatIndex);
  }

  return (
    <View style={[styles.row, { height, gap }]}>
      {levels.map((level, beatIndex) => {
        const slotStyle = [
          styles.slot,
          beatIndex > 0 && groupStartFlags?.[beatIndex] && { marginLeft: gap * GROUP_MARGIN_RATIO },
        ];
        const cell = (
          <BeatCell
            testID={`${layer}-beat-${beatIndex + 1}`}
            beatIndex={beatIndex}
            level={level}
            tone={getTone(level, beatIndex)}
            rowHeight={height}
            slotWidth={width / levels.length}
            soundingBeat={soundingBeat}
          />
        );
        return onBeatPress ? (
          <AppPressable
            key={beatIndex}
            aria-label={t(`home.beatLevels.${level}`, { beatNumber: beatIndex + 1 })}
            onPress={() => onBeatPress(beatIndex)}
            style={slotStyle}
          >
            {cell}
          </AppPressable>
        ) : (
          <View key={beatIndex} style={slotStyle}>
            {cell}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  slot: { flex: 1, justifyContent: 'flex-end' },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { useMetronomeSelector } from '../../hooks/metronome/useMetronomeSelector';
import { useSoundingBeat } from '../../hooks/playback/useSoundingBeat';
import { areMeterAccentsActive } from '../../rhythm/accentLevels';
import { isAccentPracticeOn } from '../../rhythm/accentPattern';
import { useAppDispatch } from '../../state/hooks';
import { cycleAccent } from '../../state/slices/metronomeSlice';
import { AppPressable } from '../common/AppPressable';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { BeatCell } from '../metronome/beats/BeatCell';
import { getBeatTone } from '../metronome/beats/getBeatTone';
import { CellGrid } from '../setup/CellGrid';
import { Notice } from '../setup/Notice';

const ROW_HEIGHT = 52;
const CELL_PADDING = 2.5;

export function BeatLevelsCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const soundingBeat = useSoundingBeat('primary');
  const levels = useMetronomeSelector((state) => state.accents);
  const areLevelsActive = useMetronomeSelector(areMeterAccentsActive);
  const isPracticeOn = useMetronomeSelector(isAccentPracticeOn);

  return (
    <Card>
      <ListRow
        tile="stats-chart"
        title={t('meter.levels.title')}
        description={t('meter.levels.description')}
      />
      {!areLevelsActive && (
        <Notice
          message={t(
            isPracticeOn ? 'meter.levels.replacedByPractice' : 'meter.levels.replacedByPolyrhythm',
          )}
        />
      )}
      <CellGrid minCellWidth={MIN_TARGET_SIZE}>
        {levels.map((level, beatIndex) => (
          <AppPressable
            key={beatIndex}
            aria-label={t(`home.beatLevels.${level}`, { beatNumber: beatIndex + 1 })}
            onPress={() => dispatch(cycleAccent(beatIndex))}
            style={styles.target}
          >
            <BeatCell
              testID={`level-beat-${beatIndex + 1}`}
              beatIndex={beatIndex}
              level={level}
              tone={getBeatTone(level, beatIndex)}
              rowHeight={ROW_HEIGHT}
              slotWidth={MIN_TARGET_SIZE}
              soundingBeat={soundingBeat}
            />
          </AppPressable>
        ))}
      </CellGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'flex-end',
    height: ROW_HEIGHT + 2 * CELL_PADDING,
    padding: CELL_PADDING,
  },
});

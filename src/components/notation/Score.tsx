import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { getScoreDrawing } from '../../notation/score/getScoreDrawing';
import { getStrokes } from '../../notation/score/strokes';
import { type BeatsPerSystem, getScoreGeometry } from '../../notation/scoreGeometry';
import { type Exercise, HANDS } from '../../types/exercise';
import { LetterHighlight } from './LetterHighlight';
import { NotationSvg } from './NotationSvg';
import { ScoreCursor } from './ScoreCursor';
import { describeSticking } from './describeSticking';

interface ScoreProps {
  exercise: Exercise;
  isSwapped: boolean;
  width: number;
  beatsPerSystem: BeatsPerSystem;
  /** The sounding tick in [0, PHRASE_TICKS), or null to hide the cursor. */
  cursorTick?: SharedValue<number | null>;
}

export const Score = memo(function Score({
  exercise,
  isSwapped,
  width,
  beatsPerSystem,
  cursorTick,
}: ScoreProps): ReactElement {
  const { t } = useTranslation();
  const geometry = useMemo(() => getScoreGeometry(width, beatsPerSystem), [width, beatsPerSystem]);
  const strokes = useMemo(() => getStrokes(exercise, isSwapped), [exercise, isSwapped]);

  return (
    <View
      accessible
      role="img"
      aria-label={describeSticking(exercise, isSwapped, t)}
      style={{ width }}
    >
      <NotationSvg drawing={getScoreDrawing(exercise, isSwapped, geometry)} />
      {cursorTick && (
        <>
          <ScoreCursor geometry={geometry} cursorTick={cursorTick} />
          {HANDS.map((hand) => (
            <LetterHighlight
              key={hand}
              hand={hand}
              strokes={strokes}
              geometry={geometry}
              cursorTick={cursorTick}
            />
          ))}
        </>
      )}
    </View>
  );
});

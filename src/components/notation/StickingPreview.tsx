import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { FONTS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { getPreviewStrokes } from '../../notation/score/strokes';
import type { Exercise } from '../../types/exercise';
import { getItemAt } from '../../utils/getItemAt';
import { getOppositeHand } from '../../utils/getOppositeHand';

interface StickingPreviewProps {
  exercise: Exercise;
}

const FONT_SIZE = 14;
const GRACE_FONT_SIZE = 10;
const LINE_HEIGHT = 18;

/** The opening letters of an exercise. A screen reader skips them and hears the score instead. */
export const StickingPreview = memo(function StickingPreview({
  exercise,
}: StickingPreviewProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const figureStrokeCount = getItemAt(exercise.figures, 0).strokeCount;
  const handColors = { R: colors.text, L: colors.leftHand };

  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.letters,
        { fontSize: FONT_SIZE * fontScale, lineHeight: LINE_HEIGHT * fontScale },
      ]}
    >
      {getPreviewStrokes(exercise).map(({ tick, hand, graceCount }, index) => {
        const startsGroup = graceCount > 0 || index % figureStrokeCount === 0;
        const graceHand = getOppositeHand(hand);
        return (
          <Fragment key={tick}>
            {index > 0 && startsGroup && ' '}
            {graceCount > 0 && (
              <Text style={{ color: handColors[graceHand], fontSize: GRACE_FONT_SIZE * fontScale }}>
                {graceHand.repeat(graceCount)}
              </Text>
            )}
            <Text style={{ color: handColors[hand] }}>{hand}</Text>
          </Fragment>
        );
      })}
    </Text>
  );
});

const styles = StyleSheet.create({
  letters: { fontFamily: FONTS.numeral, letterSpacing: 1.1 },
});

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useAppDispatch } from '../../state/hooks';
import { toggleAccentCell } from '../../state/slices/metronomeSlice';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { AccentMark } from '../metronome/beats/AccentMark';
import { getCountSyllable } from './getCountSyllable';

/** The notes of a longer tuplet span several rows, so they are numbered. */
const MAX_DOTTED_NOTE_COUNT = 7;

interface AccentCellProps {
  cellIndex: number;
  subdivisionCount: number;
  isAccented: boolean;
}

export const AccentCell = memo(function AccentCell({
  cellIndex,
  subdivisionCount,
  isAccented,
}: AccentCellProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const beatIndex = Math.floor(cellIndex / subdivisionCount);
  const subdivisionIndex = cellIndex % subdivisionCount;
  const syllable = getCountSyllable(beatIndex, subdivisionIndex, subdivisionCount);
  const unaccentedColor = subdivisionIndex === 0 ? 'text' : 'textMuted';
  const color = isAccented ? 'onPrimary' : unaccentedColor;

  function renderLabel(): ReactElement {
    if (syllable !== null) {
      return (
        <AppText variant="numeralSmall" color={color} maxScale={1.15}>
          {syllable}
        </AppText>
      );
    }
    if (subdivisionCount > MAX_DOTTED_NOTE_COUNT) {
      return (
        <AppText variant="caption" color={color} maxScale={1.15}>
          {subdivisionIndex + 1}
        </AppText>
      );
    }
    return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
  }

  return (
    <AppPressable
      role="checkbox"
      aria-label={t('training.accent.cell', {
        beatNumber: beatIndex + 1,
        noteNumber: subdivisionIndex + 1,
      })}
      aria-checked={isAccented}
      onPress={() => dispatch(toggleAccentCell(cellIndex))}
      style={styles.target}
    >
      <View
        style={[styles.cell, { backgroundColor: colors[isAccented ? 'primary' : 'surfaceInset'] }]}
      >
        {isAccented && <AccentMark size={14} color={color} />}
        {renderLabel()}
      </View>
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  target: { padding: 2 },
  cell: { alignItems: 'center', justifyContent: 'center', height: 42, borderRadius: RADIUS.tile },
  dot: { width: 6, height: 6, marginVertical: 7, borderRadius: RADIUS.pill },
});

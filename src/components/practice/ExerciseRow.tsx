import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useLanguage } from '../../hooks/useLanguage';
import type { Exercise } from '../../types/exercise';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { useSurfaceStyle } from '../common/Card';
import { Tile } from '../common/Tile';
import { StickingPreview } from '../notation/StickingPreview';
import { SuggestedTempo } from './SuggestedTempo';

// List widths at the standard text size.
const MIN_WIDTH_WITH_TILE = 280;
const MIN_WIDTH_WITH_TEMPO = 340;

interface ExerciseRowProps {
  exercise: Exercise;
  listWidth: number;
  isSelected: boolean;
  onSelect: (exerciseId: string) => void;
}

export const ExerciseRow = memo(function ExerciseRow({
  exercise,
  listWidth,
  isSelected,
  onSelect,
}: ExerciseRowProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const surfaceStyle = useSurfaceStyle();
  const title = exercise.title[useLanguage()];

  return (
    <AppPressable
      aria-label={title}
      aria-selected={isSelected}
      onPress={() => onSelect(exercise.id)}
      style={[
        styles.row,
        surfaceStyle,
        { borderColor: isSelected ? colors.primary : colors.surface },
      ]}
    >
      {listWidth >= MIN_WIDTH_WITH_TILE * fontScale && <Tile content={exercise.order} />}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <StickingPreview exercise={exercise} />
      </View>
      {listWidth >= MIN_WIDTH_WITH_TEMPO * fontScale && (
        <SuggestedTempo bpm={exercise.suggestedBpm} />
      )}
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.row,
  },
  text: { flex: 1 },
});

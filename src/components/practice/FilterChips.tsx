import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { ExerciseFilter } from '../../hooks/practice/useFilteredExercises';
import { usePracticeLayout } from '../../hooks/practice/usePracticeLayout';
import { useLayout } from '../../hooks/useLayout';
import type { Exercise } from '../../types/exercise';
import { Chip } from '../common/Chip';

const FILTERS: readonly ExerciseFilter[] = ['all', 'rudiments', 'favorites'];
const MIN_REGULAR_WIDTH = 370;

interface FilterChipsProps {
  value: ExerciseFilter;
  exercisesByFilter: Record<ExerciseFilter, readonly Exercise[]>;
  onChange: (filter: ExerciseFilter) => void;
}

export function FilterChips({
  value,
  exercisesByFilter,
  onChange,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { isTwoColumn, listWidth, cardPaneWidth } = usePracticeLayout();
  const { isLargeText } = useLayout();
  const isNarrow = (isTwoColumn ? listWidth : cardPaneWidth) < MIN_REGULAR_WIDTH;

  return (
    <View
      role="radiogroup"
      aria-label={t('practice.filterLabel')}
      style={[styles.row, isLargeText && styles.largeTextRow]}
    >
      {FILTERS.map((filter) => {
        const label = t(`practice.filters.${filter}`, { total: exercisesByFilter[filter].length });
        const icon = filter === 'favorites' ? 'star' : undefined;
        return (
          <Chip
            key={filter}
            aria-label={label}
            label={isNarrow && icon ? '' : label}
            icon={icon}
            textVariant={isNarrow ? 'captionBold' : 'label'}
            style={isNarrow && styles.narrowChip}
            background="surface"
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingLeft: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  narrowChip: { paddingHorizontal: SPACING.sm },
  largeTextRow: { paddingRight: SPACING.lg },
});

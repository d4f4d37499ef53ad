import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { ExerciseFilter } from '../../hooks/useFilteredExercises';
import type { Exercise } from '../../types/exercise';
import { Chip } from '../common/Chip';

const FILTERS: readonly ExerciseFilter[] = ['all', 'rudiments', 'favorites'];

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

  return (
    <View role="radiogroup" aria-label={t('practice.filterLabel')} style={styles.row}>
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={t(`practice.filters.${filter}`, { total: exercisesByFilter[filter].length })}
          icon={filter === 'favorites' ? 'star' : undefined}
          background="surface"
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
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
});

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { groupByCategory } from '../../../data/groupByCategory';
import { searchExercises } from '../../../data/searchExercises';
import { useLanguage } from '../../../hooks/useLanguage';
import { useAppStore } from '../../../state/hooks';
import { selectRecentExercises } from '../../../state/log/logSelectors';
import type { Exercise } from '../../../types/exercise';
import { AppPressable } from '../../common/AppPressable';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { EmptyState } from '../../common/EmptyState';
import { Icon } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import { SectionHeader } from '../../common/SectionHeader';
import { SHEET_CONTENT_STYLE } from '../../common/SheetScrollView';
import { TextField } from '../../common/TextField';
import { CardSegment } from '../CardSegment';

interface ExercisePickerProps {
  selectedExerciseId?: string;
  onSelect: (exercise: Exercise) => void;
}

export function ExercisePicker({
  selectedExerciseId,
  onSelect,
}: ExercisePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const store = useAppStore();
  const [recentExercises] = useState(() => selectRecentExercises(store.getState()));
  const [query, setQuery] = useState('');

  const sections = [
    { key: 'recent', title: t('log.picker.recent'), data: query === '' ? recentExercises : [] },
    ...groupByCategory(searchExercises(query)).map(({ category, exercises }) => ({
      key: category.id,
      title: category.title[language],
      data: exercises,
    })),
  ].filter((section) => section.data.length > 0);

  return (
    <SectionList
      sections={sections}
      initialNumToRender={16}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SHEET_CONTENT_STYLE}
      ListHeaderComponent={
        <Card style={styles.searchCard}>
          <TextField
            label={t('log.picker.search')}
            placeholder={t('log.picker.searchPlaceholder')}
            value={query}
            autoCapitalize="none"
            returnKeyType="search"
            onChangeText={setQuery}
          />
        </Card>
      }
      ListEmptyComponent={
        <EmptyState icon="search" message={t('log.picker.noMatch')}>
          <Button
            label={t('log.picker.clearSearch')}
            variant="tonal"
            onPress={() => setQuery('')}
          />
        </EmptyState>
      }
      renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
      renderItem={({ item: exercise, index, section }) => {
        const isSelected = exercise.id === selectedExerciseId;
        return (
          <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
            <AppPressable
              role="radio"
              aria-label={exercise.title[language]}
              aria-checked={isSelected}
              onPress={() => onSelect(exercise)}
              style={styles.row}
            >
              <ListRow
                tile={exercise.order}
                title={exercise.title[language]}
                trailing={isSelected && <Icon name="checkmark" color="primary" />}
              />
            </AppPressable>
          </CardSegment>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  searchCard: { paddingVertical: SPACING.md },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});

import { StackActions } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { CategorySection } from '../components/practice/CategorySection';
import { ExerciseBrowser } from '../components/practice/ExerciseBrowser';
import { ExerciseCardList } from '../components/practice/ExerciseCardList';
import { FavoritesNotice } from '../components/practice/FavoritesNotice';
import { FilterChips } from '../components/practice/FilterChips';
import { SPACING } from '../constants/theme';
import { EXERCISES } from '../data/exerciseLibrary';
import { useCardSelection } from '../hooks/practice/useCardSelection';
import { type ExerciseFilter, useFilteredExercises } from '../hooks/practice/useFilteredExercises';
import { usePracticeLayout } from '../hooks/practice/usePracticeLayout';
import { useAppNavigation } from '../hooks/useAppNavigation';

const APPLIED_EXERCISES = EXERCISES.filter(({ isRudiment }) => !isRudiment);

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isTwoColumn } = usePracticeLayout();
  const exercisesByFilter = useFilteredExercises();
  const [filter, setFilter] = useState<ExerciseFilter>('all');
  const { selectedId, isPlayingCardVisible, selectCard, setVisibleIds } = useCardSelection();
  const exercises = exercisesByFilter[filter];
  const isFavoritesFilter = filter === 'favorites';

  // One column has no card beside its categories, so rotating to it opens the selected card.
  const openSelectedCard = useEffectEvent(() => {
    const exercise = exercises.find(({ id }) => id === selectedId);
    if (!exercise || isFavoritesFilter || navigation.getState().index > 0) return;
    navigation.dispatch(
      StackActions.push('Category', { categoryId: exercise.category, exerciseId: exercise.id }),
    );
  });
  useEffect(() => {
    if (!isTwoColumn) openSelectedCard();
  }, [isTwoColumn]);

  const header = (
    <>
      <ScreenHeader title={t('practice.title')} />
      <FilterChips value={filter} exercisesByFilter={exercisesByFilter} onChange={setFilter} />
    </>
  );
  const notice = isFavoritesFilter && (
    <FavoritesNotice isEmpty={exercises.length === 0} onShowAll={() => setFilter('all')} />
  );

  if (isTwoColumn) {
    return (
      <ExerciseBrowser
        exercises={exercises}
        selectedId={selectedId}
        onSelect={selectCard}
        header={header}
        notice={notice}
      />
    );
  }
  return (
    <Screen isSourceVisible={isFavoritesFilter && isPlayingCardVisible}>
      {header}
      {isFavoritesFilter ? (
        <ExerciseCardList
          exercises={exercises}
          initialExerciseId={selectedId}
          header={<View style={styles.notice}>{notice}</View>}
          onVisibleIdsChange={setVisibleIds}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.categories}>
          <CategorySection
            title={t('practice.rudiments')}
            exercises={exercisesByFilter.rudiments}
          />
          {filter === 'all' && (
            <CategorySection title={t('practice.applied')} exercises={APPLIED_EXERCISES} />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  categories: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  notice: { paddingVertical: SPACING.xs },
});

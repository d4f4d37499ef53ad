import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactElement, useMemo } from 'react';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ExerciseBrowser } from '../components/practice/ExerciseBrowser';
import { ExerciseCardList } from '../components/practice/ExerciseCardList';
import { CATEGORIES, EXERCISES } from '../data/exerciseLibrary';
import { useCardSelection } from '../hooks/practice/useCardSelection';
import { usePracticeLayout } from '../hooks/practice/usePracticeLayout';
import { useLanguage } from '../hooks/useLanguage';
import type { PracticeStackParams } from '../types/navigation';

export function CategoryScreen({
  navigation,
  route,
}: StackScreenProps<PracticeStackParams, 'Category'>): ReactElement {
  const { categoryId, exerciseId } = route.params;
  const language = useLanguage();
  const { isTwoColumn } = usePracticeLayout();
  const exercises = useMemo(
    () => EXERCISES.filter(({ category }) => category === categoryId),
    [categoryId],
  );
  const { selectedId, isPlayingCardVisible, selectCard, setVisibleIds } = useCardSelection(
    exerciseId ?? exercises[0]?.id,
  );
  const title = CATEGORIES.find(({ id }) => id === categoryId)?.title[language] ?? '';
  const header = <ScreenHeader title={title} onBack={() => navigation.popTo('Practice')} />;

  if (isTwoColumn) {
    return (
      <ExerciseBrowser
        exercises={exercises}
        selectedId={selectedId}
        onSelect={selectCard}
        header={header}
      />
    );
  }
  return (
    <Screen isSourceVisible={isPlayingCardVisible}>
      {header}
      <ExerciseCardList
        exercises={exercises}
        initialExerciseId={selectedId}
        onVisibleIdsChange={setVisibleIds}
      />
    </Screen>
  );
}

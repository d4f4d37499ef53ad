import type { Exercise } from '../../types/exercise';
import { useAppNavigation } from '../useAppNavigation';

/** Returns a function that shows an exercise's card, from any tab or sheet. */
export function useOpenExerciseCard(): (exercise: Exercise) => void {
  const navigation = useAppNavigation();

  return (exercise) => {
    const params = { categoryId: exercise.category, exerciseId: exercise.id };
    // Replaces the tab's stack, because a category that is already open keeps its scroll position.
    const state = {
      routes: [{ name: 'Practice' as const }, { name: 'Category' as const, params }],
    };
    navigation.navigate('Tabs', { screen: 'PracticeTab', params: { state } }, { pop: true });
  };
}

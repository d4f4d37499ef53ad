import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View, type ViewToken } from 'react-native';
import { SPACING } from '../../constants/theme';
import { CARD_MARGIN, usePracticeLayout } from '../../hooks/practice/usePracticeLayout';
import type { Exercise } from '../../types/exercise';
import { ExerciseCard } from './ExerciseCard';

const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 30 };

interface ExerciseCardListProps {
  exercises: readonly Exercise[];
  /** The card to open at. Later changes do not move the list. */
  initialExerciseId?: string;
  header?: ReactElement;
  onVisibleIdsChange: (exerciseIds: string[]) => void;
}

export function ExerciseCardList({
  exercises,
  initialExerciseId,
  header,
  onVisibleIdsChange,
}: ExerciseCardListProps): ReactElement {
  const { cardPaneWidth, cardLayout } = usePracticeLayout();
  const listRef = useRef<FlatList<Exercise>>(null);
  const [initialIndex] = useState(() =>
    Math.max(
      0,
      exercises.findIndex(({ id }) => id === initialExerciseId),
    ),
  );

  useEffect(() => {
    if (initialIndex > 0) listRef.current?.scrollToIndex({ index: initialIndex, animated: false });
  }, [initialIndex]);

  const reportVisibleItems = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      onVisibleIdsChange(viewableItems.map(({ key }) => key)),
    [onVisibleIdsChange],
  );

  return (
    <FlatList
      ref={listRef}
      data={exercises}
      renderItem={({ item }) => <ExerciseCard exercise={item} layout={cardLayout} />}
      ListHeaderComponent={header}
      // Cards differ in height, so those above the initial one must be measured to scroll to it.
      initialNumToRender={initialIndex + 1}
      onScrollToIndexFailed={({ index }) =>
        requestAnimationFrame(() => listRef.current?.scrollToIndex({ index, animated: false }))
      }
      maxToRenderPerBatch={1}
      windowSize={5}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={reportVisibleItems}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={CardSeparator}
      contentContainerStyle={[styles.content, { width: cardPaneWidth }]}
    />
  );
}

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', paddingHorizontal: CARD_MARGIN, paddingBottom: SPACING.lg },
  separator: { height: CARD_MARGIN },
});

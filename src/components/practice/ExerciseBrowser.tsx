import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, SectionList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { groupByCategory } from '../../data/groupByCategory';
import { usePlayingExerciseId } from '../../hooks/playback/usePlayingExerciseId';
import { CARD_MARGIN, usePracticeLayout } from '../../hooks/practice/usePracticeLayout';
import { useLanguage } from '../../hooks/useLanguage';
import type { Exercise } from '../../types/exercise';
import { DeferredMount } from '../common/DeferredMount';
import { Screen } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { ExerciseCard } from './ExerciseCard';
import { ExerciseProgress } from './ExerciseProgress';
import { ExerciseRow } from './ExerciseRow';

interface ExerciseBrowserProps {
  exercises: readonly Exercise[];
  /** The first exercise is shown when this is not among `exercises`. */
  selectedId: string | undefined;
  onSelect: (exerciseId: string) => void;
  header: ReactElement;
  /** An empty or error state, above the card. */
  notice?: ReactNode;
}

/** The two-column screen: the list on the left and one card on the right. */
export function ExerciseBrowser({
  exercises,
  selectedId,
  onSelect,
  header,
  notice,
}: ExerciseBrowserProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { listWidth, cardPaneWidth, cardLayout } = usePracticeLayout();
  const playingId = usePlayingExerciseId();
  const selectedExercise = exercises.find(({ id }) => id === selectedId) ?? exercises[0];

  return (
    <Screen isSourceVisible={playingId !== undefined && playingId === selectedExercise?.id}>
      <View style={styles.columns}>
        <View style={{ width: listWidth }}>
          {!cardLayout.isCompact && header}
          <SectionList
            sections={groupByCategory(exercises).map((group) => ({
              ...group,
              key: group.category.id,
              data: group.exercises,
            }))}
            ListHeaderComponent={cardLayout.isCompact ? header : null}
            ListHeaderComponentStyle={styles.listHeader}
            renderSectionHeader={({ section }) => (
              <SectionHeader
                title={section.category.title[language]}
                detail={t('practice.exerciseCount', { count: section.data.length })}
              />
            )}
            renderItem={({ item }) => (
              <ExerciseRow
                exercise={item}
                listWidth={listWidth}
                isSelected={item === selectedExercise}
                onSelect={onSelect}
              />
            )}
            stickySectionHeadersEnabled={false}
            maxToRenderPerBatch={5}
            windowSize={5}
            contentContainerStyle={styles.list}
          />
        </View>
        <View style={{ width: cardPaneWidth }}>
          <ScrollView
            key={selectedExercise?.id}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.cardPane, !selectedExercise && styles.emptyCardPane]}
          >
            {notice}
            {selectedExercise && <ExerciseCard exercise={selectedExercise} layout={cardLayout} />}
            {selectedExercise && !cardLayout.isCompact && (
              <DeferredMount>
                <ExerciseProgress
                  exerciseId={selectedExercise.id}
                  width={cardPaneWidth - 2 * CARD_MARGIN}
                />
              </DeferredMount>
            )}
          </ScrollView>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  list: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingBottom: SPACING.sm },
  listHeader: { marginLeft: -SPACING.lg, marginRight: -SPACING.xs },
  emptyCardPane: { flexGrow: 1, justifyContent: 'center' },
  cardPane: { gap: SPACING.md, padding: CARD_MARGIN },
});

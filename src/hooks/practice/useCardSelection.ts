import { useCallback, useState } from 'react';
import { usePlayingExerciseId } from '../playback/usePlayingExerciseId';

interface CardSelection {
  /** The visible card that is playing, or else the first visible card. */
  selectedId: string | undefined;
  isPlayingCardVisible: boolean;
  /** For the two-column layout, which shows one card. */
  selectCard: (exerciseId: string) => void;
  /** For the scrolling list of cards. */
  setVisibleIds: (exerciseIds: string[]) => void;
}

/** Tracks the card that the user is on, so that both layouts show it after a rotation. */
export function useCardSelection(initialId?: string): CardSelection {
  const playingId = usePlayingExerciseId();
  const [visibleIds, setVisibleIds] = useState(initialId === undefined ? [] : [initialId]);
  const selectCard = useCallback((exerciseId: string) => setVisibleIds([exerciseId]), []);
  const isPlayingCardVisible = playingId !== undefined && visibleIds.includes(playingId);

  return {
    selectedId: isPlayingCardVisible ? playingId : visibleIds[0],
    isPlayingCardVisible,
    selectCard,
    setVisibleIds,
  };
}

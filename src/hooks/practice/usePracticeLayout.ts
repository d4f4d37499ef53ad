import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_COLUMN_WIDTH, SPACING } from '../../constants/theme';
import { type BeatsPerSystem, getScoreHeight } from '../../notation/scoreGeometry';
import { useLayout } from '../useLayout';

/** The margin around a card, and the margin between a card's edge and its score. */
export const CARD_MARGIN = SPACING.md;
const SCORE_MARGIN = 10;

const LIST_WIDTH_RATIOS = { phone: 0, phoneLandscape: 0.4, tablet: 0.35 };
const MAX_LIST_WIDTH = 400;
const MAX_CARD_PANE_WIDTH = 960;
/** A narrower score is illegible with both bars on one system. */
const MIN_ONE_SYSTEM_WIDTH = 480;
/** A wider score has large letters even with a whole bar on each system. */
const MIN_LARGE_LETTER_WIDTH = 680;
/** The height that a compact card needs for its title, Play and the safe area. */
const COMPACT_CONTROLS_HEIGHT = 170;

export interface CardLayout {
  scoreWidth: number;
  beatsPerSystem: BeatsPerSystem;
  /** True in a low window, where the explanation goes last to keep the score and Play in view. */
  isCompact: boolean;
}

interface PracticeLayout {
  isTwoColumn: boolean;
  listWidth: number;
  cardPaneWidth: number;
  cardLayout: CardLayout;
}

export function usePracticeLayout(): PracticeLayout {
  const { height } = useWindowDimensions();
  const { sizeClass, contentWidth, isLargeText } = useLayout();
  const isTwoColumn = sizeClass !== 'phone';
  const isCompact = sizeClass === 'phoneLandscape';
  const listWidth = Math.min(
    Math.round(contentWidth * LIST_WIDTH_RATIOS[sizeClass]),
    MAX_LIST_WIDTH,
  );
  const cardPaneWidth = Math.min(
    contentWidth - listWidth,
    isTwoColumn ? MAX_CARD_PANE_WIDTH : MAX_COLUMN_WIDTH,
  );
  const scoreWidth = cardPaneWidth - 2 * (CARD_MARGIN + SCORE_MARGIN);

  function getBeatsPerSystem(): BeatsPerSystem {
    if (!isCompact) return isLargeText && scoreWidth < MIN_LARGE_LETTER_WIDTH ? 2 : 4;
    const isTooHigh = getScoreHeight(scoreWidth, 4) > height - COMPACT_CONTROLS_HEIGHT;
    return isTooHigh && scoreWidth >= MIN_ONE_SYSTEM_WIDTH ? 8 : 4;
  }

  const beatsPerSystem = getBeatsPerSystem();
  const cardLayout = useMemo(
    () => ({ scoreWidth, beatsPerSystem, isCompact }),
    [scoreWidth, beatsPerSystem, isCompact],
  );
  return { isTwoColumn, listWidth, cardPaneWidth, cardLayout };
}

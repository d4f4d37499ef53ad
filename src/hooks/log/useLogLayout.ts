import { MAX_COLUMN_WIDTH, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useLayout } from '../useLayout';

/** At a text scale of 1. */
const MIN_TWO_COLUMN_WIDTH = 660;
const MAX_TWO_COLUMN_WIDTH = 1080;
const OVERVIEW_WIDTH_RATIO = 0.44;
const MIN_WIDTH_WITH_TILES = 370;

interface LogLayout {
  isTwoColumn: boolean;
  pageWidth: number;
  /** The width of the cards above or beside the list. */
  overviewWidth: number;
  /** False when a row's title needs the room of its tile. */
  hasRowTiles: boolean;
}

export function useLogLayout(): LogLayout {
  const { contentWidth, isLargeText } = useLayout();
  const { fontScale } = useTheme();
  const isTwoColumn = contentWidth >= MIN_TWO_COLUMN_WIDTH * Math.max(1, fontScale);
  const pageWidth = Math.min(contentWidth, isTwoColumn ? MAX_TWO_COLUMN_WIDTH : MAX_COLUMN_WIDTH);

  return {
    isTwoColumn,
    pageWidth,
    overviewWidth: isTwoColumn
      ? Math.round(pageWidth * OVERVIEW_WIDTH_RATIO)
      : pageWidth - 2 * SPACING.lg,
    hasRowTiles: !isLargeText && contentWidth >= MIN_WIDTH_WITH_TILES,
  };
}

import { MAX_COLUMN_WIDTH, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useLayout } from './useLayout';

/** At a text scale of 1. */
const MIN_TWO_COLUMN_WIDTH = 660;
const MAX_TWO_COLUMN_WIDTH = 1080;
const OVERVIEW_WIDTH_RATIO = 0.44;

interface LogLayout {
  isTwoColumn: boolean;
  pageWidth: number;
  /** The width of the cards above or beside the list. */
  overviewWidth: number;
}

export function useLogLayout(): LogLayout {
  const { contentWidth } = useLayout();
  const { fontScale } = useTheme();

  if (contentWidth >= MIN_TWO_COLUMN_WIDTH * Math.max(1, fontScale)) {
    const pageWidth = Math.min(contentWidth, MAX_TWO_COLUMN_WIDTH);
    const overviewWidth = Math.round(pageWidth * OVERVIEW_WIDTH_RATIO);
    return { isTwoColumn: true, pageWidth, overviewWidth };
  }
  const pageWidth = Math.min(contentWidth, MAX_COLUMN_WIDTH);
  return { isTwoColumn: false, pageWidth, overviewWidth: pageWidth - 2 * SPACING.lg };
}

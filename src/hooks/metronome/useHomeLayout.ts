import { useWindowDimensions } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useLayout } from '../useLayout';

const MAX_COMPACT_HEIGHT = 700;
/** The window height that two columns fill, with the tab bar and safe areas. */
const FULL_TWO_COLUMN_HEIGHT = 780;
const MAX_WIDTH = { oneColumn: 820, twoColumns: 1240 };

interface HomeLayout {
  isTwoColumn: boolean;
  /** True in a short window, where rows are lower to leave room for the dial. */
  isCompact: boolean;
  hasSetupCards: boolean;
  areBadgesBelowDial: boolean;
  /** The margin around and between the columns. */
  gutter: number;
  columnWidth: number;
  /** Centres two columns in a high window. */
  verticalMargin: number;
  beatRowHeight: number;
  minDialSize: number;
}

export function useHomeLayout(): HomeLayout {
  const { width, height } = useWindowDimensions();
  const { sizeClass, contentWidth, isLargeText } = useLayout();
  const isTablet = sizeClass === 'tablet';
  const isTwoColumn = sizeClass !== 'phone' && width > height;
  const isCompact = height < MAX_COMPACT_HEIGHT;
  const gutter = isTablet ? SPACING.xl : SPACING.lg;
  const phoneBeatRowHeight = isCompact ? 44 : 58;

  return {
    isTwoColumn,
    isCompact,
    hasSetupCards: isTablet || isLargeText,
    areBadgesBelowDial: sizeClass !== 'phoneLandscape',
    gutter,
    columnWidth: isTwoColumn
      ? (Math.min(contentWidth, MAX_WIDTH.twoColumns) - 3 * gutter) / 2
      : Math.min(contentWidth, MAX_WIDTH.oneColumn) - 2 * gutter,
    verticalMargin:
      isTwoColumn && !isLargeText ? Math.max(0, height - FULL_TWO_COLUMN_HEIGHT) / 2 : 0,
    beatRowHeight: isTablet ? 104 : phoneBeatRowHeight,
    minDialSize: isLargeText && !isCompact ? 250 : 150,
  };
}

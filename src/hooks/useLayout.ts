import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_RAIL_WIDTH } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

const MAX_PHONE_LANDSCAPE_HEIGHT = 520;
const MIN_TABLET_WIDTH = 720;
const MAX_SHEET_WIDTH = 560;
const MIN_LARGE_TEXT_SCALE = 1.3;

/** `tablet` includes desktop windows. */
export type SizeClass = 'phone' | 'phoneLandscape' | 'tablet';

interface Layout {
  sizeClass: SizeClass;
  /** The width that a tab's screen has, without safe areas and the side tab bar. */
  contentWidth: number;
  sheetWidth: number;
  /** True when rows should stack to make room for their text. */
  isLargeText: boolean;
}

function getSizeClass(width: number, height: number): SizeClass {
  if (width > height && height <= MAX_PHONE_LANDSCAPE_HEIGHT) return 'phoneLandscape';
  return width >= MIN_TABLET_WIDTH ? 'tablet' : 'phone';
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { fontScale } = useTheme();
  const sizeClass = getSizeClass(width, height);
  const safeWidth = width - insets.left - insets.right;
  const railWidth = sizeClass === 'phoneLandscape' ? TAB_RAIL_WIDTH : 0;

  return {
    sizeClass,
    contentWidth: safeWidth - railWidth,
    sheetWidth: Math.min(safeWidth, MAX_SHEET_WIDTH),
    isLargeText: fontScale >= MIN_LARGE_TEXT_SCALE,
  };
}

import Ionicons from '@expo/vector-icons/Ionicons';
import barlowSemiBold from '@expo-google-fonts/barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold.ttf';
import zenKakuMedium from '@expo-google-fonts/zen-kaku-gothic-new/500Medium/ZenKakuGothicNew_500Medium.ttf';
import zenKakuBold from '@expo-google-fonts/zen-kaku-gothic-new/700Bold/ZenKakuGothicNew_700Bold.ttf';
import { FONTS } from './theme';

/** Single files are imported because each package's index would bundle every weight. */
export const FONT_ASSETS = {
  ...Ionicons.font,
  [FONTS.medium]: zenKakuMedium,
  [FONTS.bold]: zenKakuBold,
  [FONTS.numeral]: barlowSemiBold,
};

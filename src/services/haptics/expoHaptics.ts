import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { Haptics, ImpactStrength } from './Haptics';

const IMPACT_STYLES: Record<ImpactStrength, ImpactFeedbackStyle> = {
  light: ImpactFeedbackStyle.Light,
  medium: ImpactFeedbackStyle.Medium,
  heavy: ImpactFeedbackStyle.Heavy,
};

export const expoHaptics: Haptics = {
  playImpact(strength) {
    // A device without a vibration motor must keep playing without an error on every beat.
    impactAsync(IMPACT_STYLES[strength]).catch(() => undefined);
  },
};

export type ImpactStrength = 'light' | 'medium' | 'heavy';

export interface Haptics {
  /** Fails silently. */
  playImpact: (strength: ImpactStrength) => void;
}

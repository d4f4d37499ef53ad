import type { Hand, StrokeType } from './exercise';
import type { SoundSet } from './metronome';

/** `downbeat` is an accented first beat, pitched above other accents. */
export const CLICK_ROLES = ['downbeat', 'accent', 'beat', 'subdivision'] as const;
export type ClickRole = (typeof CLICK_ROLES)[number];

/**
 * Every sample is a single hit. Among the strokes, `flam` and `drag` are one grace stroke,
 * `buzz` is one bounce, and `roll` is one stroke of a measured double.
 */
export type SampleId =
  | `${SoundSet}-${ClickRole}`
  | `poly-${'downbeat' | 'beat'}`
  | 'countIn-stick'
  | `stroke-${StrokeType}-${Hand}`;

/** A layer sounds one sample at a time: each onset truncates the previous sample of its layer. */
export type SoundLayer = 'click' | 'poly' | 'stroke';

export interface SoundEvent {
  sampleId: SampleId;
  layer: SoundLayer;
  /** Linear. The highest gains of a timeline's layers sum to at most 1, so a mix cannot clip. */
  gain: number;
  onsetSeconds: number;
}

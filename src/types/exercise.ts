import type { LocalizedText } from './language';
import type { Meter } from './metronome';

export const HANDS = ['R', 'L'] as const;
export type Hand = (typeof HANDS)[number];

export const STROKE_TYPES = ['tap', 'accent', 'flam', 'drag', 'buzz', 'roll'] as const;
export type StrokeType = (typeof STROKE_TYPES)[number];

/** One main stroke. Its grace strokes are played by the other hand. */
export interface StrokeEvent {
  /** Ticks from the start of the phrase. */
  tick: number;
  durationTicks: number;
  hand: Hand;
  type: StrokeType;
  accent: boolean;
  graceCount: number;
  barIndex: number;
}

export interface Exercise {
  id: string;
  category: string;
  title: LocalizedText;
  explanation: LocalizedText;
  suggestedBpm: number;
  meter: Meter;
  events: StrokeEvent[];
  stickingText: string;
  isRudiment: boolean;
  rudimentNo: number | null;
  order: number;
}

export interface Category {
  id: string;
  title: LocalizedText;
  order: number;
}

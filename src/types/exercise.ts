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

/** One engraved note or rest. A note with slashes stands for several strokes. */
export interface WrittenNote {
  tick: number;
  /** Notes of this value in a whole note: 4 is a quarter note. */
  value: number;
  isDotted: boolean;
  isRest: boolean;
  slashCount: number;
  /** True when a tie joins this note to the next. */
  isTied: boolean;
}

/** Covers the notes in [startTick, endTick). */
export interface WrittenTuplet {
  startTick: number;
  endTick: number;
  numeral: number;
}

/** A repeated run of strokes. The figures of an exercise cover its events in order. */
export interface Figure {
  strokeCount: number;
  repeatCount: number;
  /** True when every second repetition swaps the hands. */
  isAlternating: boolean;
}

export interface Exercise {
  /** Stored in favourites and practice logs, so it never changes. */
  id: string;
  category: CategoryId;
  title: LocalizedText;
  explanation: LocalizedText;
  suggestedBpm: number;
  meter: Meter;
  events: StrokeEvent[];
  stickingText: string;
  isRudiment: boolean;
  rudimentNo: number | null;
  order: number;
  /** Strokes in each roll of a counted roll, such as 5 for the five stroke roll. */
  rollStrokeCount: number | null;
  figures: Figure[];
  notes: WrittenNote[];
  tuplets: WrittenTuplet[];
}

export type CategoryId =
  | 'roll'
  | 'diddle'
  | 'flam'
  | 'drag'
  | 'one-hand'
  | 'weak-hand-lead'
  | 'mirrored'
  | 'paradiddle-variation'
  | 'odd-tuplet'
  | 'herta'
  | 'speed-burst';

export interface Category {
  id: CategoryId;
  title: LocalizedText;
  description: LocalizedText;
  order: number;
}

export interface ExerciseLibrary {
  categories: Category[];
  exercises: Exercise[];
}

import type { CategoryId } from '../src/types/exercise';
import type { LocalizedText } from '../src/types/language';

/** docs/exercises.md gives the syntax of `rhythm` and `sticking`. */
export interface FigureSource {
  rhythm: string;
  sticking: string;
  /** Defaults to 1. */
  repeatCount?: number;
  /** Swaps the hands in every second repetition. */
  isAlternating?: boolean;
}

export interface ExerciseSource {
  /** Stored in favourites and practice logs, so it never changes. */
  id: string;
  rudimentNo?: number;
  title: LocalizedText;
  explanation: LocalizedText;
  suggestedBpm: number;
  /** Set for a counted roll, whose figure is then exactly one roll. */
  rollStrokeCount?: number;
  figures: FigureSource[];
}

export interface CategorySource {
  id: CategoryId;
  title: LocalizedText;
  description: LocalizedText;
  exercises: ExerciseSource[];
}

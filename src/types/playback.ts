export type PlaybackStatus = 'idle' | 'countIn' | 'playing';

export type PlaybackSource = { kind: 'metronome' } | { kind: 'exercise'; exerciseId: string };

/** The controls on one exercise card. */
export interface ExerciseOptions {
  bpm: number;
  isClickOn: boolean;
  isSwapped: boolean;
}

/** A reading of the audio clock and the `performance.now()` time at which it was true. */
export interface ClockAnchor {
  audioSeconds: number;
  monotonicMs: number;
}

/** A stretch of reference playback at one tempo. The count-in is not part of it. */
export interface PlayedInterval {
  exerciseId: string;
  bpm: number;
  durationSeconds: number;
}

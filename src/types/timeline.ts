import type { Exercise } from './exercise';
import type { AccentLevel, MetronomeState, SoundSet, Volumes } from './metronome';
import type { ExerciseOptions } from './playback';
import type { SoundEvent } from './sound';

/** `secondary` is polyrhythm layer B or the second meter of a polymeter. */
export type BeatLayer = 'primary' | 'secondary';

/** The bar that contains a beat or a point in time. */
export interface BarContext {
  /** Starts at 1 for the count-in, and again at 1 after it. */
  barNumber: number;
  isCountIn: boolean;
  /** True in a bar that click drop silences. */
  isMuted: boolean;
  /** The sounding tempo. It can be fractional after a modulation. */
  bpm: number;
}

export interface Beat extends BarContext {
  layer: BeatLayer;
  /** Zero-based index in the layer's own bar. */
  beatIndex: number;
  level: AccentLevel;
  onsetSeconds: number;
  durationSeconds: number;
}

export interface Position extends BarContext {
  /** Zero-based index of the primary layer's beat. */
  beatIndex: number;
  /** The elapsed part of that beat, in [0, 1). */
  beatFraction: number;
  /** When this bar's downbeat would have sounded had the whole bar been played at `bpm`. */
  barStartSeconds: number;
}

/** Each bar count includes the current bar, and is null when its trainer is off or finished. */
export interface TrainerProgress {
  /** Bars until click drop next mutes or unmutes. */
  dropBarsRemaining: number | null;
  buildBarsRemaining: number | null;
  nextBuildBpm: number | null;
  modulationBarsRemaining: number | null;
  isModulated: boolean;
}

/**
 * A pure mapping from audio clock seconds to sound and musical position. Second 0 is the first
 * beat, of the count-in if there is one. Only grace strokes have negative onsets.
 */
export interface Timeline {
  /** Returns the events with an onset in [startSeconds, endSeconds), ordered by onset. */
  getSoundEvents: (startSeconds: number, endSeconds: number) => SoundEvent[];
  /** Returns the beats that overlap [startSeconds, endSeconds), silent ones too, ordered by onset. */
  getBeats: (startSeconds: number, endSeconds: number) => Beat[];
  /** Returns the first position for a time before the timeline starts. */
  getPosition: (seconds: number) => Position;
}

/**
 * Where a metronome timeline starts, and all that it inherits from the playback before it.
 * Bar index 0 is bar 1, and count-in bars have negative indices.
 */
export interface TimelineOrigin {
  countInBars: number;
  /** Nothing sounds before this time, which can be in the middle of bar `barIndex`. */
  startSeconds: number;
  barIndex: number;
  /** When bar `barIndex` would have started had all of it been played at `bpm`. */
  barStartSeconds: number;
  bpm: number;
  /** Whether the bars before `dropStartBarIndex` are silent. */
  isMuted: boolean;
  isModulated: boolean;
  /** The bar on whose downbeat the secondary layer has its first beat. */
  polyStartBarIndex: number;
  /** The first bar that click drop counts. */
  dropStartBarIndex: number;
  /** The first bar that the build counts, or null once a modulation has ended it. */
  buildStartBarIndex: number | null;
  /** The first bar that the modulation counts. */
  modulationStartBarIndex: number;
}

export interface MetronomeTimeline extends Timeline {
  kind: 'metronome';
  state: MetronomeState;
  origin: TimelineOrigin;
  getTrainerProgress: (seconds: number) => TrainerProgress;
}

export interface ExerciseSetup extends ExerciseOptions {
  exercise: Exercise;
  soundSet: SoundSet;
  volumes: Volumes;
}

export interface ExerciseTimeline extends Timeline {
  kind: 'exercise';
  setup: ExerciseSetup;
  /** The count-in and the quarter notes that the strokes follow. */
  clickTimeline: MetronomeTimeline;
}

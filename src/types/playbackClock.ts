import type { ClockAnchor } from './playback';
import type { BarContext, Beat, BeatLayer, TrainerProgress } from './timeline';

/** The values of a playback that change at most once a bar, or with an edit. */
export interface BarProgress extends Omit<BarContext, 'bpm'> {
  /** Null for an exercise. */
  trainerProgress: TrainerProgress | null;
  /** The tempo that a build or modulation has reached. Null while the stored tempo applies. */
  trainerBpm: number | null;
}

/** What the UI thread needs to follow the audio clock until the next reading. */
export interface BeatWindow {
  /** Differs for each start, because each start resets the audio clock. */
  playbackId: number;
  /** Null for the metronome. */
  exerciseId: string | null;
  anchor: ClockAnchor;
  /** The current and upcoming beats of both layers, ordered by onset. */
  beats: Beat[];
}

export interface SoundingBeat extends Beat {
  /** Time since the beat's onset. */
  elapsedSeconds: number;
}

/** The position of a playback in one display frame. */
export interface DisplayFrame extends Pick<BeatWindow, 'playbackId' | 'exerciseId'> {
  audioSeconds: number;
  beats: Record<BeatLayer, SoundingBeat | null>;
  /** Ticks since an exercise began, over all its loops. Null for the metronome and a count-in. */
  elapsedTicks: number | null;
}

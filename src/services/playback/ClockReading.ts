import type { ClockAnchor } from '../../types/playback';
import type { Beat, ExerciseTimeline, MetronomeTimeline, Position } from '../../types/timeline';

export type PlaybackTimeline = MetronomeTimeline | ExerciseTimeline;

/** One reading of the audio clock, with what the sounding timeline holds at that time. */
export interface ClockReading {
  anchor: ClockAnchor;
  timeline: PlaybackTimeline;
  position: Position;
  /** The current and upcoming beats of both layers, ordered by onset. */
  beats: Beat[];
}

/** An output that is driven by the audio clock. */
export interface ClockConsumer {
  handleReading: (reading: ClockReading) => void;
  /** Ends the output and forgets the playback. Safe to call while stopped. */
  reset: () => void;
}

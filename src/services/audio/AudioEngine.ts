import type { ClockAnchor } from '../../types/playback';
import type { Unsubscribe } from '../../types/subscription';
import type { Timeline } from '../../types/timeline';

export type AudioEngineEvent =
  /** Sent about every 100 ms while sound plays. `timeline` is the one that is sounding. */
  | { type: 'clock'; anchor: ClockAnchor; timeline: Timeline }
  /** Playback ended without a call to `stopPlayback`. */
  | { type: 'failure'; error: Error }
  /** A sample failed to load, and the default set sounds in its place. */
  | { type: 'soundFallback' };

/**
 * Returns the timeline that continues the sounding one from `changeSeconds`, on the same clock.
 * Only grace strokes may precede that time. The engine calls the factory again, with a later time,
 * when it has to retry the switch.
 */
export type TimelineFactory = (changeSeconds: number) => Timeline;

export interface AudioEngine {
  /** Stops any current playback and plays `timeline` from its start. */
  startPlayback: (timeline: Timeline) => void;
  /** Switches timeline at a time the engine chooses. Cancels a replacement that is pending. */
  replaceTimeline: (createTimeline: TimelineFactory) => void;
  stopPlayback: () => void;
  /** Returns the audio clock, or null while nothing is sounding. */
  getCurrentSeconds: () => number | null;
  subscribe: (listener: (event: AudioEngineEvent) => void) => Unsubscribe;
}

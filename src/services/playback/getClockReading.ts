import type { ClockAnchor } from '../../types/playback';
import { clampToRange } from '../../utils/range';
import type { ClockReading, PlaybackTimeline } from './ClockReading';

/** Keeps the beat that began just before this reading, for a display frame that precedes it. */
const LOOKBEHIND_SECONDS = 0.05;
/** The minimum spans two clock events. The maximum keeps the display moving through a JS stall. */
const LOOKAHEAD_RANGE_SECONDS = { min: 0.25, max: 3 };
/** Each reading is copied to the UI thread, so dense beats get a shorter lookahead. */
const TARGET_BEAT_COUNT = 24;

export function getClockReading(timeline: PlaybackTimeline, anchor: ClockAnchor): ClockReading {
  const { audioSeconds } = anchor;
  const sampleSeconds = LOOKAHEAD_RANGE_SECONDS.min;
  const beatsPerSecond =
    timeline.getBeats(audioSeconds, audioSeconds + sampleSeconds).length / sampleSeconds;
  const lookaheadSeconds = clampToRange(
    TARGET_BEAT_COUNT / beatsPerSecond,
    LOOKAHEAD_RANGE_SECONDS,
  );
  return {
    anchor,
    timeline,
    position: timeline.getPosition(audioSeconds),
    beats: timeline.getBeats(audioSeconds - LOOKBEHIND_SECONDS, audioSeconds + lookaheadSeconds),
  };
}

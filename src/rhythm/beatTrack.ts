import type { AccentLevel, MetronomeState } from '../types/metronome';
import type { Beat, BeatLayer, TimelineOrigin } from '../types/timeline';
import { getItemAt } from '../utils/getItemAt';
import { getPrimaryLevels, getSecondaryLevels } from './accentLevels';
import { isBarMuted } from './clickDrop';
import { getSixteenthCount } from './poly';
import type { TempoMap } from './tempoMap';
import { isBefore, snapSeconds, TIME_TOLERANCE_SECONDS } from './timeTolerance';

/** The beats of one layer. */
interface BeatTrack {
  /** Returns the beat that contains `seconds`, or the first beat for an earlier time. */
  getBeatAt: (seconds: number) => Beat;
  /** Returns the beats that overlap [startSeconds, endSeconds). */
  getBeats: (startSeconds: number, endSeconds: number) => Beat[];
}

/**
 * `beatCount` even beats span `barCount` primary bars. Both are integers, so a beat that falls on
 * a barline has an exact bar position.
 */
interface TrackLayout {
  startBarIndex: number;
  beatCount: number;
  barCount: number;
  levels: AccentLevel[];
}

function getTrackLayout(
  layer: BeatLayer,
  state: MetronomeState,
  origin: TimelineOrigin,
): TrackLayout {
  if (layer === 'primary') {
    const levels = getPrimaryLevels(state);
    return { startBarIndex: origin.barIndex, beatCount: levels.length, barCount: 1, levels };
  }
  const levels = getSecondaryLevels(state);
  const startBarIndex = origin.polyStartBarIndex;
  if (state.poly.mode === 'rhythm') {
    return { startBarIndex, beatCount: levels.length, barCount: 1, levels };
  }
  return {
    startBarIndex,
    beatCount: levels.length * getSixteenthCount(state),
    barCount: getSixteenthCount(state.poly.meter2),
    levels,
  };
}

export function createBeatTrack(
  layer: BeatLayer,
  state: MetronomeState,
  origin: TimelineOrigin,
  tempoMap: TempoMap,
): BeatTrack {
  const { startBarIndex, beatCount, barCount, levels } = getTrackLayout(layer, state, origin);

  // A `trackIndex` counts this layer's beats from the downbeat of bar `startBarIndex`.

  function getBarPosition(trackIndex: number): number {
    return startBarIndex + (trackIndex * barCount) / beatCount;
  }

  function getTrackIndex(seconds: number): number {
    const barPosition = tempoMap.getBarPosition(
      Math.max(seconds, origin.startSeconds) + TIME_TOLERANCE_SECONDS,
    );
    return Math.max(0, Math.floor(((barPosition - startBarIndex) * beatCount) / barCount));
  }

  function getBeat(trackIndex: number): Beat {
    const barPosition = getBarPosition(trackIndex);
    const barIndex = Math.floor(barPosition);
    const beatIndex = trackIndex % levels.length;
    const isCountIn = barIndex < 0;
    const dropBarNumber = barIndex - origin.dropStartBarIndex + 1;
    const onsetSeconds = snapSeconds(tempoMap.getSeconds(barPosition), origin.startSeconds);
    return {
      layer,
      barNumber: barIndex + 1 + (isCountIn ? origin.countInBars : 0),
      isCountIn,
      isMuted: dropBarNumber >= 1 ? isBarMuted(state.drop, dropBarNumber) : origin.isMuted,
      bpm: tempoMap.getSection(barPosition).bpm,
      beatIndex,
      level: isCountIn ? 'normal' : getItemAt(levels, beatIndex),
      onsetSeconds,
      durationSeconds: tempoMap.getSeconds(getBarPosition(trackIndex + 1)) - onsetSeconds,
    };
  }

  return {
    getBeatAt: (seconds) => getBeat(getTrackIndex(seconds)),
    getBeats(startSeconds, endSeconds) {
      if (endSeconds <= startSeconds || !isBefore(origin.startSeconds, endSeconds)) return [];
      const beats: Beat[] = [];
      for (let trackIndex = getTrackIndex(startSeconds); ; trackIndex++) {
        const beat = getBeat(trackIndex);
        if (!isBefore(beat.onsetSeconds, endSeconds)) return beats;
        beats.push(beat);
      }
    },
  };
}

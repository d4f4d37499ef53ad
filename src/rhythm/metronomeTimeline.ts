import type { MetronomeState } from '../types/metronome';
import type { SoundEvent } from '../types/sound';
import type { Beat, MetronomeTimeline, Position, TimelineOrigin } from '../types/timeline';
import { createBeatSoundLookup } from './beatSounds';
import { createBeatTrack } from './beatTrack';
import { sortByOnset } from './sortByOnset';
import { createTempoMap } from './tempoMap';
import { isBefore, snapSeconds } from './timeTolerance';
import { createOrigin, getBarIndex, getContinuedOrigin, type EditOptions } from './timelineOrigin';
import { getTrainerProgress } from './trainerProgress';

function createTimelineFromOrigin(
  state: MetronomeState,
  origin: TimelineOrigin,
): MetronomeTimeline {
  const tempoMap = createTempoMap(state, origin);
  const getBeatSounds = createBeatSoundLookup(state);
  const primaryTrack = createBeatTrack('primary', state, origin, tempoMap);
  const tracks =
    state.poly.mode === 'none'
      ? [primaryTrack]
      : [primaryTrack, createBeatTrack('secondary', state, origin, tempoMap)];

  function getUnsortedBeats(startSeconds: number, endSeconds: number): Beat[] {
    return tracks.flatMap((track) => track.getBeats(startSeconds, endSeconds));
  }

  function getSoundEvents(startSeconds: number, endSeconds: number): SoundEvent[] {
    const firstSeconds = Math.max(startSeconds, origin.startSeconds);
    const events: SoundEvent[] = [];
    for (const beat of getUnsortedBeats(startSeconds, endSeconds)) {
      for (const { sampleId, layer, gain, offset } of getBeatSounds(beat)) {
        const seconds = beat.onsetSeconds + offset * beat.durationSeconds;
        if (isBefore(seconds, firstSeconds)) continue;
        if (!isBefore(seconds, endSeconds)) break;
        const onsetSeconds = snapSeconds(seconds, origin.startSeconds);
        events.push({ sampleId, layer, gain, onsetSeconds });
      }
    }
    return sortByOnset(events);
  }

  function getPosition(seconds: number): Position {
    const beat = primaryTrack.getBeatAt(seconds);
    const elapsedSeconds = Math.max(seconds, origin.startSeconds) - beat.onsetSeconds;
    return {
      barNumber: beat.barNumber,
      isCountIn: beat.isCountIn,
      isMuted: beat.isMuted,
      bpm: beat.bpm,
      beatIndex: beat.beatIndex,
      beatFraction: isBefore(0, elapsedSeconds) ? elapsedSeconds / beat.durationSeconds : 0,
      barStartSeconds: tempoMap.getSeconds(getBarIndex(beat, origin.countInBars)),
    };
  }

  return {
    kind: 'metronome',
    state,
    origin,
    getSoundEvents,
    getBeats: (startSeconds, endSeconds) => sortByOnset(getUnsortedBeats(startSeconds, endSeconds)),
    getPosition,
    getTrainerProgress(seconds) {
      const barIndex = getBarIndex(primaryTrack.getBeatAt(seconds), origin.countInBars);
      return getTrainerProgress(state, origin, tempoMap, Math.max(0, barIndex));
    },
  };
}

export function createMetronomeTimeline(
  state: MetronomeState,
  countInBars: number,
): MetronomeTimeline {
  return createTimelineFromOrigin(
    state,
    createOrigin({ countInBars, startSeconds: 0, barIndex: -countInBars, bpm: state.bpm }),
  );
}

/**
 * Returns the timeline that plays `nextState` from `changeSeconds`, on the clock of `previous`.
 * An onset at `changeSeconds` belongs to the result, which keeps no reference to `previous`.
 */
export function continueMetronomeTimeline(
  previous: MetronomeTimeline,
  nextState: MetronomeState,
  changeSeconds: number,
  options: EditOptions = {},
): MetronomeTimeline {
  const startSeconds = Math.max(changeSeconds, previous.origin.startSeconds);
  return createTimelineFromOrigin(
    nextState,
    getContinuedOrigin(previous, nextState, startSeconds, options),
  );
}

import { getPrimaryLevels } from '../../rhythm/accentLevels';
import { continueExerciseTimeline, createExerciseTimeline } from '../../rhythm/exerciseTimeline';
import { getGrid } from '../../rhythm/grid';
import { continueMetronomeTimeline, createMetronomeTimeline } from '../../rhythm/metronomeTimeline';
import type { EditOptions } from '../../rhythm/timelineOrigin';
import type { MetronomeState } from '../../types/metronome';
import type { ExerciseTimeline, MetronomeTimeline } from '../../types/timeline';
import { isDeepEqual } from '../../utils/isDeepEqual';
import type { PlaybackTimeline } from './ClockReading';

/** The input from which a timeline of either kind is created. */
export type PlaybackSetup =
  Pick<MetronomeTimeline, 'kind' | 'state'> | Pick<ExerciseTimeline, 'kind' | 'setup'>;

export function createTimeline(next: PlaybackSetup, countInBars: number): PlaybackTimeline {
  return next.kind === 'metronome'
    ? createMetronomeTimeline(next.state, countInBars)
    : createExerciseTimeline(next.setup, countInBars);
}

export function continueTimeline(
  previous: PlaybackTimeline,
  next: PlaybackSetup,
  changeSeconds: number,
  options: EditOptions,
): PlaybackTimeline {
  if (previous.kind === 'metronome' && next.kind === 'metronome') {
    return continueMetronomeTimeline(previous, next.state, changeSeconds, options);
  }
  if (previous.kind === 'exercise' && next.kind === 'exercise') {
    return continueExerciseTimeline(previous, next.setup, changeSeconds);
  }
  throw new TypeError(`next.kind must be "${previous.kind}", received "${next.kind}"`);
}

/** Omits the device toggles, and the parameters of every feature that is off. */
function getAudibleFields(state: MetronomeState): object {
  const { bpm, num, den, tupletNest, accentPattern, soundSet, volumes } = state;
  const { drop, build, modulation, poly } = state;
  return {
    bpm,
    num,
    den,
    tupletNest,
    accentPattern,
    soundSet,
    volumes,
    grid: getGrid(state),
    levels: getPrimaryLevels(state),
    drop: drop.on && drop,
    build: build.on && build,
    modulation: modulation.on && modulation,
    polyrhythmB: poly.mode === 'rhythm' && poly.b,
    meter2: poly.mode === 'meter' && poly.meter2,
  };
}

export function isSameSound(left: PlaybackSetup, right: PlaybackSetup): boolean {
  return left.kind === 'metronome' && right.kind === 'metronome'
    ? isDeepEqual(getAudibleFields(left.state), getAudibleFields(right.state))
    : isDeepEqual(left, right);
}

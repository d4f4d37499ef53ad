import type { MetronomeState } from '../types/metronome';
import type { BarContext, MetronomeTimeline, TimelineOrigin } from '../types/timeline';
import { isDeepEqual } from '../utils/isDeepEqual';
import { getGrid } from './grid';
import { getBarDurationSeconds } from './tempo';
import { isBefore, TIME_TOLERANCE_SECONDS } from './timeTolerance';

/** The facts about an edit that a comparison of the two states cannot show. */
export interface EditOptions {
  /** Starts a new bar at the stored tempo and restarts every trainer. */
  isPresetOpened?: boolean;
  /** The user set the tempo, possibly to the stored value from which a trainer had moved it. */
  isTempoSet?: boolean;
}

export function getBarIndex({ barNumber, isCountIn }: BarContext, countInBars: number): number {
  return barNumber - 1 - (isCountIn ? countInBars : 0);
}

/** Returns an origin on the downbeat of bar `barIndex`, from which every trainer counts anew. */
export function createOrigin(
  start: Pick<TimelineOrigin, 'countInBars' | 'startSeconds' | 'barIndex' | 'bpm'>,
): TimelineOrigin {
  const firstCountedBarIndex = Math.max(0, start.barIndex);
  return {
    ...start,
    barStartSeconds: start.startSeconds,
    isMuted: false,
    isModulated: false,
    polyStartBarIndex: firstCountedBarIndex,
    dropStartBarIndex: firstCountedBarIndex,
    buildStartBarIndex: firstCountedBarIndex,
    modulationStartBarIndex: firstCountedBarIndex,
  };
}

/** Returns the fields that position the beats. Those of an inactive poly mode are left out. */
function getBarLayout({ num, den, poly }: MetronomeState): object {
  return {
    num,
    den,
    polyrhythm: poly.mode === 'rhythm' ? [poly.a, poly.b] : null,
    meter2: poly.mode === 'meter' ? poly.meter2 : null,
  };
}

/**
 * Returns a time in the bar of `timeline` that a new bar at `seconds` replaces. A bar in progress
 * ends early and is counted. A count-in bar starts again, so the count-in is never cut short.
 */
function getReplacedBarSeconds(timeline: MetronomeTimeline, seconds: number): number {
  const { isCountIn, barStartSeconds, bpm } = timeline.getPosition(seconds);
  if (isCountIn || !isBefore(barStartSeconds, seconds)) return seconds;
  return barStartSeconds + getBarDurationSeconds(bpm, timeline.state);
}

/**
 * Returns the sounding tempo of `previous` at `seconds`. A tempo change due at that very instant
 * is cancelled when its trainer was edited, because the edit came first.
 */
function getInheritedTempo(
  previous: MetronomeTimeline,
  nextState: MetronomeState,
  seconds: number,
): Pick<TimelineOrigin, 'bpm' | 'isModulated'> {
  const getTempo = (atSeconds: number): Pick<TimelineOrigin, 'bpm' | 'isModulated'> => ({
    bpm: previous.getPosition(atSeconds).bpm,
    isModulated: previous.getTrainerProgress(atSeconds).isModulated,
  });
  const tempoBefore = getTempo(seconds - 2 * TIME_TOLERANCE_SECONDS);
  const tempoAfter = getTempo(seconds);
  const trainer = tempoAfter.isModulated === tempoBefore.isModulated ? 'build' : 'modulation';
  return isDeepEqual(previous.state[trainer], nextState[trainer]) ? tempoAfter : tempoBefore;
}

/** Applies the rules for an edit while playing. `startSeconds` is not before `previous` starts. */
export function getContinuedOrigin(
  previous: MetronomeTimeline,
  nextState: MetronomeState,
  startSeconds: number,
  { isPresetOpened = false, isTempoSet = false }: EditOptions,
): TimelineOrigin {
  const { state, origin } = previous;
  const { countInBars } = origin;
  const isEdited = (field: keyof MetronomeState): boolean =>
    !isDeepEqual(state[field], nextState[field]);

  const isNewBar = isPresetOpened || !isDeepEqual(getBarLayout(state), getBarLayout(nextState));
  const inheritedSeconds = isNewBar ? getReplacedBarSeconds(previous, startSeconds) : startSeconds;
  const position = previous.getPosition(inheritedSeconds);
  const barIndex = getBarIndex(position, countInBars);
  if (isPresetOpened) {
    return createOrigin({ countInBars, startSeconds, barIndex, bpm: nextState.bpm });
  }

  const tempo = getInheritedTempo(previous, nextState, inheritedSeconds);
  const bpm = isTempoSet || isEdited('bpm') ? nextState.bpm : tempo.bpm;
  const elapsedBeatCount = isNewBar ? 0 : position.beatIndex + position.beatFraction;
  const barFraction = elapsedBeatCount / getGrid(state).beatCount;
  const restartBarIndex = Math.max(0, barIndex + Math.ceil(barFraction));
  const hasModulationEndedBuild = tempo.isModulated && !origin.isModulated;
  const buildStartBarIndex = hasModulationEndedBuild ? null : origin.buildStartBarIndex;
  return {
    countInBars,
    startSeconds,
    barIndex,
    barStartSeconds: startSeconds - barFraction * getBarDurationSeconds(bpm, nextState),
    bpm,
    isMuted: position.isMuted && nextState.drop.on,
    isModulated: tempo.isModulated,
    polyStartBarIndex: isNewBar ? restartBarIndex : origin.polyStartBarIndex,
    dropStartBarIndex: isEdited('drop') ? restartBarIndex : origin.dropStartBarIndex,
    buildStartBarIndex: isEdited('build') ? restartBarIndex : buildStartBarIndex,
    modulationStartBarIndex: isEdited('modulation')
      ? restartBarIndex
      : origin.modulationStartBarIndex,
  };
}

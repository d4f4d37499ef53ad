import { DEFAULT_METRONOME_STATE } from '../constants/defaultMetronomeState';
import type { MetronomeState, SoundSet, Volumes } from '../types/metronome';
import type { Timeline } from '../types/timeline';
import { createMetronomeTimeline } from './metronomeTimeline';
import { getBarDurationSeconds } from './tempo';

/** Eighth notes, so that the accent, beat and subdivision volumes are all heard. */
const PREVIEW_STATE: MetronomeState = {
  ...DEFAULT_METRONOME_STATE,
  bpm: 150,
  subdivision: 'eighth',
};

/** The length of the preview bar. Its last click has decayed by then. */
export const SOUND_PREVIEW_SECONDS = getBarDurationSeconds(PREVIEW_STATE.bpm, PREVIEW_STATE);

/** Returns a timeline that plays one bar of `soundSet` and is silent after it. */
export function createSoundPreviewTimeline(soundSet: SoundSet, volumes: Volumes): Timeline {
  const { getSoundEvents, getBeats, getPosition } = createMetronomeTimeline(
    { ...PREVIEW_STATE, soundSet, volumes },
    0,
  );
  return {
    getSoundEvents: (startSeconds, endSeconds) =>
      getSoundEvents(startSeconds, Math.min(endSeconds, SOUND_PREVIEW_SECONDS)),
    getBeats,
    getPosition,
  };
}

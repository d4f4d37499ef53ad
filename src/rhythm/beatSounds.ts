import type { AccentLevel, MetronomeState, Volumes } from '../types/metronome';
import type { ClickRole, SoundEvent } from '../types/sound';
import type { Beat } from '../types/timeline';
import { getItemAt } from '../utils/getItemAt';
import { getPrimaryLevels, getSecondaryLevels } from './accentLevels';
import { isCellAccented } from './accentPattern';
import { getGrid, getMinSubdividedBeatSeconds, type Grid } from './grid';

/** The share of full scale that each layer gets while two layers sound. */
const POLY_LAYER_GAIN = 0.5;

/** Relative to the outer onsets of a nested tuplet, so that 3×5 and 5×3 sound different. */
const INNER_TUPLET_GAIN = 0.5;

const ROLE_CHANNELS: Record<ClickRole, keyof Volumes> = {
  downbeat: 'accent',
  accent: 'accent',
  beat: 'beat',
  subdivision: 'sub',
};

interface BeatSound extends Omit<SoundEvent, 'onsetSeconds'> {
  /** The position in the beat, in [0, 1). */
  offset: number;
}

function createClick(state: MetronomeState, role: ClickRole, offset: number): BeatSound {
  const gain = state.volumes[ROLE_CHANNELS[role]];
  return { sampleId: `${state.soundSet}-${role}`, layer: 'click', gain, offset };
}

function getBeatClicks(state: MetronomeState, level: AccentLevel, beatIndex: number): BeatSound[] {
  if (level === 'off') return [];
  if (level === 'normal') return [createClick(state, 'beat', 0)];
  return [createClick(state, beatIndex === 0 ? 'downbeat' : 'accent', 0)];
}

function getSubdivisionClicks(state: MetronomeState, grid: Grid, beatIndex: number): BeatSound[] {
  const innerCount =
    state.subdivision === 'nested' && state.tupletNest ? state.tupletNest.inner : 1;
  return grid.offsets.flatMap((offset, subdivisionIndex) => {
    if (subdivisionIndex === 0) return [];
    if (isCellAccented(state, beatIndex * grid.subdivisionCount + subdivisionIndex)) {
      return createClick(state, 'accent', offset);
    }
    const click = createClick(state, 'subdivision', offset);
    const isInnerOnset = subdivisionIndex % innerCount !== 0;
    return isInnerOnset ? { ...click, gain: click.gain * INNER_TUPLET_GAIN } : click;
  });
}

function createSecondarySound({ volumes }: MetronomeState, level: AccentLevel): BeatSound {
  return level === 'accent'
    ? { sampleId: 'poly-downbeat', layer: 'poly', gain: volumes.accent, offset: 0 }
    : { sampleId: 'poly-beat', layer: 'poly', gain: volumes.beat, offset: 0 };
}

/** The count-in follows the loudest channel, so it is heard when only accents or off-beats sound. */
function createCountInSound({ volumes }: MetronomeState): BeatSound {
  const gain = Math.max(volumes.accent, volumes.beat, volumes.sub);
  return { sampleId: 'countIn-stick', layer: 'click', gain, offset: 0 };
}

/** Prepares every beat's audible sounds once, so that an event query only looks them up. */
export function createBeatSoundLookup(state: MetronomeState): (beat: Beat) => BeatSound[] {
  const layerGain = state.poly.mode === 'none' ? 1 : POLY_LAYER_GAIN;
  const applyLayerGain = (sounds: BeatSound[]): BeatSound[] =>
    sounds
      .filter(({ gain }) => gain > 0)
      .map((sound) => ({ ...sound, gain: sound.gain * layerGain }));

  const grid = getGrid(state);
  const minSubdividedBeatSeconds = getMinSubdividedBeatSeconds(grid);
  const countInSounds = applyLayerGain([createCountInSound(state)]);
  const undividedSounds = getPrimaryLevels(state).map((level, beatIndex) =>
    applyLayerGain(getBeatClicks(state, level, beatIndex)),
  );
  const subdividedSounds = undividedSounds.map((sounds, beatIndex) => [
    ...sounds,
    ...applyLayerGain(getSubdivisionClicks(state, grid, beatIndex)),
  ]);
  const secondarySounds = getSecondaryLevels(state).map((level) =>
    applyLayerGain([createSecondarySound(state, level)]),
  );

  return (beat) => {
    if (beat.isMuted) return [];
    if (beat.isCountIn) return countInSounds;
    if (beat.layer === 'secondary') return getItemAt(secondarySounds, beat.beatIndex);
    const isTooDense = beat.durationSeconds < minSubdividedBeatSeconds;
    return getItemAt(isTooDense ? undividedSounds : subdividedSounds, beat.beatIndex);
  };
}

import { PHRASE_TICKS, TICKS_PER_QUARTER } from '../constants/phrase';
import type { Hand, StrokeEvent, StrokeType } from '../types/exercise';
import type { SoundEvent } from '../types/sound';
import type { ExerciseSetup } from '../types/timeline';
import { getOppositeHand } from '../utils/getOppositeHand';
import { swapHands } from '../utils/swapHands';
import { sortByOnset } from './sortByOnset';
import { getBeatDurationSeconds } from './tempo';

/** The share of full scale that the strokes get. The click gets the rest. */
export const STROKE_LAYER_GAIN = 0.75;

/** Every stroke sample is peak-normalised, so these gains are the dynamics. */
const SAMPLE_GAINS: Record<StrokeType, number> = {
  accent: 1,
  tap: 0.44,
  roll: 0.4,
  buzz: 0.38,
  flam: 0.2,
  drag: 0.2,
};

const GRACE_SPACING_SECONDS = 0.03;

/** A pressed stick bounces at its own rate, so a longer buzz has more bounces, not slower ones. */
const BOUNCE_SPACING_SECONDS = 0.028;
const MIN_BOUNCE_COUNT = 3;

/** The gain of a buzz at its end, relative to its start. */
const BUZZ_END_GAIN = 0.5;

interface PhraseSound extends SoundEvent {
  /** The time from a grace stroke to its main stroke, and 0 for any other sound. */
  leadSeconds: number;
}

function createHit(sampleType: StrokeType, hand: Hand, onsetSeconds: number): PhraseSound {
  const gain = STROKE_LAYER_GAIN * SAMPLE_GAINS[sampleType];
  return {
    sampleId: `stroke-${sampleType}-${hand}`,
    layer: 'stroke',
    gain,
    onsetSeconds,
    leadSeconds: 0,
  };
}

function getMainSampleType({ type, accent }: StrokeEvent): StrokeType {
  if (accent) return 'accent';
  // The `flam` and `drag` samples are the grace strokes.
  return type === 'flam' || type === 'drag' ? 'tap' : type;
}

/** `gapSeconds` is the time since the previous main stroke, which the grace strokes must fit in. */
function getGraceHits(
  stroke: StrokeEvent,
  onsetSeconds: number,
  gapSeconds: number,
): PhraseSound[] {
  const { graceCount, hand } = stroke;
  const spacingSeconds = Math.min(GRACE_SPACING_SECONDS, gapSeconds / (graceCount + 1));
  const sampleType = graceCount === 1 ? 'flam' : 'drag';
  return Array.from({ length: graceCount }, (_, graceIndex) => {
    const leadSeconds = (graceCount - graceIndex) * spacingSeconds;
    const hit = createHit(sampleType, getOppositeHand(hand), onsetSeconds - leadSeconds);
    return { ...hit, leadSeconds };
  });
}

/** Returns the bounces after the first, which is the main stroke. */
function getLaterBounces(hand: Hand, onsetSeconds: number, durationSeconds: number): PhraseSound[] {
  const bounceCount = Math.max(
    MIN_BOUNCE_COUNT,
    Math.round(durationSeconds / BOUNCE_SPACING_SECONDS),
  );
  return Array.from({ length: bounceCount - 1 }, (_, index) => {
    const strokeFraction = (index + 1) / bounceCount;
    const hit = createHit('buzz', hand, onsetSeconds + strokeFraction * durationSeconds);
    return { ...hit, gain: hit.gain * BUZZ_END_GAIN ** strokeFraction };
  });
}

/**
 * Returns the strokes of one pass, ordered by onset. Onsets count from tick 0, so the grace
 * strokes of the first note have negative ones.
 */
export function getPhraseSounds({ exercise, bpm, isSwapped }: ExerciseSetup): PhraseSound[] {
  const quarterSeconds = getBeatDurationSeconds(bpm, 4);
  const convertToSeconds = (ticks: number): number => (ticks / TICKS_PER_QUARTER) * quarterSeconds;
  const strokes = isSwapped ? swapHands(exercise.events) : exercise.events;

  const sounds: PhraseSound[] = [];
  // The phrase loops, so its last stroke precedes its first.
  let previousTick = (strokes.at(-1)?.tick ?? 0) - PHRASE_TICKS;
  for (const stroke of strokes) {
    const { tick, durationTicks, hand, type } = stroke;
    const onsetSeconds = convertToSeconds(tick);
    sounds.push(
      ...getGraceHits(stroke, onsetSeconds, convertToSeconds(tick - previousTick)),
      createHit(getMainSampleType(stroke), hand, onsetSeconds),
    );
    if (type === 'buzz') {
      sounds.push(...getLaterBounces(hand, onsetSeconds, convertToSeconds(durationTicks)));
    }
    previousTick = tick;
  }
  return sortByOnset(sounds);
}

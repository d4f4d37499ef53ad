import { convertFramesToSeconds, convertSecondsToFrames } from '../../src/services/audio/pcm';

// Reading a global is slow in Jest's sandbox, and this one is needed for every frame.
const { abs } = Math;

const INT16_FULL_SCALE = 32_768;
/** About -36 dB. */
const MIN_STEP = 500;
const MIN_STEP_RATIO = 3;
const HISTORY_FRAME_COUNT = 24;
const MIN_INTERVAL_FRAME_COUNT = convertSecondsToFrames(0.0015);

export interface Onset {
  frame: number;
  seconds: number;
  /** The size of the attack, where 1 is full scale. It is proportional to the event's gain. */
  level: number;
}

function getStep(pcm: Int16Array, frame: number): number {
  return abs((pcm[frame] ?? 0) - (pcm[frame - 1] ?? 0));
}

function isAttack(pcm: Int16Array, frame: number): boolean {
  const step = getStep(pcm, frame);
  if (step < MIN_STEP) return false;
  for (let distance = 1; distance <= HISTORY_FRAME_COUNT; distance++) {
    if (getStep(pcm, frame - distance) * MIN_STEP_RATIO > step) return false;
  }
  return true;
}

/**
 * Finds the first frame of each sample in a mix: a step several times larger than those before it.
 * Simultaneous samples give one onset, and a loud sample can hide a quiet one that starts less
 * than about 25 ms after it.
 */
export function detectOnsets(pcm: Int16Array): Onset[] {
  const onsets: Onset[] = [];
  for (let frame = 0; frame < pcm.length; frame++) {
    if (pcm[frame] === 0 || !isAttack(pcm, frame)) continue;
    const level = getStep(pcm, frame) / INT16_FULL_SCALE;
    onsets.push({ frame, seconds: convertFramesToSeconds(frame), level });
    frame += MIN_INTERVAL_FRAME_COUNT;
  }
  return onsets;
}

/** Returns each onset's time after the first onset, rounded to a millisecond. */
export function getOnsetOffsetsMs(onsets: Onset[]): number[] {
  const firstSeconds = onsets[0]?.seconds ?? 0;
  return onsets.map(({ seconds }) => Math.round((seconds - firstSeconds) * 1000));
}

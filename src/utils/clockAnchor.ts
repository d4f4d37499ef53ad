import type { ClockAnchor } from '../types/playback';

export const MS_PER_SECOND = 1000;

export function extrapolateAudioSeconds(anchor: ClockAnchor, monotonicMs: number): number {
  'worklet';
  return anchor.audioSeconds + (monotonicMs - anchor.monotonicMs) / MS_PER_SECOND;
}

export function extrapolateMonotonicMs(anchor: ClockAnchor, audioSeconds: number): number {
  return anchor.monotonicMs + (audioSeconds - anchor.audioSeconds) * MS_PER_SECOND;
}

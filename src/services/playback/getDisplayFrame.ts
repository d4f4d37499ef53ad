import { PHRASE_BEATS_PER_BAR, TICKS_PER_QUARTER } from '../../constants/phrase';
import type { BeatWindow, DisplayFrame, SoundingBeat } from '../../types/playbackClock';
import type { Beat, BeatLayer } from '../../types/timeline';
import { extrapolateAudioSeconds } from '../../utils/clockAnchor';

function findSoundingBeat(
  beats: Beat[],
  layer: BeatLayer,
  audioSeconds: number,
  previousFrame: DisplayFrame | null,
): SoundingBeat | null {
  'worklet';
  let soundingBeat: Beat | null = null;
  for (const beat of beats) {
    if (beat.layer !== layer) continue;
    if (beat.onsetSeconds > audioSeconds) {
      // A replacement timeline is reported slightly before its first beat.
      soundingBeat ??= previousFrame?.beats[layer] ?? null;
      break;
    }
    soundingBeat = beat;
  }
  if (soundingBeat === null) return null;
  return { ...soundingBeat, elapsedSeconds: audioSeconds - soundingBeat.onsetSeconds };
}

function getElapsedTicks(beat: SoundingBeat): number {
  'worklet';
  const completedBeatCount = (beat.barNumber - 1) * PHRASE_BEATS_PER_BAR + beat.beatIndex;
  return (completedBeatCount + beat.elapsedSeconds / beat.durationSeconds) * TICKS_PER_QUARTER;
}

/**
 * Extrapolates `beatWindow` to `monotonicMs`. Within one playback the result never moves
 * backwards: where a new anchor or a slower tempo lies behind `lastFrame`, the position waits.
 */
export function getDisplayFrame(
  beatWindow: BeatWindow,
  monotonicMs: number,
  lastFrame: DisplayFrame | null,
): DisplayFrame {
  'worklet';
  const { playbackId, exerciseId, anchor, beats } = beatWindow;
  const previousFrame = lastFrame?.playbackId === playbackId ? lastFrame : null;
  const audioSeconds = Math.max(
    extrapolateAudioSeconds(anchor, monotonicMs),
    previousFrame?.audioSeconds ?? -Infinity,
  );
  const primary = findSoundingBeat(beats, 'primary', audioSeconds, previousFrame);
  const secondary = findSoundingBeat(beats, 'secondary', audioSeconds, previousFrame);
  const isInPhrase = exerciseId !== null && primary !== null && !primary.isCountIn;
  const elapsedTicks = isInPhrase
    ? Math.max(getElapsedTicks(primary), previousFrame?.elapsedTicks ?? 0)
    : null;
  return { playbackId, exerciseId, audioSeconds, beats: { primary, secondary }, elapsedTicks };
}

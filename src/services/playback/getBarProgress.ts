import type { BarProgress } from '../../types/playbackClock';
import type { PlaybackTimeline } from './ClockReading';

/** While `isTempoPending`, the stored tempo is displayed although another one still sounds. */
export function getBarProgress(
  timeline: PlaybackTimeline,
  seconds: number,
  isTempoPending: boolean,
): BarProgress {
  const { barNumber, isCountIn, isMuted, bpm } = timeline.getPosition(seconds);
  const bar = { barNumber, isCountIn, isMuted };
  if (timeline.kind === 'exercise') return { ...bar, trainerProgress: null, trainerBpm: null };
  return {
    ...bar,
    trainerProgress: timeline.getTrainerProgress(seconds),
    trainerBpm: isTempoPending || bpm === timeline.state.bpm ? null : bpm,
  };
}

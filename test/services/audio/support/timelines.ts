import { readSample } from '../../../../scripts/sounds/sampleFiles';
import { DEFAULT_METRONOME_STATE } from '../../../../src/constants/defaultMetronomeState';
import { findExercise } from '../../../../src/data/exerciseLibrary';
import { createExerciseTimeline } from '../../../../src/rhythm/exerciseTimeline';
import {
  continueMetronomeTimeline,
  createMetronomeTimeline,
} from '../../../../src/rhythm/metronomeTimeline';
import type { TimelineFactory } from '../../../../src/services/audio/AudioEngine';
import { createMixer } from '../../../../src/services/audio/createMixer';
import { convertSecondsToFrames } from '../../../../src/services/audio/pcm';
import type { MetronomeState } from '../../../../src/types/metronome';
import type { ExerciseOptions } from '../../../../src/types/playback';
import type { ExerciseTimeline, MetronomeTimeline, Timeline } from '../../../../src/types/timeline';
import {
  createMetronomeState,
  type MetronomeOverrides,
} from '../../../support/createMetronomeState';

export function createClickTimeline(
  overrides: MetronomeOverrides = {},
  countInBars = 0,
): MetronomeTimeline {
  return createMetronomeTimeline(createMetronomeState(overrides), countInBars);
}

export function createStrokeTimeline(
  exerciseId: string,
  options: Partial<ExerciseOptions> = {},
): ExerciseTimeline {
  const exercise = findExercise(exerciseId);
  if (!exercise) throw new Error(`no exercise with id=${exerciseId}`);
  const { soundSet, volumes } = DEFAULT_METRONOME_STATE;
  const { bpm = exercise.suggestedBpm, isClickOn = false, isSwapped = false } = options;
  return createExerciseTimeline({ exercise, soundSet, volumes, bpm, isClickOn, isSwapped }, 0);
}

export function createEdit(
  timeline: MetronomeTimeline,
  changes: Partial<MetronomeState>,
): TimelineFactory {
  return (changeSeconds) =>
    continueMetronomeTimeline(timeline, { ...timeline.state, ...changes }, changeSeconds);
}

/** Mixes [startSeconds, endSeconds) with the committed samples. */
export function renderTimeline(
  timeline: Timeline,
  startSeconds: number,
  endSeconds: number,
): Int16Array {
  const startFrame = convertSecondsToFrames(startSeconds);
  const frameCount = convertSecondsToFrames(endSeconds) - startFrame;
  return createMixer(timeline, readSample)(startFrame, frameCount);
}

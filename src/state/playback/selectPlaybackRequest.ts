import { createSelector } from '@reduxjs/toolkit';
import { findExercise } from '../../data/exerciseLibrary';
import type { PlaybackRequest } from '../../services/playback/PlaybackController';
import type { Exercise } from '../../types/exercise';
import type { ExerciseOptions } from '../../types/playback';
import { selectMetronome } from '../slices/metronomeSlice';
import { selectPlaybackSource } from '../slices/playbackSlice';
import { selectExerciseOptions } from '../slices/practiceSlice';
import { selectKeepAwake, selectLanguage } from '../slices/settingsSlice';
import type { RootState } from '../store';

function selectPlayingExercise(state: RootState): Exercise | null {
  const source = selectPlaybackSource(state);
  if (source?.kind !== 'exercise') return null;
  const exercise = findExercise(source.exerciseId);
  if (!exercise) throw new RangeError(`exerciseId "${source.exerciseId}" is not in the library`);
  return exercise;
}

function selectPlayingOptions(state: RootState): ExerciseOptions | null {
  const exercise = selectPlayingExercise(state);
  return exercise && selectExerciseOptions(state, exercise);
}

/** Returns the request for the exercise that is playing, or else for the metronome. */
export const selectPlaybackRequest = createSelector(
  [selectMetronome, selectPlayingExercise, selectPlayingOptions, selectKeepAwake, selectLanguage],
  (metronome, exercise, options, keepAwake, language): PlaybackRequest => {
    const { soundSet, volumes, hapticsPhone, hapticsWatch, liveStatus } = metronome;
    return {
      setup:
        exercise && options
          ? { kind: 'exercise', setup: { ...options, exercise, soundSet, volumes } }
          : { kind: 'metronome', state: metronome },
      settings: { hapticsPhone, hapticsWatch, liveStatus, keepAwake, language },
    };
  },
);

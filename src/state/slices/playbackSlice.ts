import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MetronomeState } from '../../types/metronome';
import type { PlaybackSource, PlaybackStatus } from '../../types/playback';
import type { BarProgress } from '../../types/playbackClock';
import type { Settings } from '../../types/userData';
import { resetAllData } from '../resetAllData';
import { applyPreset, setBpm } from './metronomeSlice';

interface PlaybackState {
  /** Null while idle. Each start stores a new object, so its identity marks one playback. */
  source: PlaybackSource | null;
  /** Null until the first bar is reported. */
  bar: Omit<BarProgress, 'trainerBpm'> | null;
  /** See `BarProgress`. It outlives a stop, as the tempo to continue from. */
  trainerBpm: number | null;
  // Both edits affect playback even when they leave the stored setup as it was.
  tempoEditCount: number;
  presetOpenCount: number;
}

interface PlaybackRootState {
  metronome: MetronomeState;
  playback: PlaybackState;
  settings: Settings;
}

const initialState: PlaybackState = {
  source: null,
  bar: null,
  trainerBpm: null,
  tempoEditCount: 0,
  presetOpenCount: 0,
};

function getMetronomeBar({ source, bar }: PlaybackState): PlaybackState['bar'] {
  return source?.kind === 'metronome' ? bar : null;
}

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    /** Replaces any other playback. Starting the source that is playing restarts it. */
    startPlayback(state, { payload: source }: PayloadAction<PlaybackSource>) {
      state.source = { ...source };
      state.bar = null;
      if (source.kind === 'metronome') state.trainerBpm = null;
    },
    stopPlayback(state) {
      state.source = null;
      state.bar = null;
    },
    setBarProgress(state, { payload: { trainerBpm, ...bar } }: PayloadAction<BarProgress>) {
      state.bar = bar;
      if (state.source?.kind === 'metronome') state.trainerBpm = trainerBpm;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(setBpm, (state) => {
        state.trainerBpm = null;
        state.tempoEditCount += 1;
      })
      .addCase(applyPreset, (state) => {
        state.trainerBpm = null;
        state.presetOpenCount += 1;
      })
      .addCase(resetAllData, () => initialState);
  },
  selectors: {
    selectPlaybackSource: ({ source }) => source,
    /** True during the count-in too, as is `selectIsExercisePlaying`. */
    selectIsMetronomePlaying: ({ source }) => source?.kind === 'metronome',
    selectIsExercisePlaying: ({ source }, exerciseId: string) =>
      source?.kind === 'exercise' && source.exerciseId === exerciseId,
    /** Null unless the metronome is playing, as is `selectTrainerProgress`. */
    selectBarNumber: (state) => getMetronomeBar(state)?.barNumber ?? null,
    selectTrainerProgress: (state) => getMetronomeBar(state)?.trainerProgress ?? null,
    selectIsBarMuted: (state) => getMetronomeBar(state)?.isMuted ?? false,
  },
});

export const { startPlayback, stopPlayback, setBarProgress } = playbackSlice.actions;
export const {
  selectPlaybackSource,
  selectIsMetronomePlaying,
  selectIsExercisePlaying,
  selectBarNumber,
  selectTrainerProgress,
  selectIsBarMuted,
} = playbackSlice.selectors;

export function selectPlaybackStatus({ playback, settings }: PlaybackRootState): PlaybackStatus {
  if (playback.source === null) return 'idle';
  const isCountIn = playback.bar?.isCountIn ?? settings.countInBars > 0;
  return isCountIn ? 'countIn' : 'playing';
}

/** Returns the metronome's tempo for display. It can be fractional after a modulation. */
export function selectDisplayBpm(state: PlaybackRootState): number {
  const trainerBpm = selectIsMetronomePlaying(state) ? state.playback.trainerBpm : null;
  return trainerBpm ?? state.metronome.bpm;
}

/** Returns the tempo at which a build or modulation was stopped, or null if there is none. */
export function selectContinueBpm(state: PlaybackRootState): number | null {
  const { trainerBpm } = state.playback;
  if (trainerBpm === null || selectIsMetronomePlaying(state)) return null;
  const bpm = Math.round(trainerBpm);
  return bpm === state.metronome.bpm ? null : bpm;
}

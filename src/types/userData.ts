import type { Language } from './language';
import type { MetronomeState } from './metronome';

// `createdAt`, `updatedAt` and `addedAt` are ISO 8601 timestamps in UTC.

export interface Preset {
  id: string;
  name: string;
  state: MetronomeState;
  createdAt: string;
  updatedAt: string;
}

export interface Favorite {
  exerciseId: string;
  addedAt: string;
}

export interface LogEntry {
  id: string;
  exerciseId: string;
  /** The local Gregorian date as `YYYY-MM-DD`. */
  date: string;
  maxBpm: number;
  minutes: number;
  note: string;
  createdAt: string;
}

export interface Settings {
  language: Language;
  countInBars: number;
  keepAwake: boolean;
}

/** The settings together with what the home screen showed last. */
export interface StoredSettings extends Settings {
  lastState: MetronomeState;
  openPresetId: string | null;
}

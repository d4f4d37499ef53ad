import { createStoredValues, type UserData } from '../../dev/sampleData/createStoredValues';
import { DEFAULT_METRONOME_STATE } from '../../src/constants/defaultMetronomeState';
import type { MetronomeState } from '../../src/types/metronome';

/** What is in storage at launch. An empty seed is a fresh install. */
export interface AppSeed extends Partial<UserData> {
  /** Fields of the last setup, over the defaults. */
  metronome?: Partial<MetronomeState>;
  /** Raw values by key, for corrupt data. */
  storedValues?: Record<string, string>;
}

export function getSeedValues({ metronome, storedValues, ...userData }: AppSeed) {
  const lastState = { ...DEFAULT_METRONOME_STATE, ...userData.settings?.lastState, ...metronome };
  const settings = (metronome ?? userData.settings) && {
    language: 'en' as const,
    ...userData.settings,
    lastState,
  };
  return { ...createStoredValues({ ...userData, settings }), ...storedValues };
}

import { DEFAULT_METRONOME_STATE } from '../../src/constants/defaultMetronomeState';
import { getDefaultGrouping, getGroupingAccents } from '../../src/rhythm/grouping';
import type { MetronomeState } from '../../src/types/metronome';

type NestedField = 'drop' | 'build' | 'poly' | 'modulation' | 'volumes';

export type MetronomeOverrides = Partial<Omit<MetronomeState, NestedField>> & {
  [Field in NestedField]?: Partial<MetronomeState[Field]>;
};

/** Returns the default state with `overrides`. Grouping and accents follow the meter unless given. */
export function createMetronomeState(overrides: MetronomeOverrides = {}): MetronomeState {
  const { num, den, drop, build, poly, modulation, volumes } = DEFAULT_METRONOME_STATE;
  const grouping = overrides.grouping ?? getDefaultGrouping({ num, den, ...overrides });
  return {
    ...DEFAULT_METRONOME_STATE,
    grouping,
    accents: getGroupingAccents(grouping),
    ...overrides,
    drop: { ...drop, ...overrides.drop },
    build: { ...build, ...overrides.build },
    poly: { ...poly, ...overrides.poly },
    modulation: { ...modulation, ...overrides.modulation },
    volumes: { ...volumes, ...overrides.volumes },
  };
}

/** An inclusive range of integers. */
export interface Range {
  min: number;
  max: number;
}

export const BPM_RANGE: Range = { min: 20, max: 400 };
export const NUMERATOR_RANGE: Range = { min: 1, max: 32 };
export const SWING_PCT_RANGE: Range = { min: 50, max: 75 };
export const BAR_COUNT_RANGE: Range = { min: 1, max: 128 };
export const BUILD_STEP_RANGE: Range = { min: 1, max: 50 };
export const POLYRHYTHM_RANGE: Range = { min: 2, max: 16 };
export const TUPLET_NEST_RANGE: Range = { min: 2, max: 32 };
export const COUNT_IN_BARS_RANGE: Range = { min: 0, max: 2 };
export const LOG_MINUTES_RANGE: Range = { min: 1, max: 600 };

/** The highest `outer` × `inner` of a nested tuplet. */
export const MAX_NESTED_SUBDIVISION_COUNT = 64;

// Text lengths are counted in code points.
export const MAX_PRESET_NAME_LENGTH = 40;
export const MAX_LOG_NOTE_LENGTH = 200;

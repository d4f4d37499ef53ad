export const TICKS_PER_QUARTER = 960;

// Every exercise is two bars of 4/4.
export const PHRASE_BAR_COUNT = 2;
export const PHRASE_BEATS_PER_BAR = 4;
export const PHRASE_BEAT_COUNT = PHRASE_BAR_COUNT * PHRASE_BEATS_PER_BAR;
export const PHRASE_TICKS = PHRASE_BEAT_COUNT * TICKS_PER_QUARTER;

export const DENOMINATORS = [1, 2, 4, 8, 16] as const;
export type Denominator = (typeof DENOMINATORS)[number];

export const ACCENT_LEVELS = ['off', 'normal', 'accent'] as const;
export type AccentLevel = (typeof ACCENT_LEVELS)[number];

/** Each name describes the division of a quarter-note beat: `eighth` divides any beat by 2. */
export const SUBDIVISIONS = [
  'none',
  'eighth',
  'triplet',
  'sixteenth',
  'quintuplet',
  'sextuplet',
  'septuplet',
  'nested',
] as const;
export type Subdivision = (typeof SUBDIVISIONS)[number];

export const FEELS = ['straight', 'swing', 'shuffle', 'bounce'] as const;
export type Feel = (typeof FEELS)[number];

export const NOTE_VALUES = [
  'half',
  'dottedQuarter',
  'quarter',
  'dottedEighth',
  'quarterTriplet',
  'eighth',
  'eighthTriplet',
  'sixteenth',
] as const;
export type NoteValue = (typeof NOTE_VALUES)[number];

export const POLY_MODES = ['none', 'rhythm', 'meter'] as const;
type PolyMode = (typeof POLY_MODES)[number];

export const SOUND_SETS = ['woodblock', 'beep', 'cowbell', 'claves', 'rim', 'hiHat'] as const;
export type SoundSet = (typeof SOUND_SETS)[number];

export interface Meter {
  num: number;
  den: Denominator;
}

export interface TupletNest {
  outer: number;
  inner: number;
}

export interface ClickDrop {
  on: boolean;
  playBars: number;
  muteBars: number;
}

export interface TempoBuild {
  on: boolean;
  /** Always positive. The build runs downward when `targetBpm` is below the start tempo. */
  stepBpm: number;
  everyBars: number;
  targetBpm: number;
}

export interface Poly {
  mode: PolyMode;
  a: number;
  b: number;
  meter2: Meter;
}

export interface Modulation {
  on: boolean;
  afterBars: number;
  fromNote: NoteValue;
  toNote: NoteValue;
}

/** Linear gains from 0 to 1. */
export interface Volumes {
  accent: number;
  beat: number;
  sub: number;
}

export interface MetronomeState extends Meter {
  /** Quarter notes per minute, in every meter. */
  bpm: number;
  /** Beats in each group. The values sum to `num`. */
  grouping: number[];
  subdivision: Subdivision;
  /** Not null when `subdivision` is `nested`. */
  tupletNest: TupletNest | null;
  /** One level for each beat. */
  accents: AccentLevel[];
  feel: Feel;
  swingPct: number;
  drop: ClickDrop;
  build: TempoBuild;
  /** One cell for each subdivision of the accent practice grid. Empty means off. */
  accentPattern: boolean[];
  poly: Poly;
  modulation: Modulation;
  soundSet: SoundSet;
  volumes: Volumes;
  hapticsPhone: boolean;
  hapticsWatch: boolean;
  liveStatus: boolean;
}

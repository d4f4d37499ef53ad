import type { MetronomeState } from '../types/metronome';

export const DEFAULT_METRONOME_STATE: MetronomeState = {
  bpm: 120,
  num: 4,
  den: 4,
  grouping: [4],
  subdivision: 'none',
  tupletNest: null,
  accents: ['accent', 'normal', 'normal', 'normal'],
  feel: 'straight',
  swingPct: 60,
  drop: { on: false, playBars: 2, muteBars: 1 },
  build: { on: false, stepBpm: 5, everyBars: 4, targetBpm: 160 },
  accentPattern: [],
  poly: { mode: 'none', a: 4, b: 3, meter2: { num: 3, den: 4 } },
  modulation: { on: false, afterBars: 4, fromNote: 'quarter', toNote: 'dottedQuarter' },
  soundSet: 'woodblock',
  volumes: { accent: 1, beat: 0.8, sub: 0.5 },
  hapticsPhone: false,
  hapticsWatch: false,
  liveStatus: true,
};

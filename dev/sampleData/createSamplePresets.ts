import { subDays } from 'date-fns/subDays';
import { DEFAULT_METRONOME_STATE } from '../../src/constants/defaultMetronomeState';
import { getGroupingAccents } from '../../src/rhythm/grouping';
import type { Language, LocalizedText } from '../../src/types/language';
import type { MetronomeState } from '../../src/types/metronome';
import type { Preset } from '../../src/types/userData';
import { getItemAt } from '../../src/utils/getItemAt';
import { createSampleId } from './createSampleId';

const TEMPLATES: { name: LocalizedText; changes: Partial<MetronomeState> }[] = [
  {
    name: { ja: 'ウォームアップ', en: 'Warm-up' },
    changes: {
      bpm: 80,
      subdivision: 'sixteenth',
      build: { on: true, stepBpm: 5, everyBars: 8, targetBpm: 130 },
    },
  },
  {
    name: { ja: '変拍子ドリル', en: 'Odd meter drill' },
    changes: {
      bpm: 105,
      num: 7,
      den: 8,
      grouping: [2, 2, 3],
      accents: getGroupingAccents([2, 2, 3]),
      subdivision: 'eighth',
      drop: { on: true, playBars: 4, muteBars: 2 },
    },
  },
  {
    name: { ja: 'ハーフタイム・シャッフル', en: 'Half-time shuffle' },
    changes: { bpm: 86, feel: 'bounce', swingPct: 66, soundSet: 'hiHat' },
  },
  {
    name: { ja: 'ジャズ 2・4拍', en: 'Jazz on 2 and 4' },
    changes: { bpm: 168, accents: ['off', 'accent', 'off', 'accent'], soundSet: 'rim' },
  },
  {
    name: { ja: '4拍3連', en: 'Four against three' },
    changes: { bpm: 72, poly: { ...DEFAULT_METRONOME_STATE.poly, mode: 'rhythm' } },
  },
  {
    name: { ja: 'アフロ・キューバン', en: 'Afro-Cuban' },
    changes: {
      bpm: 150,
      num: 6,
      den: 8,
      grouping: [3, 3],
      accents: getGroupingAccents([3, 3]),
      soundSet: 'cowbell',
    },
  },
];

/** Returns `presetCount` presets with unique names, newest first, one a day before `now`. */
export function createSamplePresets(presetCount: number, language: Language, now: Date): Preset[] {
  return Array.from({ length: presetCount }, (_, index) => {
    const { name, changes } = getItemAt(TEMPLATES, index % TEMPLATES.length);
    const copyNumber = Math.floor(index / TEMPLATES.length) + 1;
    const createdAt = subDays(now, index + 1).toISOString();
    return {
      id: createSampleId(index),
      name: copyNumber === 1 ? name[language] : `${name[language]} (${copyNumber})`,
      state: { ...DEFAULT_METRONOME_STATE, ...changes },
      createdAt,
      updatedAt: createdAt,
    };
  });
}

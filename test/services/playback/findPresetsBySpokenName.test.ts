import { findPresetsBySpokenName } from '../../../src/services/playback/findPresetsBySpokenName';
import type { Preset } from '../../../src/types/userData';

function findNames(names: string[], spokenName: string) {
  const presets = names.map((name) => ({ name }) as Preset);
  return findPresetsBySpokenName(presets, spokenName).map(({ name }) => name);
}

test.each([
  ['case and spaces', 'Warm Up', ' warmup '],
  ['full-width characters', 'Funk 16', 'Ｆｕｎｋ　１６'],
  ['hiragana for katakana', 'ウォームアップ', 'うぉーむあっぷ'],
  ['half-width katakana', 'ボサノヴァ', 'ﾎﾞｻﾉｳﾞｧ'],
  ['the middle dot', 'アフロ・キューバン', 'アフロキューバン'],
])('ignores %s', (_description, name, spokenName) => {
  expect(findNames([name, 'Other'], spokenName)).toEqual([name]);
});

test('prefers an exact match', () => {
  expect(findNames(['Funk', 'FUNK'], 'FUNK')).toEqual(['FUNK']);
});

test('returns every name that sounds the same when none is exact', () => {
  expect(findNames(['Funk', 'FUNK'], 'funk')).toEqual(['Funk', 'FUNK']);
});

test('does not match part of a name', () => {
  expect(findNames(['Funk (2)'], 'Funk')).toEqual([]);
});

import { getPresetNameError, getUniquePresetName } from '../../src/utils/presetName';

describe('getPresetNameError', () => {
  test.each([
    ['half-width and full-width spaces', ' \u3000', 'empty'],
    ['40 emoji', '🥁'.repeat(40), null],
    ['40 characters between spaces', ` ${'a'.repeat(40)} `, null],
    ['40 kana with combining voicing marks', 'か\u3099'.repeat(40), null],
    ['41 characters', 'あ'.repeat(41), 'tooLong'],
  ])('checks %s', (_description, name, expected) => {
    expect(getPresetNameError(name)).toBe(expected);
  });
});

describe('getUniquePresetName', () => {
  test.each([
    [[], 'Warmup'],
    [['Warmup'], 'Warmup (2)'],
    [['Warmup', 'Warmup (2)'], 'Warmup (3)'],
    [['Warmup', 'Warmup (3)'], 'Warmup (2)'],
  ])('with %j taken gives %s', (takenNames, expected) => {
    expect(getUniquePresetName('Warmup', new Set(takenNames))).toBe(expected);
  });

  test.each(['a', '🥁'])('shortens a duplicate of 40 × %s to fit the suffix', (character) => {
    const name = character.repeat(40);

    expect(getUniquePresetName(name, new Set([name]))).toBe(`${character.repeat(36)} (2)`);
  });
});

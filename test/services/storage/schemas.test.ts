import { DEFAULT_METRONOME_STATE } from '../../../src/constants/defaultMetronomeState';
import { metronomeStateSchema } from '../../../src/services/storage/metronomeStateSchema';
import { logEntrySchema, presetSchema } from '../../../src/services/storage/userDataSchemas';
import { createLogEntry, createPreset } from '../../fixtures/userData';

describe('metronomeStateSchema', () => {
  test.each([
    { bpm: 401 },
    { bpm: 120.5 },
    { den: 3 },
    { grouping: [2, 3] },
    { accents: ['accent'] },
    { subdivision: 'nested', tupletNest: null },
    { subdivision: 'nested', tupletNest: { outer: 5, inner: 13 } },
    { subdivision: 'nested', tupletNest: { outer: 1e9, inner: 1e9 }, accentPattern: [true] },
    { accentPattern: [true, false, false] },
    { volumes: { accent: 1.1, beat: 1, sub: 1 } },
    { soundSet: 'gong' },
  ])('rejects %j', (changes) => {
    expect(metronomeStateSchema.safeParse({ ...DEFAULT_METRONOME_STATE, ...changes }).success).toBe(
      false,
    );
  });

  test('accepts a modulation that a later tempo change put out of range', () => {
    const modulation = { on: true, afterBars: 4, fromNote: 'quarter', toNote: 'eighth' };

    expect(
      metronomeStateSchema.safeParse({ ...DEFAULT_METRONOME_STATE, bpm: 400, modulation }).success,
    ).toBe(true);
  });
});

describe('presetSchema', () => {
  test.each([
    [0, false],
    [40, true],
    [41, false],
  ])('a name of %i emoji is valid: %s', (emojiCount, expected) => {
    expect(presetSchema.safeParse(createPreset({ name: '🥁'.repeat(emojiCount) })).success).toBe(
      expected,
    );
  });
});

describe('logEntrySchema', () => {
  test.each([
    ['a date that is now in the future', { date: '2999-01-01' }],
    ['an exercise that the library lacks', { exerciseId: 'removed-exercise' }],
    ['a note of 200 emoji', { note: '🥁'.repeat(200) }],
  ])('accepts %s', (_description, fields) => {
    expect(logEntrySchema.safeParse(createLogEntry(fields)).success).toBe(true);
  });

  test.each([
    ['0 minutes', { minutes: 0 }],
    ['601 minutes', { minutes: 601 }],
    ['19 BPM', { maxBpm: 19 }],
    ['30 February', { date: '2027-02-30' }],
    ['a note of 201 characters', { note: 'あ'.repeat(201) }],
  ])('rejects %s', (_description, fields) => {
    expect(logEntrySchema.safeParse(createLogEntry(fields)).success).toBe(false);
  });
});

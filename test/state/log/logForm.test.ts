import fc from 'fast-check';
import { EXERCISES } from '../../../src/data/exerciseLibrary';
import {
  getEntryFormValues,
  type LogFormValues,
  parseLogForm,
  selectPrefilledValues,
} from '../../../src/state/log/logForm';
import { addPlayedInterval, updateExerciseOptions } from '../../../src/state/slices/practiceSlice';
import { createAppStore } from '../../../src/state/store';
import { getItemAt } from '../../../src/utils/getItemAt';
import { createLogEntry } from '../../fixtures/userData';

const TODAY = '2027-01-09';

function parseValues(values: Partial<LogFormValues>) {
  const entry = createLogEntry();
  return parseLogForm({ ...getEntryFormValues(entry), ...values }, entry, TODAY);
}

function toFullWidthDigits(value: number) {
  return String(value).replace(/\d/g, (digit) => '０１２３４５６７８９'.charAt(Number(digit)));
}

describe('parseLogForm', () => {
  test.each([
    ['maxBpm', '20', 20],
    ['maxBpm', '400', 400],
    ['maxBpm', '１５０', 150],
    ['minutes', '1', 1],
    ['minutes', '600', 600],
    ['date', TODAY, TODAY],
    ['note', '　左手が弱い \n', '左手が弱い'],
    ['note', '<b>{{max}}</b>\n１５０', '<b>{{max}}</b>\n１５０'],
  ])('accepts %s=%j as %j', (field, text, expected) => {
    expect(parseValues({ [field]: text })).toMatchObject({ entry: { [field]: expected } });
  });

  test.each([
    ['maxBpm', '19'],
    ['maxBpm', '401'],
    ['maxBpm', ''],
    ['maxBpm', 'fast'],
    ['maxBpm', '1e2'],
    ['minutes', '0'],
    ['minutes', '601'],
    ['minutes', '-5'],
    ['date', '2027-01-10'],
    ['date', '2026-02-30'],
  ])('rejects %s=%j', (field, text) => {
    expect(parseValues({ [field]: text })).toEqual({ isValid: false, invalidFields: [field] });
  });

  describe.each([
    ['letters', 'a'],
    ['emoji', '🥁'],
    ['decomposed kana', 'か\u3099'],
  ])('a note of %s', (_name, character) => {
    test('is accepted at 200 characters', () => {
      expect(parseValues({ note: character.repeat(200) }).isValid).toBe(true);
    });

    test('is rejected at 201 characters', () => {
      expect(parseValues({ note: character.repeat(201) })).toMatchObject({
        invalidFields: ['note'],
      });
    });
  });

  test('reports every invalid field, in the order of the form', () => {
    expect(parseValues({ minutes: '0', maxBpm: '0', date: '2028-01-01' })).toMatchObject({
      invalidFields: ['date', 'maxBpm', 'minutes'],
    });
  });

  test('reads full-width digits between spaces as it reads plain digits', () => {
    fc.assert(
      fc.property(fc.nat(700), fc.constantFrom('maxBpm', 'minutes'), (value, field) => {
        expect(parseValues({ [field]: `　${toFullWidthDigits(value)} ` })).toEqual(
          parseValues({ [field]: String(value) }),
        );
      }),
      { seed: 1 },
    );
  });

  test('returns an unedited entry unchanged', () => {
    const entryArbitrary = fc
      .record({
        maxBpm: fc.integer({ min: 20, max: 400 }),
        minutes: fc.integer({ min: 1, max: 600 }),
        note: fc.string({ unit: 'grapheme' }).map((text) => text.trim().normalize('NFC')),
      })
      .map(createLogEntry);

    fc.assert(
      fc.property(entryArbitrary, (entry) => {
        expect(parseValues(getEntryFormValues(entry))).toEqual({ isValid: true, entry });
      }),
      { seed: 1 },
    );
  });
});

describe('selectPrefilledValues', () => {
  const exercise = getItemAt(EXERCISES, 0);
  const exerciseId = exercise.id;

  test("uses the card's tempo when the card has not played", () => {
    const store = createAppStore();
    store.dispatch(updateExerciseOptions({ exerciseId, bpm: 133 }));

    expect(selectPrefilledValues(store.getState(), exercise, TODAY)).toEqual({
      exerciseId,
      date: TODAY,
      maxBpm: '133',
      minutes: '10',
      note: '',
    });
  });

  test('uses the highest tempo that was played', () => {
    const store = createAppStore();
    store.dispatch(addPlayedInterval({ exerciseId, bpm: 160, durationSeconds: 60 }));
    store.dispatch(updateExerciseOptions({ exerciseId, bpm: 200 }));

    expect(selectPrefilledValues(store.getState(), exercise, TODAY).maxBpm).toBe('160');
  });

  test.each([
    [5, '1'],
    [149, '2'],
    [150, '3'],
    [40_000, '600'],
  ])('offers %d played seconds as %s minutes', (durationSeconds, expected) => {
    const store = createAppStore();
    store.dispatch(addPlayedInterval({ exerciseId, bpm: 100, durationSeconds }));

    expect(selectPrefilledValues(store.getState(), exercise, TODAY).minutes).toBe(expected);
  });
});

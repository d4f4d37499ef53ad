import { readFileSync } from 'node:fs';
import { CATEGORY_SOURCES } from '../../../content/categories';
import type { ExerciseSource } from '../../../content/sourceTypes';
import { compileLibrary } from '../../../scripts/content/compileLibrary';
import { serializeLibrary } from '../../../scripts/content/serializeLibrary';

function compileWithEdit(id: string, edit: Partial<ExerciseSource>) {
  return compileLibrary(
    CATEGORY_SOURCES.map((category) => ({
      ...category,
      exercises: category.exercises.map((source) =>
        source.id === id ? { ...source, ...edit } : source,
      ),
    })),
  );
}

test('src/data/exercises.json is the output of `npm run build:content`', () => {
  const expectedJson = serializeLibrary(compileLibrary(CATEGORY_SOURCES));

  expect(JSON.parse(readFileSync('src/data/exercises.json', 'utf8'))).toEqual(
    JSON.parse(expectedJson),
  );
});

test('rejects a library without 55 exercises', () => {
  expect(() => compileLibrary(CATEGORY_SOURCES.slice(0, -1))).toThrow(
    'library must have 55 exercises, received 53',
  );
});

test('rejects a category without an English description', () => {
  const sources = CATEGORY_SOURCES.map((category) => ({
    ...category,
    description: { ja: '説明', en: '' },
  }));

  expect(() => compileLibrary(sources)).toThrow('description.en');
});

test.each<[string, Partial<ExerciseSource>, string]>([
  ['a missing rudiment number', { rudimentNo: undefined }, 'rudimentNo values must be'],
  ['a repeated rudiment number', { rudimentNo: 21 }, 'rudimentNo values must be'],
  ['a repeated id', { id: 'drag' }, 'duplicate id=drag'],
  ['an id that is not a slug', { id: 'Flam 2' }, 'id must be a lowercase slug'],
  ['a missing Japanese title', { title: { ja: '', en: 'Flam' } }, 'title.ja'],
  ['a blank English explanation', { explanation: { ja: '説明', en: ' ' } }, 'explanation.en'],
  [
    '"left" in an explanation',
    { explanation: { ja: '説明', en: 'Lead with the left.' } },
    'must not name the right or left hand',
  ],
  [
    '"右" in an explanation',
    { explanation: { ja: '右手から始めます。', en: 'Text.' } },
    'must not name the right or left hand',
  ],
  ['a tempo above 400', { suggestedBpm: 401 }, 'suggestedBpm'],
  [
    'a short phrase, naming the exercise',
    { figures: [{ rhythm: '4', sticking: 'R' }] },
    'exercise id=flam: RangeError: phrase must last 7680 ticks',
  ],
  [
    'a tie to a rest',
    { figures: [{ rhythm: '8//~ 8r', sticking: 'R R L L', repeatCount: 8 }] },
    'tie at tick=0 with no release note',
  ],
  [
    'a tuplet across a beat',
    { figures: [{ rhythm: '3:2[ 4 4 4 ]', sticking: 'R L R', repeatCount: 4 }] },
    'tuplet at tick=0 that crosses a beat',
  ],
])('rejects %s', (_, edit, expectedMessage) => {
  expect(() => compileWithEdit('flam', edit)).toThrow(expectedMessage);
});

test('rejects a roll whose figure has another stroke count', () => {
  const figures = [{ rhythm: '8.//~ 16', sticking: 'R R L L R R L>', repeatCount: 8 }];

  expect(() => compileWithEdit('five-stroke-roll', { figures })).toThrow(
    'rollStrokeCount=5, but a figure of 7 strokes',
  );
});

test('rejects a library that lacks a counted roll', () => {
  expect(() => compileWithEdit('nine-stroke-roll', { rollStrokeCount: undefined })).toThrow(
    'rollStrokeCount values must be [5, 6, 7, 9, 10, 11, 13, 15, 17]',
  );
});

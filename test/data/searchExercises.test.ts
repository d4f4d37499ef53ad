import { searchExercises } from '../../src/data/searchExercises';

test.each([
  ['RATAMA', [38, 39, 40]],
  ['らたまきゅー', [38, 39, 40]],
  ['ダブル ラタマ', [39]],
  ['３８', [38]],
  ['guitar', []],
])('query=%j finds the exercises numbered %j', (query, expected) => {
  expect(searchExercises(query).map((exercise) => exercise.order)).toEqual(expected);
});

test('a blank query finds every exercise', () => {
  expect(searchExercises(' ')).toHaveLength(55);
});

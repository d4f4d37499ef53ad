import { CATEGORIES, EXERCISES, findExercise } from '../../src/data/exerciseLibrary';

test('has the expected number of exercises in each category', () => {
  const exerciseCounts = CATEGORIES.map(
    ({ id }) => EXERCISES.filter(({ category }) => category === id).length,
  );

  expect(exerciseCounts).toEqual([15, 4, 11, 10, 2, 2, 2, 2, 3, 2, 2]);
});

test('keeps the ids that favourites and practice logs store', () => {
  expect(EXERCISES.map(({ id }) => id)).toEqual([
    'single-stroke-roll',
    'single-stroke-four',
    'single-stroke-seven',
    'multiple-bounce-roll',
    'triple-stroke-roll',
    'double-stroke-roll',
    'five-stroke-roll',
    'six-stroke-roll',
    'seven-stroke-roll',
    'nine-stroke-roll',
    'ten-stroke-roll',
    'eleven-stroke-roll',
    'thirteen-stroke-roll',
    'fifteen-stroke-roll',
    'seventeen-stroke-roll',
    'single-paradiddle',
    'double-paradiddle',
    'triple-paradiddle',
    'single-paradiddle-diddle',
    'flam',
    'flam-accent',
    'flam-tap',
    'flamacue',
    'flam-paradiddle',
    'single-flammed-mill',
    'flam-paradiddle-diddle',
    'pataflafla',
    'swiss-army-triplet',
    'inverted-flam-tap',
    'flam-drag',
    'drag',
    'single-drag-tap',
    'double-drag-tap',
    'lesson-25',
    'single-dragadiddle',
    'drag-paradiddle-1',
    'drag-paradiddle-2',
    'single-ratamacue',
    'double-ratamacue',
    'triple-ratamacue',
    'one-hand-accents-and-taps',
    'weak-hand-endurance',
    'weak-hand-lead-accents',
    'weak-hand-lead-singles-and-doubles',
    'mirrored-sixteenths',
    'mirrored-triplets',
    'inward-paradiddle',
    'four-paradiddle-forms',
    'quintuplets',
    'septuplets',
    'subdivisions-4-5-6-7',
    'triplet-hertas',
    'hertas-across-the-beat',
    'thirty-second-note-bursts',
    'sextuplet-bursts',
  ]);
});

test('finds an exercise by its id', () => {
  expect(findExercise('flam')).toMatchObject({
    rudimentNo: 20,
    title: { ja: 'フラム', en: 'Flam' },
  });
});

test('finds nothing for an unknown id', () => {
  expect(findExercise('removed-exercise')).toBeUndefined();
});

test('alternates the lead in only the 5, 9, 13 and 17 stroke rolls', () => {
  const alternatingRolls = EXERCISES.filter(
    ({ rollStrokeCount, events }) =>
      rollStrokeCount !== null && events[0].hand !== events[rollStrokeCount].hand,
  );

  expect(alternatingRolls.map(({ rollStrokeCount }) => rollStrokeCount)).toEqual([5, 9, 13, 17]);
});

test('accents only the second note of the flamacue', () => {
  expect(findExercise('flamacue').stickingText).toMatch(/^lR L> R L lR rL R> L R rL /);
});

test('measures the double of the flam drag', () => {
  const { events } = findExercise('flam-drag');

  expect(events.slice(0, 4).map(({ tick }) => tick)).toEqual([0, 320, 480, 640]);
});

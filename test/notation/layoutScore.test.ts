import { EXERCISES, findExercise } from '../../src/data/exerciseLibrary';
import { getScoreDrawing } from '../../src/notation/score/getScoreDrawing';
import { layoutScore } from '../../src/notation/score/layoutScore';
import { getScoreGeometry, getScoreHeight } from '../../src/notation/scoreGeometry';
import { getShapes } from './support/readLayout';

const PHONE_GEOMETRY = getScoreGeometry(342, 4);

describe('layoutScore', () => {
  test.each([
    ['single-stroke-roll', 32, 'notehead'],
    ['single-stroke-roll', 16, 'beam'],
    ['single-stroke-roll', 2, 'clef'],
    ['multiple-bounce-roll', 32, 'buzz'],
    ['five-stroke-roll', 16, 'slash'],
    ['five-stroke-roll', 8, 'tie'],
    ['seven-stroke-roll', 8, 'dot'],
    ['nine-stroke-roll', 12, 'slash'],
    ['flam', 8, 'slash'],
    ['flam', 8, 'slur'],
    ['flamacue', 4, 'accent'],
    ['drag', 24, 'notehead'],
    ['drag', 16, 'beam'],
    ['flam-drag', 8, 'tupletNumeral'],
  ] as const)('engraves %s with %i shapes of kind %s', (id, expectedCount, kind) => {
    const layout = layoutScore(findExercise(id), false, PHONE_GEOMETRY);

    expect(getShapes(layout, kind)).toHaveLength(expectedCount);
  });

  test('brackets a tuplet that is part of a beam', () => {
    const layout = layoutScore(findExercise('single-stroke-four'), false, PHONE_GEOMETRY);

    expect(getShapes(layout, 'tupletBracket')).toHaveLength(16);
  });

  test('does not bracket a tuplet that is a whole beam', () => {
    const layout = layoutScore(findExercise('septuplets'), false, PHONE_GEOMETRY);

    expect(getShapes(layout, 'tupletBracket')).toEqual([]);
  });

  test('continues a tie across a system break', () => {
    const layout = layoutScore(
      findExercise('seventeen-stroke-roll'),
      false,
      getScoreGeometry(342, 2),
    );

    expect(getShapes(layout, 'tie')).toHaveLength(4);
  });
});

describe('getScoreDrawing', () => {
  test('gives every score the height that getScoreHeight reports', () => {
    const heights = EXERCISES.map(
      (exercise) => getScoreDrawing(exercise, false, PHONE_GEOMETRY).height,
    );

    expect(new Set(heights)).toEqual(new Set([getScoreHeight(342, 4)]));
  });

  test('reuses the drawing for equal arguments', () => {
    const drawing = getScoreDrawing(findExercise('flam'), false, getScoreGeometry(342, 4));

    expect(getScoreDrawing(findExercise('flam'), false, getScoreGeometry(342, 4))).toBe(drawing);
  });

  test('engraves again for another width', () => {
    getScoreDrawing(findExercise('flam'), false, getScoreGeometry(342, 4));

    expect(getScoreDrawing(findExercise('flam'), false, getScoreGeometry(772, 4)).width).toBe(772);
  });

  test('engraves again when the hands are swapped', () => {
    getScoreDrawing(findExercise('weak-hand-endurance'), false, PHONE_GEOMETRY);

    const { textLayers } = getScoreDrawing(
      findExercise('weak-hand-endurance'),
      true,
      PHONE_GEOMETRY,
    );

    expect(textLayers.map(({ text }) => text).join('')).toBe('RRRRRRRRRRRRRRRRRRRRRRRRR');
  });
});

import { EXERCISES, findExercise } from '../../src/data/exerciseLibrary';
import { TAP_FONT_SIZE } from '../../src/notation/score/engraveSticking';
import { layoutScore } from '../../src/notation/score/layoutScore';
import { findSoundingStrokeIndex } from '../../src/notation/score/strokes';
import {
  getScoreGeometry,
  getTickPoint,
  type ScoreGeometry,
} from '../../src/notation/scoreGeometry';
import type { Exercise } from '../../src/types/exercise';
import { getCenterX, getLetters, getShapes, getText, readRollBrackets } from './support/readLayout';

const PHONE_GEOMETRY = getScoreGeometry(342, 4);

function layoutOnPhone(id: string, isSwapped = false) {
  return layoutScore(findExercise(id), isSwapped, PHONE_GEOMETRY);
}

describe('letters', () => {
  test('spell the stickingText of every exercise', () => {
    const engravedTexts = EXERCISES.map(({ id }) => getText(getLetters(layoutOnPhone(id))));

    expect(engravedTexts).toEqual(
      EXERCISES.map(({ stickingText }) => stickingText.replace(/[ >z]/g, '').toUpperCase()),
    );
  });

  test('swap the grace strokes with the main strokes', () => {
    expect(getText(getLetters(layoutOnPhone('drag', true)))).toBe('RRLLLRRRLLLRRRLLLRRRLLLR');
  });

  test('are 9, 16 and 13 points for a grace stroke, an accent and a tap', () => {
    const letters = getLetters(layoutOnPhone('flam-accent')).slice(0, 3);

    expect(letters.map(({ fontSize }) => Math.round(fontSize * PHONE_GEOMETRY.scale))).toEqual([
      9, 16, 13,
    ]);
  });

  test('share one baseline in each system', () => {
    const letters = getLetters(layoutOnPhone('flam-accent'));

    expect(new Set(letters.map(({ baselineY }) => baselineY)).size).toBe(2);
  });
});

describe('roll brackets', () => {
  test.each([
    ['five-stroke-roll', '5', 8, 'RRLLR', 'LLRRL'],
    ['six-stroke-roll', '6', 8, 'RLLRRL', 'RLLRRL'],
    ['seven-stroke-roll', '7', 8, 'RRLLRRL', 'RRLLRRL'],
    ['nine-stroke-roll', '9', 4, 'RRLLRRLLR', 'LLRRLLRRL'],
    ['ten-stroke-roll', '10', 4, 'RRLLRRLLRL', 'RRLLRRLLRL'],
    ['eleven-stroke-roll', '11', 4, 'RRLLRRLLRRL', 'RRLLRRLLRRL'],
    ['thirteen-stroke-roll', '13', 4, 'RRLLRRLLRRLLR', 'LLRRLLRRLLRRL'],
    ['fifteen-stroke-roll', '15', 4, 'RRLLRRLLRRLLRRL', 'RRLLRRLLRRLLRRL'],
    ['seventeen-stroke-roll', '17', 2, 'RRLLRRLLRRLLRRLLR', 'LLRRLLRRLLRRLLRRL'],
  ])(
    'span exactly the letters of each %s, with the count %s',
    (id, count, rollCount, firstLetters, secondLetters) => {
      const expectedPair = [
        { letters: firstLetters, count, edgeError: 0 },
        { letters: secondLetters, count, edgeError: 0 },
      ];

      expect(readRollBrackets(layoutOnPhone(id))).toEqual(
        Array(rollCount / 2)
          .fill(expectedPair)
          .flat(),
      );
    },
  );

  test('follow the swapped letters', () => {
    const [firstBracket] = readRollBrackets(layoutOnPhone('seven-stroke-roll', true));

    expect(firstBracket).toEqual({ letters: 'LLRRLLR', count: '7', edgeError: 0 });
  });

  test('carry one count for a roll that crosses a system break', () => {
    const layout = layoutScore(
      findExercise('seventeen-stroke-roll'),
      false,
      getScoreGeometry(342, 2),
    );

    expect(getText(getShapes(layout, 'rollCount'))).toBe('1717');
  });

  test('are absent from a roll without a count', () => {
    expect(readRollBrackets(layoutOnPhone('double-stroke-roll'))).toEqual([]);
  });
});

describe('cursor', () => {
  function getCursorErrorsPoints(exercise: Exercise, geometry: ScoreGeometry) {
    return getLetters(layoutScore(exercise, false, geometry))
      .filter(({ fontSize }) => fontSize >= TAP_FONT_SIZE)
      .map(
        (letter, index) =>
          getCenterX(letter) - getTickPoint(geometry, exercise.events[index].tick).x,
      )
      .map((error) => Math.abs(error) * geometry.scale);
  }

  test.each([2, 4, 8] as const)(
    'is within 1 point of every main letter at its tick, with %i beats per system',
    (beatsPerSystem) => {
      const geometry = getScoreGeometry(772, beatsPerSystem);

      const errorsPoints = EXERCISES.flatMap((exercise) =>
        getCursorErrorsPoints(exercise, geometry),
      );

      expect(Math.max(...errorsPoints)).toBeLessThan(1);
    },
  );

  test('crosses the centre of a notehead at its tick', () => {
    const noteheads = getShapes(layoutOnPhone('septuplets'), 'notehead');

    expect(getTickPoint(PHONE_GEOMETRY, 549).x).toBeCloseTo(getCenterX(noteheads[4]), 0);
  });

  test('returns to the left margin at the start of bar 2', () => {
    expect(getTickPoint(PHONE_GEOMETRY, 3840).x).toBe(getTickPoint(PHONE_GEOMETRY, 0).x);
  });
});

describe('findSoundingStrokeIndex', () => {
  const { events } = findExercise('ten-stroke-roll');

  test('steps through the strokes of a slashed note', () => {
    expect([0, 119.9, 120, 959].map((tick) => findSoundingStrokeIndex(events, tick))).toEqual([
      0, 0, 1, 7,
    ]);
  });

  test('returns -1 during a rest', () => {
    expect(findSoundingStrokeIndex(events, 1440)).toBe(-1);
  });
});

import { EXERCISES } from '../../src/data/exerciseLibrary';
import type { Layout } from '../../src/notation/drawing/Shape';
import { layoutScore } from '../../src/notation/score/layoutScore';
import { getScoreGeometry } from '../../src/notation/scoreGeometry';
import { findClippedShapes, findCollisions } from './support/layoutFaults';

// Score widths on screens of 320, 390, 820 and 1440 points, then with large text and in landscape.
describe.each([
  { width: 272, beatsPerSystem: 4 },
  { width: 342, beatsPerSystem: 4 },
  { width: 772, beatsPerSystem: 4 },
  { width: 916, beatsPerSystem: 4 },
  { width: 272, beatsPerSystem: 2 },
  { width: 480, beatsPerSystem: 8 },
] as const)(
  'every score at width=$width, beatsPerSystem=$beatsPerSystem',
  ({ width, beatsPerSystem }) => {
    function findLibraryFaults(isSwapped: boolean, findFaults: (layout: Layout) => string[]) {
      const geometry = getScoreGeometry(width, beatsPerSystem);
      return EXERCISES.flatMap((exercise) =>
        findFaults(layoutScore(exercise, isSwapped, geometry)).map(
          (fault) => `${exercise.id}: ${fault}`,
        ),
      );
    }

    test.each([false, true])('has no overlapping symbols when isSwapped=%s', (isSwapped) => {
      expect(findLibraryFaults(isSwapped, findCollisions)).toEqual([]);
    });

    test.each([false, true])('has no clipped symbol when isSwapped=%s', (isSwapped) => {
      expect(findLibraryFaults(isSwapped, findClippedShapes)).toEqual([]);
    });
  },
);

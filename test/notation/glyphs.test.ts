import { layoutNoteGlyph } from '../../src/notation/layoutNoteGlyph';
import { layoutSubdivisionGlyph } from '../../src/notation/subdivision/layoutSubdivisionGlyph';
import { DENOMINATORS, NOTE_VALUES, SUBDIVISIONS } from '../../src/types/metronome';
import { findClippedShapes, findCollisions } from './support/layoutFaults';
import { getShapes } from './support/readLayout';

describe('layoutNoteGlyph', () => {
  const layouts = [...NOTE_VALUES, 'whole' as const].map((note) => layoutNoteGlyph(note, 12));

  test.each([
    ['whole', 'notehead'],
    ['quarter', 'stem notehead'],
    ['dottedQuarter', 'stem notehead dot'],
    ['dottedEighth', 'stem notehead flag dot'],
    ['eighthTriplet', 'stem notehead flag tupletNumeral'],
  ] as const)('draws %s as %s', (note, expectedKinds) => {
    const kinds = layoutNoteGlyph(note, 12).shapes.map(({ kind }) => kind);

    expect(kinds.join(' ')).toBe(expectedKinds);
  });

  test('clips no note', () => {
    expect(layouts.flatMap(findClippedShapes)).toEqual([]);
  });

  test('overlaps no symbols', () => {
    expect(layouts.flatMap(findCollisions)).toEqual([]);
  });
});

describe('layoutSubdivisionGlyph', () => {
  const layouts = DENOMINATORS.flatMap((den) =>
    SUBDIVISIONS.map((subdivision) =>
      layoutSubdivisionGlyph({ subdivision, tupletNest: null, den }, 64, 36),
    ),
  );

  test('draws a notehead for each part of the beat', () => {
    const noteheadCounts = SUBDIVISIONS.map((subdivision) =>
      layoutSubdivisionGlyph({ subdivision, tupletNest: null, den: 4 }, 64, 36),
    ).map((layout) => getShapes(layout, 'notehead').length);

    expect(noteheadCounts).toEqual([1, 2, 3, 4, 5, 6, 7, 9]);
  });

  test('draws two beams for a halved 8th-note beat', () => {
    const layout = layoutSubdivisionGlyph(
      { subdivision: 'eighth', tupletNest: null, den: 8 },
      64,
      36,
    );

    expect(getShapes(layout, 'beam')).toHaveLength(2);
  });

  test('clips no subdivision at any denominator', () => {
    expect(layouts.flatMap(findClippedShapes)).toEqual([]);
  });

  test('overlaps no symbols at any denominator', () => {
    expect(layouts.flatMap(findCollisions)).toEqual([]);
  });
});

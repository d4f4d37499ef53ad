import fc from 'fast-check';
import { getBeamGroups } from '../../src/notation/engraving/getBeamGroups';
import { layoutStrip, selectStripPassage } from '../../src/notation/subdivision/layoutStrip';
import { createMetronomeState, type MetronomeOverrides } from '../support/createMetronomeState';
import { metronomeStateArbitrary } from '../support/metronomeStateArbitrary';
import { findClippedShapes, findCollisions } from './support/layoutFaults';
import { getShapes } from './support/readLayout';

function createNest(outer: number, inner: number): MetronomeOverrides {
  return { subdivision: 'nested', tupletNest: { outer, inner } };
}

function selectPassage(overrides: MetronomeOverrides) {
  return selectStripPassage(createMetronomeState(overrides), 240, 200);
}

/** Writes note values, joined by `-` under a beam, with `r` for a rest, `>` and `/` as printed. */
function getRhythmText(overrides: MetronomeOverrides) {
  return getBeamGroups(selectPassage(overrides).notes)
    .map((group) =>
      group
        .map(
          ({ value, isRest, isAccented, slashCount = 0 }) =>
            `${value}${isRest ? 'r' : ''}${'/'.repeat(slashCount)}${isAccented ? '>' : ''}`,
        )
        .join('-'),
    )
    .join(' ');
}

function getTupletLabels(overrides: MetronomeOverrides) {
  return selectPassage(overrides).tupletRows.map((row) => row.map(({ label }) => label).join(' '));
}

describe('meter and subdivision', () => {
  test('beams 4/4 by the beat', () => {
    expect(getRhythmText({ subdivision: 'eighth' })).toBe('8-8 8-8 8-8 8-8');
  });

  test('beams 7/8 by its grouping', () => {
    expect(getRhythmText({ num: 7, den: 8, grouping: [2, 2, 3] })).toBe('8-8 8-8 8-8-8');
  });

  test.each([
    [1, '2 2'],
    [2, '4 4'],
    [4, '8-8'],
    [8, '16-16'],
    [16, '32-32'],
  ] as const)('halves a beat of den=%i as %s', (den, expected) => {
    expect(getRhythmText({ num: 1, den, subdivision: 'eighth' })).toBe(expected);
  });

  test('divides the groups of 5/4 with a line', () => {
    const layout = layoutStrip(selectPassage({ num: 5, grouping: [3, 2] }), 240, 48);

    expect(getShapes(layout, 'groupDivider')).toHaveLength(1);
  });

  test('labels the tuplet of each beat', () => {
    expect(getTupletLabels({ subdivision: 'quintuplet' })).toEqual(['5 5 5 5']);
  });

  test('writes a beat that is off as a rest', () => {
    expect(
      getRhythmText({ subdivision: 'eighth', accents: ['off', 'normal', 'off', 'normal'] }),
    ).toBe('8r 8 8-8 8r 8 8-8');
  });

  test('marks the accent pattern', () => {
    const accentPattern = [true, false, false, true, false, false, true, false];

    expect(getRhythmText({ subdivision: 'eighth', accentPattern })).toBe('8>-8 8-8> 8-8 8>-8');
  });

  test('shows one beat of 32/16 in septuplets', () => {
    expect(getRhythmText({ num: 32, den: 16, subdivision: 'septuplet' })).toBe(
      '64-64-64-64-64-64-64',
    );
  });
});

describe('feel', () => {
  test('spaces swung 8ths by the swing ratio', () => {
    const { notes } = selectPassage({ num: 1, den: 4, feel: 'swing', swingPct: 70 });

    expect(notes).toMatchObject([
      { position: 0, value: 8 },
      { position: 0.7, value: 8 },
    ]);
  });

  test('keeps the whole bar of a heavy bounce in a narrow strip', () => {
    const state = createMetronomeState({ feel: 'bounce', swingPct: 75 });

    expect(selectStripPassage(state, 190, 150).isWholeBar).toBe(true);
  });

  test('writes a shuffle as a triplet quarter and 8th', () => {
    expect(getRhythmText({ num: 2, den: 4, feel: 'shuffle' })).toBe('4 8 4 8');
  });

  test('writes shuffled 16ths in their triplet rhythm', () => {
    expect(getRhythmText({ num: 1, den: 4, feel: 'shuffle', subdivision: 'sixteenth' })).toBe(
      '8-8-16-16',
    );
  });

  test('keeps triplets even under a shuffle', () => {
    expect(getRhythmText({ num: 1, den: 4, feel: 'shuffle', subdivision: 'triplet' })).toBe(
      '8-8-8',
    );
  });
});

describe('nested tuplets', () => {
  test('labels both levels of 3×5', () => {
    expect(getTupletLabels(createNest(3, 5))).toEqual(['5 5 5', '3']);
  });

  test('draws two bracket halves for each of the four tuplets of 3×5', () => {
    const layout = layoutStrip(selectPassage(createNest(3, 5)), 200, 48);

    expect(getShapes(layout, 'tupletBracket')).toHaveLength(8);
  });

  test('abbreviates 8×8 as eight slashed notes', () => {
    expect(getRhythmText(createNest(8, 8))).toBe('32///-32///-32///-32///-32///-32///-32///-32///');
  });

  test('abbreviates 32×2 as one note labelled with the total', () => {
    expect(getTupletLabels(createNest(32, 2))).toEqual(['64']);
  });
});

describe('polyrhythm', () => {
  test('writes 3 across 4/4 as half notes', () => {
    expect(getRhythmText({ poly: { mode: 'rhythm', a: 3 } })).toBe('2 2 2');
  });

  test('puts the tuplet of layer A above those of its subdivision', () => {
    expect(getTupletLabels({ poly: { mode: 'rhythm', a: 5 }, subdivision: 'triplet' })).toEqual([
      '3 3 3 3 3',
      '5',
    ]);
  });

  test('needs no tuplet for 8 across 4/4', () => {
    expect(getTupletLabels({ poly: { mode: 'rhythm', a: 8 } })).toEqual([]);
  });

  test('states the ratio for 3 across 32/4', () => {
    expect(getTupletLabels({ num: 32, den: 4, poly: { mode: 'rhythm', a: 3 } })).toEqual(['3:32']);
  });
});

describe('any legal state, at any strip width', () => {
  const layoutArbitrary = fc
    .tuple(metronomeStateArbitrary, fc.integer({ min: 100, max: 640 }))
    .map(([state, width]) => ({ passage: selectStripPassage(state, width, width), width }));

  test.each([
    ['overlapping symbols', findCollisions],
    ['clipped symbol', findClippedShapes],
  ])('has no %s', (_, findFaults) => {
    fc.assert(
      fc.property(layoutArbitrary, ({ passage, width }) => {
        expect(findFaults(layoutStrip(passage, width, 48))).toEqual([]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

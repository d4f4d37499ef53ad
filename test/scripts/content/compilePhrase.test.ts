import { compilePhrase } from '../../../scripts/content/compilePhrase';

function compileBeat(rhythm: string, sticking: string) {
  return compilePhrase([{ rhythm, sticking, repeatCount: 8 }]);
}

describe('events', () => {
  test('sound a slashed note as 32nd notes', () => {
    const { events } = compileBeat('8//~ 8', 'R R L L R>');

    expect(events.slice(0, 6).map(({ tick }) => tick)).toEqual([0, 120, 240, 360, 480, 960]);
  });

  test('round each septuplet position from its own beat', () => {
    const { events } = compileBeat('7:4[ 16 16 16 16 16 16 16 ]', 'R L R L R L L');

    expect(events.slice(-7).map(({ tick }) => tick - 6720)).toEqual([
      0, 137, 274, 411, 549, 686, 823,
    ]);
  });

  test('end before a rest', () => {
    expect(compileBeat('8 8r', 'R').events.slice(0, 2)).toMatchObject([
      { tick: 0, durationTicks: 480 },
      { tick: 960 },
    ]);
  });

  test('are numbered by bar', () => {
    expect(compileBeat('4', 'R').events.map(({ barIndex }) => barIndex)).toEqual([
      0, 0, 0, 0, 1, 1, 1, 1,
    ]);
  });

  test.each([
    ['L', { hand: 'L', type: 'tap', accent: false, graceCount: 0 }],
    ['R>', { hand: 'R', type: 'accent', accent: true, graceCount: 0 }],
    ['lR', { hand: 'R', type: 'flam', accent: false, graceCount: 1 }],
    ['lR>', { hand: 'R', type: 'flam', accent: true, graceCount: 1 }],
    ['rrL', { hand: 'L', type: 'drag', accent: false, graceCount: 2 }],
    ['Rz', { hand: 'R', type: 'buzz', accent: false, graceCount: 0 }],
  ])('take their stroke from the sticking token %s', (token, expected) => {
    expect(compileBeat('4', token).events[0]).toMatchObject(expected);
  });

  test('have the type roll inside a slashed note', () => {
    const { events } = compileBeat('8//~ 8', 'R R L L R>');

    expect(events.slice(0, 5).map(({ type }) => type)).toEqual([
      'roll',
      'roll',
      'roll',
      'roll',
      'accent',
    ]);
  });
});

describe('written rhythm', () => {
  test('keeps the dot, slashes and tie of a note', () => {
    expect(compileBeat('8.//~ 16', 'R R L L R R L>').notes[0]).toEqual({
      tick: 0,
      value: 8,
      isDotted: true,
      isRest: false,
      slashCount: 2,
      isTied: true,
    });
  });

  test('records the extent of a tuplet', () => {
    expect(compileBeat('8 3:2[ 16 16 16 ]', 'R L R L').tuplets[0]).toEqual({
      startTick: 480,
      endTick: 960,
      numeral: 3,
    });
  });
});

test('isAlternating swaps the hands of every second repetition', () => {
  const { stickingText } = compilePhrase([
    { rhythm: '4 4', sticking: 'llR L>', repeatCount: 4, isAlternating: true },
  ]);

  expect(stickingText).toBe('llR L> rrL R> llR L> rrL R>');
});

describe('errors', () => {
  test('rejects a phrase that is not two bars', () => {
    expect(() => compileBeat('8', 'R')).toThrow('phrase must last 7680 ticks, received 3840');
  });

  test('rejects sticking that disagrees with the rhythm', () => {
    expect(() => compileBeat('8//~ 8', 'R R L L')).toThrow(
      'rhythm "8//~ 8" has 5 strokes, but sticking "R R L L" has 4',
    );
  });

  test('rejects an unknown note value', () => {
    expect(() => compileBeat('5', 'R')).toThrow('invalid rhythm token "5"');
  });

  test('rejects an unclosed tuplet', () => {
    expect(() => compileBeat('3:2[ 8 8 8', 'R L R')).toThrow('invalid rhythm token "3:2["');
  });

  test('rejects slashes that do not give 32nd notes', () => {
    expect(() => compileBeat('8/ 8', 'R R L')).toThrow('beams and slashes must total 3');
  });

  test('rejects a grace stroke in the hand of its main stroke', () => {
    expect(() => compileBeat('4', 'rR')).toThrow('invalid sticking token "rR"');
  });
});

export const notation = {
  score: 'Score. Sticking: {{figures}}.',
  hand: { R: 'right', L: 'left' },
  stroke: {
    flam: '{{hand}} flam',
    drag: '{{hand}} drag',
    buzz: '{{hand}} buzz',
    accent: 'accented {{stroke}}',
  },
  strokeSeparator: ', ',
  figureSeparator: '. Then ',
  repeatedFigure: '{{strokes}}; {{repeatCount}} times',
  alternatingFigure: '{{strokes}}; {{repeatCount}} times, swapping hands each time',
  strip_one: '{{count}} note per beat',
  strip_other: '{{count}} notes per beat',
  oneBeat: '1 beat',
  tooDense: 'Too fast, so only the beats sound',
  feel: { swing: 'Swing', bounce: '16th bounce' },
};

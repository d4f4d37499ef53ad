import { i18n } from '../../src/i18n';
import {
  describeMeter,
  describeTrainers,
  getSubdivisionName,
} from '../../src/rhythm/describeSetup';
import { type Denominator, SUBDIVISIONS } from '../../src/types/metronome';
import { createMetronomeState, type MetronomeOverrides } from '../support/createMetronomeState';

const t = i18n.getFixedT('en');

test.each<[MetronomeOverrides, string]>([
  [{}, '4/4'],
  [{ subdivision: 'eighth' }, '4/4 · 8th'],
  [{ num: 7, den: 8, subdivision: 'eighth' }, '7/8 · 2+2+3 · 16th'],
  [{ den: 1, subdivision: 'eighth' }, '4/1 · Half'],
  [{ den: 16, subdivision: 'sixteenth' }, '4/16 · 64th'],
  [{ subdivision: 'quintuplet' }, '4/4 · 16th quintuplet'],
  [{ num: 31, den: 16 }, '31/16 · 2×14 + 3'],
  [{ accents: ['off', 'normal', 'off', 'normal'] }, '4/4 · 2 beats off'],
  [{ subdivision: 'nested', tupletNest: { outer: 3, inner: 5 } }, '4/4 · 3×5 tuplets'],
])('describes the meter of %j as %s', (overrides, expected) => {
  expect(describeMeter(createMetronomeState(overrides), t)).toBe(expected);
});

test.each<[MetronomeOverrides, string[]]>([
  [{}, []],
  [{ drop: { on: true }, build: { on: true } }, ['Play 2, mute 1', '120 → 160']],
  [{ accentPattern: [true, false, false, true] }, ['Accents']],
  [{ feel: 'swing' }, ['Swing 60%']],
  [{ feel: 'swing', subdivision: 'triplet' }, []],
  [{ poly: { mode: 'rhythm' } }, ['Poly 4:3']],
  [{ poly: { mode: 'meter' }, modulation: { on: true } }, ['4/4 + 3/4', 'Modulation']],
])('describes the trainers of %j as %j', (overrides, expected) => {
  const trainers = describeTrainers(createMetronomeState(overrides), t);

  expect(trainers.map(({ label }) => label)).toEqual(expected);
});

test.each<[Denominator, string[]]>([
  [
    1,
    [
      'Whole',
      'Half',
      'Half triplet',
      'Quarter',
      'Quarter quintuplet',
      'Quarter sextuplet',
      'Quarter septuplet',
      'Nested',
    ],
  ],
  [
    16,
    [
      '16th',
      '32nd',
      '32nd triplet',
      '64th',
      '64th quintuplet',
      '64th sextuplet',
      '64th septuplet',
      'Nested',
    ],
  ],
])('names every subdivision where den is %d', (den, expectedNames) => {
  const names = SUBDIVISIONS.map((subdivision) => getSubdivisionName(subdivision, den, t));

  expect(names).toEqual(expectedNames);
});

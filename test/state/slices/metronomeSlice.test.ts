import type { UnknownAction } from '@reduxjs/toolkit';
import { DEFAULT_METRONOME_STATE } from '../../../src/constants/defaultMetronomeState';
import { resetAllData } from '../../../src/state/resetAllData';
import { metronomeSlice } from '../../../src/state/slices/metronomeSlice';
import { createMetronomeState, type MetronomeOverrides } from '../../support/createMetronomeState';

const { actions, reducer } = metronomeSlice;

const MODULATION = { on: true, afterBars: 4, fromNote: 'quarter', toNote: 'eighth' } as const;
const DEVICE_TOGGLES = { hapticsPhone: true, hapticsWatch: true, liveStatus: false };

function applyAction(action: UnknownAction, overrides: MetronomeOverrides = {}) {
  return reducer(createMetronomeState(overrides), action);
}

function createPreset(overrides: MetronomeOverrides) {
  const createdAt = '2027-01-01T00:00:00.000Z';
  const state = createMetronomeState(overrides);
  return { id: 'preset-1', name: 'Warmup', state, createdAt, updatedAt: createdAt };
}

test.each([
  [133, 133],
  [66.7, 67],
  [19, 20],
  [401, 400],
  [NaN, 120],
])('setting the tempo to %f from 120 stores %i', (bpm, expected) => {
  expect(applyAction(actions.setBpm(bpm)).bpm).toBe(expected);
});

describe('meter', () => {
  test('a change resets the grouping and the accents', () => {
    expect(applyAction(actions.setMeter({ num: 5, den: 8 }))).toMatchObject({
      grouping: [2, 3],
      accents: ['accent', 'normal', 'accent', 'normal', 'normal'],
    });
  });

  test('choosing the current meter keeps edited accents', () => {
    const state = applyAction(actions.setMeter({ num: 2 }), { num: 2, accents: ['off', 'accent'] });

    expect(state.accents).toEqual(['off', 'accent']);
  });

  test('the numerator is clamped', () => {
    expect(applyAction(actions.setMeter({ num: 33 })).num).toBe(32);
  });

  test('a grouping rewrites the accents', () => {
    expect(applyAction(actions.setGrouping([3, 1]))).toMatchObject({
      grouping: [3, 1],
      accents: ['accent', 'normal', 'normal', 'accent'],
    });
  });

  test.each([[[2, 3]], [[4, 0]], [[]]])('grouping %j is refused in 4/4', (grouping) => {
    expect(applyAction(actions.setGrouping(grouping)).grouping).toEqual([4]);
  });

  test.each([
    ['normal', 'accent'],
    ['accent', 'off'],
    ['off', 'normal'],
  ] as const)('a beat cycles from %s to %s', (level, expected) => {
    const state = applyAction(actions.cycleAccent(1), { num: 2, accents: ['accent', level] });

    expect(state.accents).toEqual(['accent', expected]);
  });
});

describe('nested tuplet', () => {
  test('choosing it supplies a default', () => {
    expect(applyAction(actions.setSubdivision('nested')).tupletNest).toEqual({
      outer: 3,
      inner: 3,
    });
  });

  test('8×8 is stored and selected', () => {
    expect(applyAction(actions.setTupletNest({ outer: 8, inner: 8 }))).toMatchObject({
      subdivision: 'nested',
      tupletNest: { outer: 8, inner: 8 },
    });
  });

  test('5×13 is refused', () => {
    expect(applyAction(actions.setTupletNest({ outer: 5, inner: 13 }))).toEqual(
      DEFAULT_METRONOME_STATE,
    );
  });
});

describe('accent practice', () => {
  const PRACTICE: MetronomeOverrides = {
    num: 2,
    subdivision: 'eighth',
    accentPattern: [false, true, true, false],
  };

  test('starts from the accented beats', () => {
    const state = applyAction(actions.setAccentPractice(true), { num: 2, subdivision: 'eighth' });

    expect(state.accentPattern).toEqual([true, false, false, false]);
  });

  test.each([
    [16, 64],
    [17, 4],
  ])('%i beats of sixteenths have %i cells', (num, expected) => {
    const state = applyAction(actions.setAccentPractice(true), { num, subdivision: 'sixteenth' });

    expect(state.accentPattern).toHaveLength(expected);
  });

  test('turning it off empties the pattern', () => {
    expect(applyAction(actions.setAccentPractice(false), PRACTICE).accentPattern).toEqual([]);
  });

  test('a cell toggles', () => {
    const state = applyAction(actions.toggleAccentCell(1), PRACTICE);

    expect(state.accentPattern).toEqual([false, false, true, false]);
  });

  test.each([
    ['subdivision', actions.setSubdivision('triplet'), [false, true, false, true, false, false]],
    ['coarser subdivision', actions.setSubdivision('none'), [false, true]],
    ['meter', actions.setMeter({ num: 3 }), [false, true, true, false, false, false]],
    ['feel', actions.setFeel('bounce'), [false, true, false, false, true, false, false, false]],
    [
      'poly',
      actions.updatePoly({ mode: 'rhythm', a: 3 }),
      [false, true, true, false, false, false],
    ],
  ])('cells keep their beat and subdivision index under a new %s', (_label, action, expected) => {
    expect(applyAction(action, PRACTICE).accentPattern).toEqual(expected);
  });
});

describe('modulation', () => {
  test('a result of 400 BPM is saved', () => {
    expect(applyAction(actions.setModulation(MODULATION), { bpm: 200 }).modulation).toEqual(
      MODULATION,
    );
  });

  test('a result of 402 BPM is refused', () => {
    expect(applyAction(actions.setModulation(MODULATION), { bpm: 201 }).modulation.on).toBe(false);
  });

  test('a later tempo change keeps it although it is out of range', () => {
    const state = applyAction(actions.setBpm(300), { modulation: MODULATION });

    expect(state).toMatchObject({ bpm: 300, modulation: MODULATION });
  });

  test('it can be turned off while out of range', () => {
    const action = actions.setModulation({ ...MODULATION, on: false });

    expect(applyAction(action, { bpm: 300, modulation: MODULATION }).modulation.on).toBe(false);
  });
});

test.each([
  [actions.setSwingPct(80), { swingPct: 75 }],
  [actions.updateDrop({ on: true, playBars: 0 }), { drop: { on: true, playBars: 1 } }],
  [
    actions.updateBuild({ stepBpm: 51, targetBpm: 500 }),
    { build: { stepBpm: 50, targetBpm: 400 } },
  ],
  [actions.updatePoly({ a: 1, b: 17 }), { poly: { a: 2, b: 16 } }],
  [actions.setVolume({ channel: 'sub', volume: 1.2 }), { volumes: { sub: 1 } }],
  [actions.setSoundSet('rim'), { soundSet: 'rim' }],
  [actions.setHapticsPhone(true), { hapticsPhone: true }],
  [actions.setHapticsWatch(true), { hapticsWatch: true }],
  [actions.setLiveStatus(false), { liveStatus: false }],
] as const)('%j changes only %j', (action, expectedChanges) => {
  expect(applyAction(action)).toEqual(createMetronomeState(expectedChanges));
});

describe('replacing the setup', () => {
  test('a plain preset clears poly and trainers', () => {
    const state = applyAction(actions.applyPreset(createPreset({ bpm: 90 })), {
      drop: { on: true },
      build: { on: true },
      poly: { mode: 'rhythm' },
      modulation: MODULATION,
      accentPattern: [true, false, true, false],
    });

    expect(state).toEqual(createMetronomeState({ bpm: 90 }));
  });

  test('a preset keeps the device toggles', () => {
    const state = applyAction(actions.applyPreset(createPreset({})), DEVICE_TOGGLES);

    expect(state).toMatchObject(DEVICE_TOGGLES);
  });

  test('restoring replaces the device toggles too', () => {
    const storedState = createMetronomeState({ bpm: 90, ...DEVICE_TOGGLES });

    expect(applyAction(actions.restoreMetronome(storedState))).toEqual(storedState);
  });

  test('resetting all data restores the defaults', () => {
    expect(applyAction(resetAllData(), { bpm: 90, ...DEVICE_TOGGLES })).toEqual(
      DEFAULT_METRONOME_STATE,
    );
  });
});

import { continueMetronomeTimeline } from '../../src/rhythm/metronomeTimeline';
import type { EditOptions } from '../../src/rhythm/timelineOrigin';
import type { MetronomeTimeline } from '../../src/types/timeline';
import { createMetronomeState, type MetronomeOverrides } from '../support/createMetronomeState';
import {
  createTimeline,
  filterBySample,
  getBarTempos,
  getDownbeats,
  getMutedBarNumbers,
  getOnsets,
} from './timelineQueries';

const THREE_FOUR: MetronomeOverrides = {
  num: 3,
  grouping: [3],
  accents: ['accent', 'normal', 'normal'],
};
const DROP = { on: true, playBars: 2, muteBars: 1 };
const BUILD = { on: true, stepBpm: 10, everyBars: 2, targetBpm: 200 };
const MODULATION = { on: true, afterBars: 2, fromNote: 'quarter', toNote: 'half' } as const;

function applyEdit(
  timeline: MetronomeTimeline,
  changeSeconds: number,
  changes: MetronomeOverrides,
  options?: EditOptions,
) {
  const nextState = createMetronomeState({ ...timeline.state, ...changes });
  return continueMetronomeTimeline(timeline, nextState, changeSeconds, options);
}

describe('a manual tempo change', () => {
  test('keeps the position in the bar', () => {
    const timeline = applyEdit(createTimeline(), 3, { bpm: 60 });

    expect(timeline.getPosition(3)).toMatchObject({
      barNumber: 2,
      beatIndex: 2,
      barStartSeconds: 1,
    });
  });

  test('sounds from the change time and not before', () => {
    const timeline = applyEdit(createTimeline(), 3, { bpm: 60 });

    expect(getOnsets(timeline.getSoundEvents(0, 5.5))).toEqual([3, 4, 5]);
  });

  test('from 20 to 120 BPM does not wait for the slow beat or repeat its click', () => {
    const timeline = applyEdit(createTimeline({ bpm: 20 }), 0.3, { bpm: 120 });

    expect(getOnsets(timeline.getSoundEvents(0, 1.5))).toEqual([0.75, 1.25]);
  });

  test('continues the count-in', () => {
    const timeline = applyEdit(createTimeline({}, 1), 1, { bpm: 60 });

    expect(timeline.getSoundEvents(0, 3.5)).toMatchObject([
      { sampleId: 'countIn-stick', onsetSeconds: 1 },
      { sampleId: 'countIn-stick', onsetSeconds: 2 },
      { sampleId: 'woodblock-downbeat', onsetSeconds: 3 },
    ]);
  });

  test('lets a build continue from the new tempo without restarting its count', () => {
    const timeline = applyEdit(createTimeline({ build: BUILD }), 3, { bpm: 90 });

    expect(getBarTempos(timeline, 3)).toEqual([100, 100, 110]);
  });

  test('to the stored tempo resets the tempo that a build reached', () => {
    const timeline = applyEdit(createTimeline({ build: BUILD }), 5, {}, { isTempoSet: true });

    expect(timeline.getPosition(5).bpm).toBe(120);
  });

  test('replaces a build step on the same barline', () => {
    const timeline = applyEdit(createTimeline({ build: BUILD }), 4, { bpm: 90 });

    expect(getBarTempos(timeline, 3)).toEqual([90, 90, 100]);
  });

  test('before a modulation changes its result', () => {
    const timeline = applyEdit(createTimeline({ modulation: MODULATION }), 2, { bpm: 100 });

    expect(getBarTempos(timeline, 2)).toEqual([100, 50]);
  });

  test('after a modulation is not modulated again', () => {
    const timeline = applyEdit(createTimeline({ modulation: MODULATION }), 5, { bpm: 100 });

    expect(getBarTempos(timeline, 4)).toEqual([100, 100, 100, 100]);
  });

  test('keeps the phase of a polymeter', () => {
    const timeline = applyEdit(createTimeline({ poly: { mode: 'meter' } }), 2, { bpm: 60 });

    expect(getOnsets(filterBySample(timeline.getSoundEvents(0, 8), 'poly-downbeat'))).toEqual([
      4, 7,
    ]);
  });
});

describe('a meter or poly edit', () => {
  test('in the middle of a bar starts the next bar', () => {
    const timeline = applyEdit(createTimeline(), 3, THREE_FOUR);

    expect(getDownbeats(timeline, 5)).toMatchObject([
      { barNumber: 3, onsetSeconds: 3 },
      { barNumber: 4, onsetSeconds: 4.5 },
    ]);
  });

  test('on a barline skips no bar number', () => {
    expect(applyEdit(createTimeline(), 2, THREE_FOUR).getPosition(2).barNumber).toBe(2);
  });

  test('in the count-in starts that count-in bar again', () => {
    const timeline = applyEdit(createTimeline({}, 1), 1.5, THREE_FOUR);

    expect(getDownbeats(timeline, 4)).toMatchObject([
      { isCountIn: true, onsetSeconds: 1.5 },
      { isCountIn: false, onsetSeconds: 3 },
    ]);
  });

  test('takes the build step that is due on the new bar', () => {
    const timeline = applyEdit(createTimeline({ build: BUILD }), 3, THREE_FOUR);

    expect(getBarTempos(timeline, 3)).toEqual([130, 130, 140]);
  });

  test('starts both meters of a polymeter together, also in the middle of a beat', () => {
    const timeline = applyEdit(createTimeline(), 2.7, { poly: { mode: 'meter' } });

    expect(timeline.getSoundEvents(0, 3)).toMatchObject([
      { sampleId: 'woodblock-downbeat', onsetSeconds: 2.7 },
      { sampleId: 'poly-downbeat', onsetSeconds: 2.7 },
    ]);
  });

  test('of an inactive poly mode keeps the position', () => {
    const timeline = applyEdit(createTimeline(), 1, { poly: { mode: 'none', a: 7 } });

    expect(timeline.getPosition(1).beatIndex).toBe(2);
  });
});

describe('opening a preset', () => {
  const options = { isPresetOpened: true };

  test('starts a new bar in the same meter', () => {
    const timeline = applyEdit(createTimeline(), 1, {}, options);

    expect(getOnsets(getDownbeats(timeline, 4))).toEqual([1, 3]);
  });

  test('restarts a build from the stored tempo', () => {
    const timeline = applyEdit(createTimeline({ build: BUILD }), 5, {}, options);

    expect(getBarTempos(timeline, 3)).toEqual([120, 120, 130]);
  });

  test('lets a modulation happen again', () => {
    const timeline = applyEdit(createTimeline({ modulation: MODULATION }), 5, {}, options);

    expect(getBarTempos(timeline, 3)).toEqual([120, 120, 60]);
  });
});

describe('a trainer edit', () => {
  test('restarts the drop count at the next barline', () => {
    const timeline = applyEdit(createTimeline(), 3, { drop: DROP });

    expect(getMutedBarNumbers(timeline, 16)).toEqual([5, 8]);
  });

  test('on a barline counts that bar', () => {
    const timeline = applyEdit(createTimeline(), 2, { drop: DROP });

    expect(getMutedBarNumbers(timeline, 16)).toEqual([4, 7]);
  });

  test('in the count-in counts from bar 1', () => {
    const timeline = applyEdit(createTimeline({}, 2), 0.5, { drop: DROP });

    expect(getMutedBarNumbers(timeline, 16)).toEqual([3, 6]);
  });

  test('includes the bar in progress in the drop progress', () => {
    const timeline = applyEdit(createTimeline(), 3, { drop: DROP });

    expect(timeline.getTrainerProgress(3).dropBarsRemaining).toBe(3);
  });

  test('leaves a muted bar silent to its end', () => {
    const timeline = applyEdit(createTimeline({ drop: DROP }), 5, {
      drop: { ...DROP, muteBars: 2 },
    });

    expect(getOnsets(timeline.getSoundEvents(5, 6.1))).toEqual([6]);
  });

  test('that turns the drop off unmutes at once', () => {
    const timeline = applyEdit(createTimeline({ drop: DROP }), 5, { drop: { on: false } });

    expect(getOnsets(timeline.getSoundEvents(5, 6.1))).toEqual([5, 5.5, 6]);
  });

  test('restarts the build count at the next barline, from the sounding tempo', () => {
    const build = { ...BUILD, stepBpm: 1 };
    const timeline = applyEdit(createTimeline({ build: BUILD }), 5, { build });

    expect(getBarTempos(timeline, 3)).toEqual([130, 130, 131]);
  });

  test('that turns the build off holds the sounding tempo', () => {
    const timeline = applyEdit(createTimeline({ build: BUILD }), 5, { build: { on: false } });

    expect(getBarTempos(timeline, 3)).toEqual([130, 130, 130]);
  });

  test.each([
    ['build', BUILD],
    ['modulation', MODULATION],
  ])('that turns the %s off cancels its change on the same barline', (field, trainer) => {
    const timeline = applyEdit(createTimeline({ [field]: trainer }), 4, { [field]: { on: false } });

    expect(getBarTempos(timeline, 2)).toEqual([120, 120]);
  });

  test('restarts the modulation count at the next barline', () => {
    const timeline = applyEdit(createTimeline(), 9, { modulation: MODULATION });

    expect(getBarTempos(timeline, 3)).toEqual([120, 120, 60]);
  });

  test('does not repeat a modulation that has happened', () => {
    const modulation = { ...MODULATION, afterBars: 1 };
    const timeline = applyEdit(createTimeline({ modulation: MODULATION }), 5, { modulation });

    expect(getBarTempos(timeline, 3)).toEqual([60, 60, 60]);
  });

  test('starts a build from the modulated tempo', () => {
    const timeline = applyEdit(createTimeline({ modulation: MODULATION }), 5, { build: BUILD });

    expect(getBarTempos(timeline, 3)).toEqual([60, 60, 70]);
  });

  test('leaves the count of another trainer running', () => {
    const timeline = applyEdit(createTimeline({ build: BUILD }), 3, { drop: DROP });

    expect(getBarTempos(timeline, 3)).toEqual([130, 130, 140]);
  });
});

describe('any other edit', () => {
  test('from ÷3 to ÷4 to ÷5 starts every group on its beat', () => {
    const triplets = createTimeline({ bpm: 100, subdivision: 'triplet' });
    const sixteenths = applyEdit(triplets, 0.6, { subdivision: 'sixteenth' });
    const quintuplets = applyEdit(sixteenths, 1.2, { subdivision: 'quintuplet' });

    expect(getOnsets(triplets.getSoundEvents(0, 0.6))).toEqual([0, 0.2, 0.4]);
    expect(getOnsets(sixteenths.getSoundEvents(0, 1.2))).toEqual([0.6, 0.75, 0.9, 1.05]);
    expect(getOnsets(quintuplets.getSoundEvents(0, 1.8))).toEqual([1.2, 1.32, 1.44, 1.56, 1.68]);
  });

  test('in the middle of a beat plays the rest of the new subdivision', () => {
    const timeline = applyEdit(createTimeline({ bpm: 20 }), 1, { subdivision: 'sixteenth' });

    expect(getOnsets(timeline.getSoundEvents(0, 3.1))).toEqual([1.5, 2.25, 3]);
  });

  test('does not resume a build that a modulation ended', () => {
    const modulated = createTimeline({ build: BUILD, modulation: MODULATION });
    const timeline = applyEdit(applyEdit(modulated, 5, { soundSet: 'rim' }), 6, { feel: 'swing' });

    expect(getBarTempos(timeline, 4)).toEqual([65, 65, 65, 65]);
  });

  test('before second 0 leaves the first beat at second 0', () => {
    const timeline = applyEdit(createTimeline(), -0.1, { soundSet: 'rim' });

    expect(getOnsets(timeline.getSoundEvents(-1, 0.6))).toEqual([0, 0.5]);
  });
});

import {
  createTimeline,
  getBarTempos,
  getDownbeats,
  getMutedBarNumbers,
  getOnsets,
} from './timelineQueries';

const DROP = { on: true, playBars: 2, muteBars: 1 };
const BUILD = { on: true, stepBpm: 5, everyBars: 2, targetBpm: 110 };
const MODULATION = {
  on: true,
  afterBars: 4,
  fromNote: 'quarter',
  toNote: 'dottedQuarter',
} as const;

describe('click drop', () => {
  test('2+1 mutes bars 3 and 6', () => {
    expect(getMutedBarNumbers(createTimeline({ drop: DROP }), 14)).toEqual([3, 6]);
  });

  test('muted bars have no sound in any layer', () => {
    const timeline = createTimeline({
      drop: DROP,
      subdivision: 'sixteenth',
      poly: { mode: 'meter' },
    });

    expect(timeline.getSoundEvents(4, 6)).toEqual([]);
    expect(timeline.getSoundEvents(10, 12)).toEqual([]);
  });

  test('the click returns on the downbeat after a muted bar', () => {
    const timeline = createTimeline({ drop: DROP, subdivision: 'sixteenth' });

    expect(getOnsets(timeline.getSoundEvents(3.8, 6.1))).toEqual([3.875, 6]);
  });

  test('a muted bar still has its beats', () => {
    expect(getOnsets(createTimeline({ drop: DROP }).getBeats(4, 6))).toEqual([4, 4.5, 5, 5.5]);
  });

  test('a two-bar count-in puts bar 1 at 4 s and the first muted bar at 8 s', () => {
    expect(getDownbeats(createTimeline({ drop: DROP }, 2), 9)).toMatchObject([
      { onsetSeconds: 0, isMuted: false, isCountIn: true },
      { onsetSeconds: 2, isMuted: false, isCountIn: true },
      { onsetSeconds: 4, isMuted: false, barNumber: 1 },
      { onsetSeconds: 6, isMuted: false, barNumber: 2 },
      { onsetSeconds: 8, isMuted: true, barNumber: 3 },
    ]);
  });
});

describe('tempo build', () => {
  test('reaches its target at bar 5 and stays there', () => {
    const timeline = createTimeline({ bpm: 100, build: BUILD });

    expect(getBarTempos(timeline, 8)).toEqual([100, 100, 105, 105, 110, 110, 110, 110]);
  });

  test.each([
    [3, 4.8],
    [5, 328 / 35],
    [6, 4448 / 385],
  ])('starts bar %i at %f s', (barNumber, expectedSeconds) => {
    const downbeats = getDownbeats(createTimeline({ bpm: 100, build: BUILD }), 12);

    expect(downbeats[barNumber - 1].onsetSeconds).toBeCloseTo(expectedSeconds, 9);
  });

  test('runs downward and shortens its last step', () => {
    const build = { on: true, stepBpm: 20, everyBars: 1, targetBpm: 75 };
    const timeline = createTimeline({ build });

    expect(getBarTempos(timeline, 5)).toEqual([120, 100, 80, 75, 75]);
    expect(getOnsets(getDownbeats(timeline, 11))).toEqual([0, 2, 4.4, 7.4, 10.6]);
  });

  test('does not count the count-in', () => {
    const timeline = createTimeline({ bpm: 100, build: BUILD }, 2);

    expect(getBarTempos(timeline, 5)).toEqual([100, 100, 100, 100, 105]);
  });
});

describe('metric modulation', () => {
  test('happens once, at bar 5', () => {
    const timeline = createTimeline({ modulation: MODULATION });

    expect(getBarTempos(timeline, 9)).toEqual([120, 120, 120, 120, 80, 80, 80, 80, 80]);
  });

  test('changes the beat length from the barline', () => {
    const timeline = createTimeline({ modulation: MODULATION });

    expect(getOnsets(timeline.getSoundEvents(7.5, 9))).toEqual([7.5, 8, 8.75]);
  });

  test('keeps a fractional tempo exact', () => {
    expect(createTimeline({ bpm: 100, modulation: MODULATION }).getPosition(60).bpm).toBe(200 / 3);
  });

  test('follows the build step of its bar and ends the build', () => {
    const build = { ...BUILD, targetBpm: 200 };
    const timeline = createTimeline({ bpm: 110, build, modulation: MODULATION });

    expect(getBarTempos(timeline, 8)).toEqual([110, 110, 115, 115, 80, 80, 80, 80]);
  });

  test('is skipped when out of range, and the build continues', () => {
    const build = { ...BUILD, stepBpm: 1 };
    const timeline = createTimeline({ bpm: 20, build, modulation: MODULATION });

    expect(getBarTempos(timeline, 7)).toEqual([20, 20, 21, 21, 22, 22, 23]);
  });
});

describe('trainer progress', () => {
  test('is null for trainers that are off', () => {
    expect(createTimeline().getTrainerProgress(3)).toEqual({
      dropBarsRemaining: null,
      buildBarsRemaining: null,
      nextBuildBpm: null,
      modulationBarsRemaining: null,
      isModulated: false,
    });
  });

  test('shows the full counts during the count-in', () => {
    const timeline = createTimeline(
      { bpm: 100, drop: DROP, build: BUILD, modulation: MODULATION },
      2,
    );

    expect(timeline.getTrainerProgress(0)).toEqual({
      dropBarsRemaining: 2,
      buildBarsRemaining: 2,
      nextBuildBpm: 105,
      modulationBarsRemaining: 4,
      isModulated: false,
    });
  });

  test.each([
    [0, 2],
    [2, 1],
    [4, 3],
    [8, 1],
    [10, 2],
  ])('at %i s a 2+3 drop switches in %i bars', (seconds, expected) => {
    const timeline = createTimeline({ drop: { ...DROP, muteBars: 3 } });

    expect(timeline.getTrainerProgress(seconds).dropBarsRemaining).toBe(expected);
  });

  test.each([
    [3, { buildBarsRemaining: 1, nextBuildBpm: 105 }],
    [5, { buildBarsRemaining: 2, nextBuildBpm: 110 }],
    [10, { buildBarsRemaining: null, nextBuildBpm: null }],
  ])('at %i s the build reports %j', (seconds, expected) => {
    const timeline = createTimeline({ bpm: 100, build: BUILD });

    expect(timeline.getTrainerProgress(seconds)).toMatchObject(expected);
  });

  test.each([
    [7, { modulationBarsRemaining: 1, isModulated: false }],
    [8, { modulationBarsRemaining: null, isModulated: true }],
  ])('at %i s the modulation reports %j', (seconds, expected) => {
    const timeline = createTimeline({ modulation: MODULATION });

    expect(timeline.getTrainerProgress(seconds)).toMatchObject(expected);
  });

  test('does not count down to a modulation that is skipped', () => {
    const timeline = createTimeline({ bpm: 20, modulation: MODULATION });

    expect(timeline.getTrainerProgress(0).modulationBarsRemaining).toBeNull();
  });
});

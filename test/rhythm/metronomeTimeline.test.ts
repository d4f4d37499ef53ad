import {
  createTimeline,
  filterByLayer,
  filterBySample,
  getDownbeats,
  getGains,
  getOnsets,
  getSampleIds,
} from './timelineQueries';

describe('meter', () => {
  test('7/8 as 2+2+3 accents the start of each group', () => {
    const events = createTimeline({ num: 7, den: 8, grouping: [2, 2, 3] }).getSoundEvents(0, 2);

    expect(getOnsets(filterBySample(events, 'woodblock-downbeat'))).toEqual([0, 1.75]);
    expect(getOnsets(filterBySample(events, 'woodblock-accent'))).toEqual([0.5, 1]);
    expect(getOnsets(filterBySample(events, 'woodblock-beat'))).toEqual([0.25, 0.75, 1.25, 1.5]);
  });

  test('13/8 as 3+3+3+2+2 accents beats 1, 4, 7, 10 and 12', () => {
    const beats = createTimeline({ num: 13, den: 8, grouping: [3, 3, 3, 2, 2] }).getBeats(0, 3.25);

    const accentedBeats = beats.filter((beat) => beat.level === 'accent');

    expect(accentedBeats.map((beat) => beat.beatIndex + 1)).toEqual([1, 4, 7, 10, 12]);
  });

  test('32/1 at 20 BPM has beat 2 at 12 s and bar 2 at 384 s', () => {
    const timeline = createTimeline({ bpm: 20, num: 32, den: 1 });

    expect(getOnsets(timeline.getSoundEvents(0, 13))).toEqual([0, 12]);
    expect(getOnsets(getDownbeats(timeline, 385))).toEqual([0, 384]);
  });

  test('an unaccented first beat uses the plain beat sample', () => {
    const timeline = createTimeline({ num: 2, accents: ['normal', 'accent'], soundSet: 'rim' });

    expect(getSampleIds(timeline.getSoundEvents(0, 1))).toEqual(['rim-beat', 'rim-accent']);
  });

  test('the subdivisions of beats that are off still sound', () => {
    const timeline = createTimeline({
      bpm: 100,
      subdivision: 'eighth',
      accents: ['off', 'off', 'off', 'off'],
    });

    expect(getOnsets(timeline.getSoundEvents(0, 2.4))).toEqual([0.3, 0.9, 1.5, 2.1]);
  });

  test.each([
    [133, 31_920],
    [233, 55_920],
  ])('sixteenths at %i BPM have onset index %i at one hour', (bpm, onsetIndex) => {
    const events = createTimeline({ bpm, subdivision: 'sixteenth' }).getSoundEvents(0, 3601);

    expect(events[onsetIndex].onsetSeconds).toBeCloseTo(3600, 9);
  });
});

describe('feel', () => {
  test('60 % swing moves sixteenths', () => {
    const timeline = createTimeline({ subdivision: 'sixteenth', feel: 'swing', swingPct: 60 });

    expect(getOnsets(timeline.getSoundEvents(0, 0.51))).toEqual([0, 0.15, 0.3, 0.4, 0.5]);
  });

  test('shuffle puts the off-beat eighth at two thirds', () => {
    const timeline = createTimeline({ bpm: 100, subdivision: 'eighth', feel: 'shuffle' });

    expect(getOnsets(timeline.getSoundEvents(0, 1.1))).toEqual([0, 0.4, 0.6, 1]);
  });

  test('60 % bounce swings each pair of sixteenths', () => {
    const timeline = createTimeline({ bpm: 100, feel: 'bounce', swingPct: 60 });

    expect(getOnsets(timeline.getSoundEvents(0, 0.61))).toEqual([0, 0.18, 0.3, 0.48, 0.6]);
  });
});

describe('nested tuplet', () => {
  test('3×5 at 80 BPM has an onset every 0.05 s', () => {
    const tupletNest = { outer: 3, inner: 5 };
    const timeline = createTimeline({ bpm: 80, subdivision: 'nested', tupletNest });

    expect(getOnsets(timeline.getSoundEvents(0, 0.76))).toEqual([
      0, 0.05, 0.1, 0.15, 0.2, 0.25, 0.3, 0.35, 0.4, 0.45, 0.5, 0.55, 0.6, 0.65, 0.7, 0.75,
    ]);
  });

  test('the inner onsets of 3×5 have half the gain of the outer ones', () => {
    const tupletNest = { outer: 3, inner: 5 };
    const timeline = createTimeline({ bpm: 80, subdivision: 'nested', tupletNest });

    expect(getGains(timeline.getSoundEvents(0, 0.76))).toEqual([
      1, 0.25, 0.25, 0.25, 0.25, 0.5, 0.25, 0.25, 0.25, 0.25, 0.5, 0.25, 0.25, 0.25, 0.25, 0.8,
    ]);
  });

  test('only the beats sound where subdivisions are under 2 ms apart', () => {
    const tupletNest = { outer: 8, inner: 8 };
    const timeline = createTimeline({ bpm: 400, den: 8, subdivision: 'nested', tupletNest });

    expect(getOnsets(timeline.getSoundEvents(0, 0.2))).toEqual([0, 0.075, 0.15]);
  });

  test('subdivisions exactly 2 ms apart sound in every beat', () => {
    const tupletNest = { outer: 6, inner: 10 };
    const timeline = createTimeline({ bpm: 250, den: 8, subdivision: 'nested', tupletNest });

    expect(timeline.getSoundEvents(3600, 3606)).toHaveLength(3000);
  });
});

describe('accent practice', () => {
  test('accents exactly the cells of the pattern', () => {
    const accentPattern = [false, true, true, false];
    const timeline = createTimeline({ num: 2, subdivision: 'eighth', accentPattern });

    expect(getSampleIds(timeline.getSoundEvents(0, 1))).toEqual([
      'woodblock-beat',
      'woodblock-accent',
      'woodblock-accent',
      'woodblock-subdivision',
    ]);
  });

  test('repeats a one-beat pattern in a bar of over 64 cells', () => {
    const accentPattern = [false, true, false, false];
    const timeline = createTimeline({ num: 17, subdivision: 'sixteenth', accentPattern });

    const accents = filterBySample(timeline.getSoundEvents(0, 1.5), 'woodblock-accent');

    expect(getOnsets(accents)).toEqual([0.125, 0.625, 1.125]);
  });
});

describe('poly', () => {
  test('both layers of a 4:3 polyrhythm share the bar', () => {
    const timeline = createTimeline({ bpm: 100, poly: { mode: 'rhythm', a: 4, b: 3 } });

    const events = timeline.getSoundEvents(0, 2.4);

    expect(getOnsets(filterByLayer(events, 'click'))).toEqual([0, 0.6, 1.2, 1.8]);
    expect(getOnsets(filterByLayer(events, 'poly'))).toEqual([0, 0.8, 1.6]);
  });

  test('only layer A takes the subdivision and the feel', () => {
    const timeline = createTimeline({ feel: 'swing', poly: { mode: 'rhythm', a: 2, b: 5 } });

    const events = timeline.getSoundEvents(0, 2);

    expect(getOnsets(filterByLayer(events, 'click'))).toEqual([0, 0.6, 1, 1.6]);
    expect(getOnsets(filterByLayer(events, 'poly'))).toEqual([0, 0.4, 0.8, 1.2, 1.6]);
  });

  test('the downbeats of 4/4 and 7/8 coincide after 14 s', () => {
    const timeline = createTimeline({ poly: { mode: 'meter', meter2: { num: 7, den: 8 } } });

    const events = timeline.getSoundEvents(0, 14.1);

    expect(getOnsets(filterBySample(events, 'woodblock-downbeat'))).toEqual([
      0, 2, 4, 6, 8, 10, 12, 14,
    ]);
    expect(getOnsets(filterBySample(events, 'poly-downbeat'))).toEqual([
      0, 1.75, 3.5, 5.25, 7, 8.75, 10.5, 12.25, 14,
    ]);
  });

  test('a beat of the second meter follows a tempo step that falls inside it', () => {
    const timeline = createTimeline({
      bpm: 60,
      num: 3,
      build: { on: true, stepBpm: 40, everyBars: 1, targetBpm: 100 },
      poly: { mode: 'meter', meter2: { num: 2, den: 2 } },
    });

    expect(getOnsets(filterByLayer(timeline.getSoundEvents(0, 5), 'poly'))).toEqual([
      0, 2, 3.6, 4.8,
    ]);
  });
});

describe('count-in', () => {
  test('plays only stick beats', () => {
    const timeline = createTimeline({ num: 2, subdivision: 'triplet', poly: { mode: 'meter' } }, 1);

    expect(timeline.getSoundEvents(0, 1)).toMatchObject([
      { sampleId: 'countIn-stick', onsetSeconds: 0 },
      { sampleId: 'countIn-stick', onsetSeconds: 0.5 },
    ]);
  });

  test('sounds when only the subdivisions do', () => {
    const volumes = { accent: 0, beat: 0, sub: 0.5 };
    const timeline = createTimeline({ num: 2, accents: ['off', 'off'], volumes }, 1);

    expect(getGains(timeline.getSoundEvents(0, 1))).toEqual([0.5, 0.5]);
  });

  test('has its own bar numbers', () => {
    expect(getDownbeats(createTimeline({}, 2), 5)).toMatchObject([
      { barNumber: 1, isCountIn: true },
      { barNumber: 2, isCountIn: true },
      { barNumber: 1, isCountIn: false },
    ]);
  });
});

describe('queries', () => {
  test('with all volumes at 0 there are beats and no sound events', () => {
    const timeline = createTimeline({ volumes: { accent: 0, beat: 0, sub: 0 } });

    expect(timeline.getSoundEvents(0, 2)).toEqual([]);
    expect(getOnsets(timeline.getBeats(0, 2))).toEqual([0, 0.5, 1, 1.5]);
  });

  test('an event window includes its start and excludes its end', () => {
    expect(getOnsets(createTimeline().getSoundEvents(0.5, 1.5))).toEqual([0.5, 1]);
  });

  test('a beat window includes the beat in progress', () => {
    expect(getOnsets(createTimeline().getBeats(0.7, 1.5))).toEqual([0.5, 1]);
  });

  test('there are no beats before second 0', () => {
    expect(createTimeline().getBeats(-1, 0)).toEqual([]);
  });

  test('the position names the bar, the beat and its elapsed part', () => {
    expect(createTimeline().getPosition(3.125)).toEqual({
      barNumber: 2,
      isCountIn: false,
      isMuted: false,
      bpm: 120,
      beatIndex: 2,
      beatFraction: 0.25,
      barStartSeconds: 2,
    });
  });

  test('the position before second 0 is the first beat', () => {
    expect(createTimeline().getPosition(-0.1)).toMatchObject({
      barNumber: 1,
      beatIndex: 0,
      beatFraction: 0,
    });
  });
});

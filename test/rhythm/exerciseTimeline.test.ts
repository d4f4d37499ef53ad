import fc from 'fast-check';
import { EXERCISES, findExercise } from '../../src/data/exerciseLibrary';
import {
  continueExerciseTimeline,
  createExerciseTimeline,
} from '../../src/rhythm/exerciseTimeline';
import type { Exercise, StrokeEvent } from '../../src/types/exercise';
import type { ExerciseSetup } from '../../src/types/timeline';
import { filterByLayer, getGains, getOnsets, getPeakGain, getSampleIds } from './timelineQueries';

const TAP: StrokeEvent = {
  tick: 0,
  durationTicks: 240,
  hand: 'R',
  type: 'tap',
  accent: false,
  graceCount: 0,
  barIndex: 0,
};
const FLAM: StrokeEvent = { ...TAP, type: 'flam', graceCount: 1 };
const DRAG: StrokeEvent = { ...TAP, type: 'drag', graceCount: 2 };
const BUZZ: StrokeEvent = { ...TAP, type: 'buzz' };

function createSetup(exercise: Exercise, overrides: Partial<ExerciseSetup> = {}): ExerciseSetup {
  return {
    exercise,
    bpm: 120,
    isClickOn: false,
    isSwapped: false,
    soundSet: 'woodblock',
    volumes: { accent: 1, beat: 1, sub: 1 },
    ...overrides,
  };
}

function createTimeline(
  events: StrokeEvent[],
  overrides: Partial<ExerciseSetup> = {},
  countInBars = 0,
) {
  return createExerciseTimeline(createSetup({ ...EXERCISES[0], events }, overrides), countInBars);
}

describe('strokes', () => {
  test('the phrase loops without a gap', () => {
    const timeline = createTimeline([TAP, { ...TAP, tick: 7440 }]);

    expect(getOnsets(timeline.getSoundEvents(-1, 8.1))).toEqual([0, 3.875, 4, 7.875, 8]);
  });

  test('pass 1,001 at 133 BPM has not drifted', () => {
    const [event] = createTimeline([TAP], { bpm: 133 }).getSoundEvents(3608, 3610);

    expect(event.onsetSeconds).toBeCloseTo(480_000 / 133, 9);
  });

  test('an accent is over twice as loud as a tap, and a tap as a grace stroke', () => {
    const timeline = createTimeline([
      { ...FLAM, accent: true },
      { ...TAP, tick: 240 },
    ]);

    const [graceGain, accentGain, tapGain] = getGains(timeline.getSoundEvents(-1, 1));

    expect(accentGain / tapGain).toBeGreaterThan(2);
    expect(tapGain / graceGain).toBeGreaterThan(2);
  });

  test('a five-stroke roll is two doubles and an accent', () => {
    const timeline = createExerciseTimeline(createSetup(findExercise('five-stroke-roll')), 0);

    expect(getSampleIds(timeline.getSoundEvents(0, 0.4))).toEqual([
      'stroke-roll-R',
      'stroke-roll-R',
      'stroke-roll-L',
      'stroke-roll-L',
      'stroke-accent-R',
    ]);
  });

  test('swapping hands mirrors main and grace strokes', () => {
    const timeline = createTimeline([FLAM], { isSwapped: true });

    expect(getSampleIds(timeline.getSoundEvents(-1, 1))).toEqual(['stroke-flam-R', 'stroke-tap-L']);
  });
});

describe('grace strokes', () => {
  test('a flam has one, by the other hand, 30 ms early', () => {
    expect(createTimeline([FLAM]).getSoundEvents(-1, 1)).toMatchObject([
      { sampleId: 'stroke-flam-L', onsetSeconds: -0.03 },
      { sampleId: 'stroke-tap-R', onsetSeconds: 0 },
    ]);
  });

  test('a drag on tick 0 has two on every pass', () => {
    const events = createTimeline([DRAG]).getSoundEvents(-0.1, 4.1);

    expect(getOnsets(events)).toEqual([-0.06, -0.03, 0, 3.94, 3.97, 4]);
  });

  test('their spacing shrinks to fit after the previous stroke', () => {
    const timeline = createTimeline([TAP, { ...DRAG, tick: 240 }], { bpm: 400 });

    expect(getOnsets(timeline.getSoundEvents(0, 1))).toEqual([0, 0.0125, 0.025, 0.0375]);
  });

  test('their spacing shrinks across the loop point', () => {
    const timeline = createTimeline([DRAG, { ...TAP, tick: 7440 }], { bpm: 400 });

    expect(getOnsets(timeline.getSoundEvents(1, 1.3))).toEqual([1.1625, 1.175, 1.1875, 1.2]);
  });

  test('those of tick 0 sound at the end of the count-in', () => {
    const events = createTimeline([FLAM], {}, 2).getSoundEvents(-1, 5);

    expect(getOnsets(filterByLayer(events, 'stroke'))).toEqual([3.97, 4]);
  });
});

describe('buzz', () => {
  test.each([
    [400, [0, 0.0125, 0.025]],
    [100, [0, 0.03, 0.06, 0.09, 0.12]],
  ])('a sixteenth at %i BPM bounces at %j', (bpm, expected) => {
    expect(getOnsets(createTimeline([BUZZ], { bpm }).getSoundEvents(0, 1))).toEqual(expected);
  });

  test('a sixteenth at 20 BPM still bounces in the last 30 ms of its 0.75 s', () => {
    expect(createTimeline([BUZZ], { bpm: 20 }).getSoundEvents(0.72, 1)).toHaveLength(1);
  });

  test('each bounce is softer than the one before', () => {
    const timeline = createTimeline([BUZZ], { bpm: 400 });

    const [firstGain, secondGain, thirdGain] = getGains(timeline.getSoundEvents(0, 1));

    expect(secondGain).toBeLessThan(firstGain);
    expect(thirdGain).toBeLessThan(secondGain);
  });
});

describe('click', () => {
  test('plays quarter notes in the chosen sound set', () => {
    const timeline = createTimeline([TAP], { isClickOn: true, soundSet: 'rim' });

    expect(filterByLayer(timeline.getSoundEvents(1.5, 3), 'click')).toMatchObject([
      { sampleId: 'rim-beat', onsetSeconds: 1.5 },
      { sampleId: 'rim-downbeat', onsetSeconds: 2 },
      { sampleId: 'rim-beat', onsetSeconds: 2.5 },
    ]);
  });

  test('follows the volumes, which do not affect the strokes', () => {
    const volumes = { accent: 0, beat: 0, sub: 0 };
    const timeline = createTimeline([TAP], { isClickOn: true, volumes });

    expect(getSampleIds(timeline.getSoundEvents(0, 4))).toEqual(['stroke-tap-R']);
  });

  test('the count-in sounds with the click off', () => {
    const events = createTimeline([TAP], { isClickOn: false }, 1).getSoundEvents(0, 4);

    expect(getOnsets(filterByLayer(events, 'click'))).toEqual([0, 0.5, 1, 1.5]);
  });

  test('the beats continue with the click off', () => {
    expect(getOnsets(createTimeline([TAP], { isClickOn: false }).getBeats(0, 1))).toEqual([0, 0.5]);
  });
});

describe('an edit while playing', () => {
  test('a tempo change keeps the position in the phrase', () => {
    const previous = createTimeline([TAP, { ...TAP, tick: 5760 }]);

    const timeline = continueExerciseTimeline(previous, { ...previous.setup, bpm: 60 }, 7);

    expect(getOnsets(timeline.getSoundEvents(0, 16))).toEqual([7, 9, 15]);
  });

  test('a tempo change in the count-in moves the first stroke', () => {
    const previous = createTimeline([TAP], {}, 1);

    const timeline = continueExerciseTimeline(previous, { ...previous.setup, bpm: 60 }, 1.25);

    expect(getOnsets(filterByLayer(timeline.getSoundEvents(0, 4), 'stroke'))).toEqual([2.75]);
  });

  test('the stroke at the change time keeps its grace stroke', () => {
    const previous = createTimeline([FLAM]);

    const timeline = continueExerciseTimeline(previous, { ...previous.setup, isSwapped: true }, 4);

    expect(getSampleIds(timeline.getSoundEvents(3, 5))).toEqual(['stroke-flam-R', 'stroke-tap-L']);
  });

  test('a flam just before the change time is not repeated', () => {
    const previous = createTimeline([{ ...FLAM, tick: 7440 }]);

    const timeline = continueExerciseTimeline(previous, { ...previous.setup, bpm: 400 }, 4);

    expect(timeline.getSoundEvents(3, 5)).toEqual([]);
  });
});

describe('the exercise library', () => {
  /** Returns the hand of each onset of the first pass. The bounces of a buzz count once. */
  function getSoundedHands(exercise: Exercise, bpm: number) {
    const lastStrokeSeconds = (exercise.events.at(-1).tick / 960) * (60 / bpm);
    const timeline = createExerciseTimeline(createSetup(exercise, { bpm }), 0);
    return getSampleIds(timeline.getSoundEvents(-1, lastStrokeSeconds + 0.001))
      .filter((id, index, ids) => !(id.startsWith('stroke-buzz') && id === ids[index - 1]))
      .map((id) => id.at(-1));
  }

  test.each(EXERCISES)('$id has one onset for each sticking letter at any tempo', (exercise) => {
    const letters = exercise.stickingText.toUpperCase().match(/[RL]/g);

    expect(getSoundedHands(exercise, 20)).toEqual(letters);
    expect(getSoundedHands(exercise, exercise.suggestedBpm)).toEqual(letters);
    expect(getSoundedHands(exercise, 400)).toEqual(letters);
  });

  /** A timeline with the click on, and the time of one of its onsets. */
  const instantArbitrary = fc
    .tuple(
      fc.constantFrom(...EXERCISES),
      fc.integer({ min: 20, max: 400 }),
      fc.nat(2),
      fc.nat(3600),
    )
    .map(([exercise, bpm, countInBars, elapsedSeconds]) => {
      const setup = createSetup(exercise, { bpm, isClickOn: true });
      const timeline = createExerciseTimeline(setup, countInBars);
      const [event] = timeline.getSoundEvents(elapsedSeconds, elapsedSeconds + 4);
      return { timeline, seconds: event.onsetSeconds };
    });

  test('adjacent windows give exactly the events of one long window', () => {
    fc.assert(
      fc.property(instantArbitrary, ({ timeline, seconds }) => {
        expect([
          ...timeline.getSoundEvents(seconds - 3, seconds),
          ...timeline.getSoundEvents(seconds, seconds + 3),
        ]).toEqual(timeline.getSoundEvents(seconds - 3, seconds + 3));
      }),
      { seed: 1 },
    );
  });

  test('continuing on an onset neither doubles nor loses an event', () => {
    fc.assert(
      fc.property(instantArbitrary, ({ timeline, seconds }) => {
        const continued = continueExerciseTimeline(timeline, timeline.setup, seconds);

        expect(continued.getSoundEvents(seconds, seconds + 3)).toHaveLength(
          timeline.getSoundEvents(seconds, seconds + 3).length,
        );
      }),
      { seed: 1 },
    );
  });

  test('at most two grace strokes, and nothing else, precede the change time', () => {
    fc.assert(
      fc.property(instantArbitrary, ({ timeline, seconds }) => {
        const continued = continueExerciseTimeline(timeline, timeline.setup, seconds);

        const sampleIds = getSampleIds(continued.getSoundEvents(seconds - 3, seconds));

        expect(sampleIds.join('')).toMatch(/^(stroke-(flam|drag)-[RL]){0,2}$/);
      }),
      { seed: 1 },
    );
  });

  test('the highest gains of the layers sum to at most 1', () => {
    fc.assert(
      fc.property(instantArbitrary, ({ timeline }) => {
        expect(getPeakGain(timeline.getSoundEvents(-1, 48))).toBeLessThanOrEqual(1);
      }),
      { seed: 1 },
    );
  });
});

import fc from 'fast-check';
import {
  continueMetronomeTimeline,
  createMetronomeTimeline,
} from '../../src/rhythm/metronomeTimeline';
import { metronomeStateArbitrary } from '../support/metronomeStateArbitrary';
import { filterByLayer, getPeakGain } from './timelineQueries';

fc.configureGlobal({ seed: 1, numRuns: 200 });

const editArbitrary = fc.record({
  state: metronomeStateArbitrary,
  delaySeconds: fc.nat(20_000).map((delayMs) => delayMs / 1000),
  options: fc.record({ isPresetOpened: fc.boolean(), isTempoSet: fc.boolean() }),
});

/** A timeline after up to two edits. */
const timelineArbitrary = fc
  .tuple(metronomeStateArbitrary, fc.nat(2), fc.array(editArbitrary, { maxLength: 2 }))
  .map(([firstState, countInBars, edits]) =>
    edits.reduce(
      (timeline, { state, delaySeconds, options }) =>
        continueMetronomeTimeline(
          timeline,
          state,
          timeline.origin.startSeconds + delaySeconds,
          options,
        ),
      createMetronomeTimeline(firstState, countInBars),
    ),
  );

/** A timeline and a time in its first ten hours. Half of the times are exactly on an onset. */
const instantArbitrary = fc
  .tuple(timelineArbitrary, fc.oneof(fc.nat(30_000), fc.nat(36_000_000)), fc.boolean())
  .map(([timeline, elapsedMs, isOnOnset]) => {
    const seconds = timeline.origin.startSeconds + elapsedMs / 1000;
    const [nextEvent] = timeline.getSoundEvents(seconds, seconds + 3);
    return { timeline, seconds: isOnOnset && nextEvent ? nextEvent.onsetSeconds : seconds };
  });

test('onsets are ordered', () => {
  fc.assert(
    fc.property(instantArbitrary, ({ timeline, seconds }) => {
      const onsets = timeline
        .getSoundEvents(seconds, seconds + 4)
        .map((event) => event.onsetSeconds);

      expect(onsets).toEqual([...onsets].sort((left, right) => left - right));
    }),
  );
});

test('adjacent windows give exactly the events of one long window', () => {
  fc.assert(
    fc.property(instantArbitrary, ({ timeline, seconds }) => {
      expect([
        ...timeline.getSoundEvents(seconds - 1, seconds),
        ...timeline.getSoundEvents(seconds, seconds + 1),
      ]).toEqual(timeline.getSoundEvents(seconds - 1, seconds + 1));
    }),
  );
});

test('the tempo stays within 20 to 400', () => {
  fc.assert(
    fc.property(instantArbitrary, ({ timeline, seconds }) => {
      const { bpm } = timeline.getPosition(seconds);

      expect(bpm).toBeGreaterThanOrEqual(20);
      expect(bpm).toBeLessThanOrEqual(400);
    }),
  );
});

test('the beat fraction stays within [0, 1)', () => {
  fc.assert(
    fc.property(instantArbitrary, ({ timeline, seconds }) => {
      const { beatFraction } = timeline.getPosition(seconds);

      expect(beatFraction).toBeGreaterThanOrEqual(0);
      expect(beatFraction).toBeLessThan(1);
    }),
  );
});

test('the highest gains of the layers sum to at most 1', () => {
  fc.assert(
    fc.property(instantArbitrary, ({ timeline, seconds }) => {
      expect(getPeakGain(timeline.getSoundEvents(seconds - 5, seconds + 5))).toBeLessThanOrEqual(1);
    }),
  );
});

test('every event is audible', () => {
  fc.assert(
    fc.property(instantArbitrary, ({ timeline, seconds }) =>
      timeline.getSoundEvents(seconds, seconds + 4).every((event) => event.gain > 0),
    ),
  );
});

test.each(['click', 'poly'] as const)(
  'continuing with the same state neither doubles, loses nor moves a %s onset',
  (layer) => {
    fc.assert(
      fc.property(instantArbitrary, ({ timeline, seconds }) => {
        const continued = continueMetronomeTimeline(timeline, timeline.state, seconds);
        const expectedEvents = timeline
          .getSoundEvents(seconds, seconds + 4)
          .map((event) => ({ ...event, onsetSeconds: expect.closeTo(event.onsetSeconds, 7) }));

        const events = continued.getSoundEvents(seconds - 1, seconds + 4);

        expect(filterByLayer(events, layer)).toEqual(filterByLayer(expectedEvents, layer));
      }),
    );
  },
);

test('a tempo change keeps the onsets that fall exactly on the change time', () => {
  fc.assert(
    fc.property(instantArbitrary, fc.integer({ min: 20, max: 400 }), (instant, bpm) => {
      const { timeline, seconds } = instant;
      const { layer, beatIndex, onsetSeconds } = timeline
        .getBeats(seconds + 13, seconds + 14)
        .at(-1);

      const continued = continueMetronomeTimeline(
        timeline,
        { ...timeline.state, bpm },
        onsetSeconds,
      );

      expect(continued.getBeats(onsetSeconds, onsetSeconds + 0.001)).toContainEqual(
        expect.objectContaining({ layer, beatIndex, onsetSeconds }),
      );
    }),
  );
});

test('no edit sounds before its change time', () => {
  fc.assert(
    fc.property(instantArbitrary, editArbitrary, ({ timeline, seconds }, { state, options }) =>
      continueMetronomeTimeline(timeline, state, seconds, options)
        .getSoundEvents(seconds - 1, seconds + 1)
        .every((event) => event.onsetSeconds >= seconds),
    ),
  );
});

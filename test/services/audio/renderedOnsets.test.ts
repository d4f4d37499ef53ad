import { EXERCISES } from '../../../src/data/exerciseLibrary';
import { SOUND_SETS } from '../../../src/types/metronome';
import { detectOnsets, getOnsetOffsetsMs } from '../../support/detectOnsets';
import { createClickTimeline, createStrokeTimeline, renderTimeline } from './support/timelines';

function getOnsetFrames(pcm: Int16Array) {
  return detectOnsets(pcm).map(({ frame }) => frame);
}

test.each(SOUND_SETS)('every role of the %s set starts on its exact frame', (soundSet) => {
  const timeline = createClickTimeline({
    soundSet,
    subdivision: 'eighth',
    accents: ['accent', 'accent', 'normal', 'normal'],
  });

  const pcm = renderTimeline(timeline, 0, 1.2);

  expect(getOnsetFrames(pcm)).toEqual([0, 12_000, 24_000, 36_000, 48_000]);
});

test('acceptance check 8: the grace stroke of a flam sounds 30 ms before the beat', () => {
  const pcm = renderTimeline(createStrokeTimeline('flam', { isClickOn: true }), -0.1, 0.1);

  expect(getOnsetFrames(pcm)).toEqual([3360, 4800]);
});

test('the grace strokes of a drag sound 60 and 30 ms before the beat', () => {
  const pcm = renderTimeline(createStrokeTimeline('drag'), -0.1, 0.1);

  expect(getOnsetFrames(pcm)).toEqual([1920, 3360, 4800]);
});

test('a grace stroke is under half as loud as its main stroke', () => {
  const [grace, main] = detectOnsets(renderTimeline(createStrokeTimeline('flam'), -0.1, 0.1));

  expect(grace?.level).toBeLessThan(Number(main?.level) / 2);
});

test('a buzz sounds as bounces about 30 ms apart', () => {
  const timeline = createStrokeTimeline('multiple-bounce-roll', { bpm: 125 });

  const onsets = detectOnsets(renderTimeline(timeline, 0, 0.13));

  expect(getOnsetOffsetsMs(onsets)).toEqual([0, 30, 60, 90, 120]);
});

test('both layers of a 4:3 polyrhythm sound', () => {
  const poly = { mode: 'rhythm', a: 4, b: 3 } as const;

  const onsets = detectOnsets(renderTimeline(createClickTimeline({ bpm: 100, poly }), 0, 2.4));

  expect(getOnsetOffsetsMs(onsets)).toEqual([0, 600, 800, 1200, 1600, 1800]);
});

const exercisesWithoutBuzz = EXERCISES.filter(({ events }) =>
  events.every(({ type }) => type !== 'buzz'),
);

test.each(exercisesWithoutBuzz)('$id has one onset for each sticking letter', (exercise) => {
  // At 120 BPM the second pass lasts from 4 s to 8 s.
  const pcm = renderTimeline(createStrokeTimeline(exercise.id, { bpm: 120 }), 3.8, 7.999);

  const phraseOnsets = detectOnsets(pcm).filter(({ seconds }) => seconds > 0.199);

  expect(phraseOnsets).toHaveLength(exercise.stickingText.replace(/[^RL]/gi, '').length);
});

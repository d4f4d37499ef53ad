import { continueExerciseTimeline } from '../../../src/rhythm/exerciseTimeline';
import type { MetronomeOverrides } from '../../support/createMetronomeState';
import {
  createSimulatedPhone,
  DEFAULT_LATENCIES,
  NO_OPEN_RESOURCES,
} from './support/createSimulatedPhone';
import { type EditStatistics, measureEdits } from './support/measureEdits';
import { createClickTimeline, createEdit, createStrokeTimeline } from './support/timelines';

/** Returns a phone whose clock reads 3 s. Each playlist after the first loads in `editLoadMs`. */
async function createPlayingPhone(overrides: MetronomeOverrides = {}, editLoadMs = 50) {
  const getLatencies = jest
    .fn(() => ({ ...DEFAULT_LATENCIES, loadMs: editLoadMs }))
    .mockReturnValueOnce(DEFAULT_LATENCIES);
  const phone = createSimulatedPhone({ getLatencies });
  const timeline = createClickTimeline(overrides);
  await phone.startPlayback(timeline);
  phone.advanceTime(3250);
  return { phone, timeline };
}

test('a new tempo starts on a beat of the old one', async () => {
  const { phone, timeline } = await createPlayingPhone({ bpm: 60 });

  phone.engine.replaceTimeline(createEdit(timeline, { bpm: 200 }));
  phone.advanceTime(1800);

  // The switch waits for a display frame, which shifts the phase by 7 ms.
  expect(phone.getClickTimesMs()).toEqual([250, 1250, 2250, 3250, 4257, 4557, 4857]);
});

test('120 BPM set just after a click at 20 BPM sounds within 1.5 s, with no doubled click', async () => {
  const { phone, timeline } = await createPlayingPhone({ bpm: 20 });

  phone.engine.replaceTimeline(createEdit(timeline, { bpm: 120 }));
  phone.advanceTime(2200);

  expect(phone.getClickTimesMs()).toEqual([250, 3250, 4200, 4700, 5200]);
});

test('a change between two slow beats does not omit the click just before it', async () => {
  const { phone, timeline } = await createPlayingPhone({ bpm: 20 });
  phone.advanceTime(2500);

  phone.engine.replaceTimeline(createEdit(timeline, { soundSet: 'beep' }));
  phone.advanceTime(1500);

  expect(phone.getClickTimesMs()).toEqual([250, 3250, 6250]);
});

test('a change waits for a beat of the primary layer', async () => {
  const poly = { mode: 'rhythm', a: 2, b: 16 } as const;
  const { phone, timeline } = await createPlayingPhone({ poly });
  const createTimeline = jest.fn(createEdit(timeline, {}));

  phone.engine.replaceTimeline(createTimeline);
  phone.advanceTime(2000);

  expect(createTimeline.mock.calls).toEqual([[4]]);
});

test.each([
  ['flam', [4223, 4253]],
  ['drag', [4190, 4220, 4250]],
])('the %s on which an edit takes effect has its grace strokes', async (id, expectedTimesMs) => {
  const phone = createSimulatedPhone();
  const timeline = createStrokeTimeline(id, { bpm: 60 });
  await phone.startPlayback(timeline);
  phone.advanceTime(3250);

  phone.engine.replaceTimeline((changeSeconds) =>
    continueExerciseTimeline(timeline, { ...timeline.setup, bpm: 61 }, changeSeconds),
  );
  phone.advanceTime(1500);

  expect(phone.getClickTimesMs().filter((timeMs) => timeMs > 4000)).toEqual(expectedTimesMs);
});

test('clock events carry the new timeline only after the switch', async () => {
  const { phone, timeline } = await createPlayingPhone();
  phone.engine.replaceTimeline(createEdit(timeline, { bpm: 200 }));

  phone.advanceTime(800);
  expect(phone.getEvents('clock').at(-1)?.timeline).toBe(timeline);

  phone.advanceTime(400);
  expect(phone.getEvents('clock').at(-1)?.timeline).toMatchObject({ state: { bpm: 200 } });
});

test('the clock keeps running in the gap between two streams', async () => {
  const { phone, timeline } = await createPlayingPhone();

  phone.engine.replaceTimeline(createEdit(timeline, { bpm: 200 }));
  phone.advanceTime(900);

  expect(phone.engine.getCurrentSeconds()).toBeCloseTo(3.9, 6);
});

test('an edit that is replaced within 150 ms is never mixed', async () => {
  const { phone, timeline } = await createPlayingPhone();
  const createFirstTimeline = jest.fn();

  phone.engine.replaceTimeline(createFirstTimeline);
  phone.advanceTime(140);
  phone.engine.replaceTimeline(createEdit(timeline, { bpm: 200 }));
  phone.advanceTime(2000);

  expect(createFirstTimeline).not.toHaveBeenCalled();
});

test('a second edit disposes the loaded stream of the first without playing it', async () => {
  const { phone, timeline } = await createPlayingPhone();
  phone.engine.replaceTimeline(createEdit(timeline, { bpm: 100 }));
  phone.advanceTime(300);

  phone.engine.replaceTimeline(createEdit(timeline, { bpm: 200 }));

  expect(phone.expo.playlists[1]?.getLifecycleCalls()).toEqual(['pause', 'destroy', 'release']);
});

test('an edit made while the samples load waits until the stream has played 1 s', async () => {
  const phone = createSimulatedPhone();
  const timeline = createClickTimeline();
  const createTimeline = jest.fn(createEdit(timeline, { bpm: 200 }));

  const startPromise = phone.startPlayback(timeline);
  phone.engine.replaceTimeline(createTimeline);
  await startPromise;
  phone.advanceTime(3000);

  expect(createTimeline.mock.calls).toEqual([[1.5]]);
});

test('a switch whose timer is late moves to a later beat', async () => {
  const { phone, timeline } = await createPlayingPhone();
  const createTimeline = jest.fn(createEdit(timeline, { bpm: 200 }));
  phone.engine.replaceTimeline(createTimeline);

  phone.advanceTime(800);
  phone.stallThread(100);
  phone.advanceTime(2000);

  expect(createTimeline.mock.calls).toEqual([[4], [5]]);
});

test('a stream that is not loaded in time is retried with a longer budget', async () => {
  const { phone, timeline } = await createPlayingPhone({ bpm: 240 }, 900);
  const createTimeline = jest.fn(createEdit(timeline, { bpm: 200 }));

  phone.engine.replaceTimeline(createTimeline);
  phone.advanceTime(5000);

  expect(createTimeline.mock.calls.length).toBeGreaterThan(2);
  expect(phone.getEvents('clock').at(-1)?.timeline).toMatchObject({ state: { bpm: 200 } });
});

test('an edit still sounds when loading takes longer than every budget', async () => {
  const { phone, timeline } = await createPlayingPhone({}, 2000);

  phone.engine.replaceTimeline(createEdit(timeline, { bpm: 200 }));
  phone.advanceTime(12_000);

  expect(phone.getEvents('clock').at(-1)?.timeline).toMatchObject({ state: { bpm: 200 } });
});

test('an edit in the background restarts the stream without a timer', async () => {
  const { phone, timeline } = await createPlayingPhone({ bpm: 60 });
  phone.enterBackground();

  phone.engine.replaceTimeline(createEdit(timeline, { bpm: 120 }));
  phone.advanceTime(1500);

  expect(phone.getClickTimesMs()).toEqual([250, 1250, 2250, 3250, 4050, 4550]);
});

test('a pending edit sounds when the app enters the background before its switch', async () => {
  const { phone, timeline } = await createPlayingPhone();
  phone.engine.replaceTimeline(createEdit(timeline, { bpm: 200 }));
  phone.advanceTime(300);

  phone.enterBackground();
  phone.advanceTime(1000);

  expect(phone.getEvents('clock').at(-1)?.timeline).toMatchObject({ state: { bpm: 200 } });
  expect(phone.getOpenResources().playlistCount).toBe(1);
});

test('an edit while stopped does nothing', () => {
  const phone = createSimulatedPhone();

  phone.engine.replaceTimeline(jest.fn());

  expect(phone.getOpenResources()).toEqual(NO_OPEN_RESOURCES);
});

test.each([45, 160])('edits on random phones double and miss no click at %d BPM', async (bpm) => {
  expect(await measureEdits(bpm, 25)).toMatchObject({ doubledClickCount: 0, missedClickCount: 0 });
});

describe('edits on random phones at 120 BPM', () => {
  let statistics: EditStatistics;

  beforeAll(async () => {
    statistics = await measureEdits(120, 100);
  });

  test('double and miss no click', () => {
    expect(statistics).toMatchObject({ doubledClickCount: 0, missedClickCount: 0 });
  });

  test('shift the phase by at most 30 ms at p95', () => {
    expect(statistics.p95PhaseErrorMs).toBeLessThanOrEqual(30);
  });

  test('are heard within 1.5 s at p95', () => {
    expect(statistics.p95EditToSoundMs).toBeLessThanOrEqual(1500);
  });
});

import type { UnknownAction } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { PlaybackProvider } from '../../src/context/PlaybackProvider';
import { ServicesContext } from '../../src/context/ServicesContext';
import { useCountInBeatIndex } from '../../src/hooks/playback/useCountInBeatIndex';
import { useExerciseTick } from '../../src/hooks/playback/useExerciseTick';
import { useSoundPreview } from '../../src/hooks/playback/useSoundPreview';
import { useSoundingBeat } from '../../src/hooks/playback/useSoundingBeat';
import { restoreMetronome, updatePoly } from '../../src/state/slices/metronomeSlice';
import { startPlayback, stopPlayback } from '../../src/state/slices/playbackSlice';
import { updateExerciseOptions } from '../../src/state/slices/practiceSlice';
import { setCountInBars } from '../../src/state/slices/settingsSlice';
import { createAppStore } from '../../src/state/store';
import { createFakeServices } from '../fakes/createFakeServices';
import { createMetronomeState } from '../support/createMetronomeState';

const START_METRONOME = startPlayback({ kind: 'metronome' });
const START_FLAM = startPlayback({ kind: 'exercise', exerciseId: 'flam' });

/** The flam card is at 125 BPM, where a millisecond is 2 ticks. */
function renderPlaybackHook<Result>(useHook: () => Result, services = createFakeServices()) {
  const store = createAppStore();
  store.dispatch(updateExerciseOptions({ exerciseId: 'flam', bpm: 125 }));
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <PlaybackProvider>{children}</PlaybackProvider>
      </StoreProvider>
    </ServicesContext>
  );
  const { result } = renderHook(useHook, { wrapper });
  const dispatch = (action: UnknownAction) => act(() => void store.dispatch(action));
  return { result: result.current, dispatch, services };
}

/** Jest's display frames are 16 ms apart. */
function advanceMs(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());

describe('useSoundingBeat', () => {
  test('gives the current beat and the time since its onset', () => {
    const { result, dispatch } = renderPlaybackHook(() => useSoundingBeat('primary'));

    dispatch(START_METRONOME);
    advanceMs(1040);

    expect(result.get()).toMatchObject({ beatIndex: 2, elapsedSeconds: expect.closeTo(0.04) });
  });

  test('follows polyrhythm layer B', () => {
    const { result, dispatch } = renderPlaybackHook(() => useSoundingBeat('secondary'));

    dispatch(updatePoly({ mode: 'rhythm', a: 4, b: 3 }));
    dispatch(START_METRONOME);
    advanceMs(1200);

    expect(result.get()).toMatchObject({ layer: 'secondary', beatIndex: 1 });
  });

  test('moves while every volume is 0', () => {
    const { result, dispatch } = renderPlaybackHook(() => useSoundingBeat('primary'));

    dispatch(restoreMetronome(createMetronomeState({ volumes: { accent: 0, beat: 0, sub: 0 } })));
    dispatch(START_METRONOME);
    advanceMs(1600);

    expect(result.get()).toMatchObject({ beatIndex: 3 });
  });

  test.each([
    ['a stop', stopPlayback()],
    ['an exercise starts', START_FLAM],
  ])('is null after %s', (_name, action) => {
    const { result, dispatch } = renderPlaybackHook(() => useSoundingBeat('primary'));
    dispatch(START_METRONOME);
    advanceMs(1000);

    dispatch(action);
    advanceMs(200);

    expect(result.get()).toBeNull();
  });
});

describe('useExerciseTick', () => {
  test.each([
    [1600, 3200],
    [4000, 320],
  ])('at %d ms of the looping phrase is %d', (elapsedMs, expectedTick) => {
    const { result, dispatch } = renderPlaybackHook(() => useExerciseTick('flam'));

    dispatch(START_FLAM);
    advanceMs(elapsedMs);

    expect(result.get()).toBeCloseTo(expectedTick);
  });

  test('is null on another card', () => {
    const { result, dispatch } = renderPlaybackHook(() => useExerciseTick('drag'));

    dispatch(START_FLAM);
    advanceMs(1000);

    expect(result.get()).toBeNull();
  });

  test('is null during the count-in', () => {
    const { result, dispatch } = renderPlaybackHook(() => useExerciseTick('flam'));

    dispatch(setCountInBars(1));
    dispatch(START_FLAM);
    advanceMs(1000);

    expect(result.get()).toBeNull();
  });
});

test.each([
  [1100, 2],
  [2000, null],
])('useCountInBeatIndex at %d ms of a one-bar count-in is %s', (elapsedMs, expectedIndex) => {
  const { result, dispatch } = renderPlaybackHook(() => useCountInBeatIndex('flam'));

  dispatch(setCountInBars(1));
  dispatch(START_FLAM);
  advanceMs(elapsedMs);

  expect(result.get()).toBe(expectedIndex);
});

test('useSoundPreview plays the set at the stored volumes', () => {
  const { result: previewSoundSet, services } = renderPlaybackHook(useSoundPreview);

  previewSoundSet('claves');
  advanceMs(500);

  expect(services.audioEngine.getScheduledEvents()).toMatchObject([
    { sampleId: 'claves-downbeat', gain: 1 },
    { sampleId: 'claves-subdivision', gain: 0.5 },
    { sampleId: 'claves-beat', gain: 0.8 },
  ]);
});

test('playback does not render a component that follows the clock', () => {
  const countRender = jest.fn();
  const { dispatch } = renderPlaybackHook(() =>
    countRender(useSoundingBeat('primary'), useExerciseTick('flam')),
  );

  dispatch(START_METRONOME);
  advanceMs(5000);
  dispatch(START_FLAM);
  advanceMs(5000);

  expect(countRender).toHaveBeenCalledTimes(1);
});

test('no display frame is requested after a stop', () => {
  const { dispatch } = renderPlaybackHook(() => useSoundingBeat('primary'));
  dispatch(START_METRONOME);
  advanceMs(1000);
  dispatch(stopPlayback());
  advanceMs(100);
  const requestFrame = jest.spyOn(globalThis, 'requestAnimationFrame');

  advanceMs(1000);

  expect(requestFrame).not.toHaveBeenCalled();
});

test('the command that launched the app starts playback', () => {
  const services = createFakeServices();
  services.shortcuts.subscribe = (handlers) => {
    handlers.start(90);
    return jest.fn();
  };

  const { result } = renderPlaybackHook(() => useSoundingBeat('primary'), services);
  advanceMs(1000);

  expect(result.get()).toMatchObject({ bpm: 90, beatIndex: 1 });
});

import { act, render, userEvent } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../App';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { type AppSeed, getSeedValues } from './appSeed';
import { waitUntilLaunched } from './controlSteps';

interface RenderOptions extends AppSeed {
  /** The storage of an earlier render, to relaunch with its contents. */
  storage?: ReturnType<typeof createFakeStorage>;
  fontScale?: number;
}

/** Launches the whole app on fake services and fake timers. The device language is English. */
export async function renderApp({ storage, fontScale = 1, ...seed }: RenderOptions = {}) {
  jest.useFakeTimers();
  const services = {
    ...createFakeServices(),
    storage: storage ?? createFakeStorage(getSeedValues(seed)),
    getFontScale: () => fontScale,
  };
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  await waitUntilLaunched();
  return { services, onRender, user: userEvent.setup() };
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

import { screen, userEvent } from '@testing-library/react-native';
import type { FakeAudioEngine } from '../fakes/createFakeAudioEngine';
import { pressControl } from './controlSteps';
import { createMetronomeState, type MetronomeOverrides } from './createMetronomeState';
import { advanceTime, renderApp } from './renderApp';

/** Launches the app with `overrides` as its setup, and opens the sheet with that title. */
export async function renderSheet(title: string, overrides?: MetronomeOverrides) {
  const { services } = await renderApp({ metronome: createMetronomeState(overrides) });
  await pressControl('button', title);
  return services;
}

export function getStepperField(name: string) {
  return screen.getByLabelText(`Enter ${name}`);
}

export async function typeStepperValue(name: string, text: string) {
  await userEvent.paste(getStepperField(name), text);
}

export async function playMetronome(durationMs: number) {
  await pressControl('button', 'Start');
  await advanceTime(durationMs);
}

/** Returns `[onsetMs, sampleId]` for each event that was scheduled before `endMs`. */
export function getScheduledSounds(audioEngine: FakeAudioEngine, endMs: number) {
  return audioEngine
    .getScheduledEvents()
    .map(({ onsetSeconds, sampleId }) => [Math.round(onsetSeconds * 1000), sampleId] as const)
    .filter(([onsetMs]) => onsetMs < endMs);
}

/** Returns the onsets before `endMs` of the samples whose id matches `samplePattern`. */
export function getScheduledOnsetsMs(
  audioEngine: FakeAudioEngine,
  endMs: number,
  samplePattern = /./,
) {
  return getScheduledSounds(audioEngine, endMs)
    .filter(([, sampleId]) => samplePattern.test(sampleId))
    .map(([onsetMs]) => onsetMs);
}

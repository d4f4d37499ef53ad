import { screen, userEvent } from '@testing-library/react-native';
import type { LogEntry } from '../../src/types/userData';
import { openTab } from './controlSteps';
import { advanceTime, renderApp } from './renderApp';

const TRANSITION_MS = 1000;

/** Opens the Log tab. By default the local time is noon on Saturday 9 January 2027. */
export async function renderLogTab(
  options: Parameters<typeof renderApp>[0] = {},
  now = '2027-01-09T12:00',
) {
  const app = await renderApp(options);
  jest.setSystemTime(new Date(now));
  await openTab('Log');
  return app;
}

/** Also waits for the sheet or screen that the button opens or closes. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(screen.getByRole('button', { name }));
  await advanceTime(TRANSITION_MS);
}

export async function openNewEntry(exerciseTitle: string) {
  await pressButton('Log session');
  await chooseExercise(exerciseTitle);
}

export async function chooseExercise(title: string) {
  await fillField('Search', title);
  await userEvent.press(screen.getByRole('radio', { name: title }));
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
}

export function readStoredLog(storage: { values: Map<string, string> }): LogEntry[] {
  return [...storage.values]
    .filter(([key]) => key.startsWith('kizami/log/'))
    .flatMap(([, value]) => JSON.parse(value).items);
}

import { act, screen } from '@testing-library/react-native';
import { getLocales, type Locale } from 'expo-localization';
import { AppState, type AppStateStatus } from 'react-native';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { READ_FAULTS } from '../fixtures/readFaults';
import {
  FAVORITES_KEY,
  FORMAT_1_VALUES,
  JANUARY_LOG_KEY,
  PRESETS_KEY,
  SETTINGS_KEY,
} from '../fixtures/userData';
import { getTab } from '../support/controlSteps';
import { renderApp } from '../support/renderApp';

function setDeviceLanguage(languageCode: string | null) {
  jest.mocked(getLocales).mockReturnValue([{ languageCode } as Locale]);
}

async function emitAppState(appState: AppStateStatus) {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => subscriptions.forEach(([, listener]) => listener(appState)));
}

beforeEach(() => {
  setDeviceLanguage('en');
  jest.mocked(AppState.addEventListener).mockClear();
});

test.each([
  ['ja', '設定'],
  [null, '設定'],
  ['en', 'Settings'],
  ['fr', 'Settings'],
])('labels the tab for a first launch in device language %s as %s', async (languageCode, name) => {
  setDeviceLanguage(languageCode);

  await renderApp();

  expect(getTab(name)).toBeOnTheScreen();
});

test('prefers the stored language to the device language', async () => {
  await renderApp({ settings: { language: 'ja' } });

  expect(getTab('設定')).toBeOnTheScreen();
});

test.each(['inactive', 'background'] as const)(
  'saves a pending edit when the app state becomes %s',
  async (appState) => {
    const { user, services } = await renderApp();
    await user.press(screen.getByRole('button', { name: '5 BPM faster' }));
    expect(services.storage.values.size).toBe(0);

    await emitAppState(appState);

    expect(services.storage.values.get(SETTINGS_KEY)).toContain('"bpm":125');
  },
);

describe.each([
  [SETTINGS_KEY, 'Could not load your settings. Nothing has been overwritten.'],
  [PRESETS_KEY, 'Could not load your presets. Nothing has been overwritten.'],
  [FAVORITES_KEY, 'Could not load your favourites. Nothing has been overwritten.'],
  [JANUARY_LOG_KEY, 'Could not load your log entries. Nothing has been overwritten.'],
])('%s', (key, expectedMessage) => {
  test.each(READ_FAULTS)('starts with a toast after $description', async ({ injectFault }) => {
    const storage = createFakeStorage(FORMAT_1_VALUES);
    injectFault(storage, key);

    await renderApp({ storage });

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

test('starts with the default setup and a toast when every storage call rejects', async () => {
  const storage = createFakeStorage(FORMAT_1_VALUES);
  storage.setRejecting(true);

  await renderApp({ storage });

  expect(screen.getByText('4/4')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/presets, log entries, favourites, settings/);
});

test('shows no toast when everything loads', async () => {
  await renderApp({ storedValues: FORMAT_1_VALUES });

  expect(screen.queryByRole('alert')).toBeNull();
});

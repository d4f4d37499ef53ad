import { screen } from '@testing-library/react-native';
import { FORMAT_1_VALUES, PRESETS_KEY } from '../fixtures/userData';
import { getTab, openTab } from '../support/controlSteps';
import { advanceTime, renderApp } from '../support/renderApp';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

async function renderSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

test('applies a language at once', async () => {
  const { user } = await renderSettings();

  await user.press(screen.getByRole('radio', { name: '日本語' }));

  expect(getTab('設定')).toBeOnTheScreen();
});

test('keeps the count-in after a relaunch', async () => {
  const { user, services } = await renderSettings();

  await user.press(screen.getByRole('radio', { name: '2 bars' }));
  screen.unmount();
  await renderSettings({ storage: services.storage });

  expect(screen.getByRole('radio', { name: '2 bars' })).toBeChecked();
});

test('keeps the keep-awake switch off after a relaunch', async () => {
  const { user, services } = await renderSettings();

  await user.press(screen.getByRole('switch', { name: 'Keep screen awake' }));
  screen.unmount();
  await renderSettings({ storage: services.storage });

  expect(screen.getByRole('switch', { name: 'Keep screen awake' })).not.toBeChecked();
});

test('shows the version, privacy statement, credit and font licences on About', async () => {
  const { user } = await renderSettings();

  await user.press(screen.getByRole('button', { name: 'About Kizami' }));

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  expect(screen.getByText('No account, ads or tracking')).toBeOnTheScreen();
  expect(screen.getByText(/Percussive Arts Society/)).toBeOnTheScreen();
  expect(screen.getAllByText(/SIL Open Font License/)).toHaveLength(3);
});

describe('Reset all data', () => {
  async function openConfirmation(storedValues = FORMAT_1_VALUES) {
    const app = await renderSettings({ storedValues });
    await app.user.press(screen.getByRole('button', { name: 'Reset all data' }));
    return app;
  }

  test('names what would be lost', async () => {
    await openConfirmation();

    expect(screen.getByLabelText('Reset all data?')).toHaveTextContent(
      /your settings.*Presets1Favourites1Log entries2/,
    );
  });

  test('warns that unreadable data would be lost too', async () => {
    await openConfirmation({ [PRESETS_KEY]: '{' });

    expect(screen.getByText(/could not be loaded is not counted/)).toBeOnTheScreen();
  });

  test('removes nothing on Cancel', async () => {
    const { user, services } = await openConfirmation();

    await user.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(Object.fromEntries(services.storage.values)).toEqual(FORMAT_1_VALUES);
  });

  test('removes every key on confirmation', async () => {
    const { user, services } = await openConfirmation();

    await user.press(screen.getByRole('button', { name: 'Delete all' }));
    await advanceTime(1000);

    expect(services.storage.values.size).toBe(0);
    expect(screen.getByRole('alert')).toHaveTextContent('All data has been reset');
  });

  test('says so when storage rejects it', async () => {
    const { user, services } = await openConfirmation();
    services.storage.setRejecting(true);

    await user.press(screen.getByRole('button', { name: 'Delete all' }));

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not reset the data/);
  });
});

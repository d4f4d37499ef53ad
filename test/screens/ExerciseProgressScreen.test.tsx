import { screen, userEvent } from '@testing-library/react-native';
import type { LogEntry } from '../../src/types/userData';
import { createLogEntry } from '../fixtures/userData';
import { getTab, openTab } from '../support/controlSteps';
import { fillField, pressButton, renderLogTab } from '../support/logSteps';
import { setWindowSize } from '../support/setWindowSize';

const OLDEST_ENTRY = createLogEntry({ id: 'a', date: '2026-12-10', maxBpm: 80, minutes: 10 });
const LOG = [
  OLDEST_ENTRY,
  createLogEntry({ id: 'b', date: '2026-12-11', maxBpm: 120, minutes: 20 }),
  createLogEntry({ id: 'c', date: '2027-01-09', maxBpm: 110, minutes: 5 }),
  createLogEntry({ id: 'd', date: '2027-01-09', maxBpm: 90, minutes: 5 }),
  createLogEntry({ id: 'e', exerciseId: 'drag', maxBpm: 200 }),
];

async function openFlamProgress(log: LogEntry[]) {
  setWindowSize(820, 1180);
  await renderLogTab({ log });
  await pressButton(/^Personal best .* Flam$/);
}

test('the totals cover this exercise only', async () => {
  await openFlamProgress(LOG);

  expect(screen.getByLabelText('Personal best: 120 BPM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total time: 40 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Practised: 3 days')).toBeOnTheScreen();
});

test('the chart has a spoken summary', async () => {
  await openFlamProgress(LOG);

  expect(screen.getByRole('image')).toHaveAccessibleName(
    'Chart of the highest tempo: 80 BPM on Thu 10 Dec 2026, 110 BPM on Sat 9 Jan 2027, with a peak of 120 BPM',
  );
});

test('one practice day is charted as a single point', async () => {
  await openFlamProgress([OLDEST_ENTRY]);

  expect(screen.getByRole('image')).toHaveAccessibleName(
    'Chart of the highest tempo: 80 BPM on Thu 10 Dec 2026',
  );
});

test('the 30-day period starts 29 days before today', async () => {
  await openFlamProgress(LOG);

  await userEvent.press(screen.getByRole('radio', { name: '30 days' }));

  expect(screen.getByRole('image')).toHaveAccessibleName(/tempo: 120 BPM on Fri 11 Dec 2026,/);
});

test('a period without sessions says so', async () => {
  await openFlamProgress([OLDEST_ENTRY]);

  await userEvent.press(screen.getByRole('radio', { name: '30 days' }));

  expect(screen.getByText('No sessions in this period.')).toBeOnTheScreen();
});

test('a session logged here updates the personal best', async () => {
  await openFlamProgress(LOG);

  await pressButton('Log session');
  await fillField('Highest BPM', '130');
  await pressButton('Save');

  expect(screen.getByLabelText('Personal best: 130 BPM')).toBeOnTheScreen();
});

test('deleting the last session shows the empty state', async () => {
  await openFlamProgress([OLDEST_ENTRY]);

  await pressButton(/^Thu 10 Dec 2026, 80 BPM/);
  await pressButton('Delete session');

  expect(screen.getByText('No sessions of this exercise yet.')).toBeOnTheScreen();
});

test("Practise opens the exercise's card", async () => {
  await openFlamProgress(LOG);

  await pressButton('Practise');

  expect(getTab('Practice')).toBeSelected();
  expect(screen.getByRole('heading', { name: 'Flam' })).toBeOnTheScreen();
});

test('Practise returns to the card after another one of its category was selected', async () => {
  setWindowSize(844, 390);
  await openFlamProgress(LOG);
  await pressButton('Practise');
  await pressButton(/^Flam accent$/i);
  await openTab('Log');

  await pressButton('Practise');

  expect(screen.getByRole('heading', { name: 'Flam' })).toBeOnTheScreen();
});

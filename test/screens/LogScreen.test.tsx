import { screen } from '@testing-library/react-native';
import { createSampleData } from '../../dev/sampleData/createSampleData';
import { createLogEntry, JANUARY_LOG_KEY } from '../fixtures/userData';
import { getTab } from '../support/controlSteps';
import { pressButton, renderLogTab } from '../support/logSteps';
import { advanceTime } from '../support/renderApp';
import { setWindowSize } from '../support/setWindowSize';

const EMPTY_MESSAGE = 'Log your first session from an exercise card.';
const LOG = [
  createLogEntry({ id: 'a', maxBpm: 140, minutes: 20, createdAt: '2027-01-09T09:00:00.000Z' }),
  createLogEntry({ id: 'b', maxBpm: 120, minutes: 5, note: 'Cool-down' }),
  createLogEntry({ id: 'c', exerciseId: 'drag', date: '2027-01-08', minutes: 15 }),
  createLogEntry({ id: 'd', exerciseId: 'drag', date: '2026-12-30', minutes: 60 }),
];

test('the empty state leads to Practice', async () => {
  await renderLogTab();
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();

  await pressButton('Go to Practice');

  expect(getTab('Practice')).toBeSelected();
});

test('an unreadable log shows Retry in place of the empty state', async () => {
  await renderLogTab({ storedValues: { [JANUARY_LOG_KEY]: '{' } });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
});

test('the summary shows the week, the streak and the exercises practised', async () => {
  await renderLogTab({ log: LOG });

  expect(screen.getByLabelText('This week: 40 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Friday: 15 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Streak: 2 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Exercises: 2 / 55')).toBeOnTheScreen();
});

test('a date in another year shows its year', async () => {
  await renderLogTab({ log: LOG });

  expect(screen.getByRole('heading', { name: 'Wed 30 Dec 2026' })).toBeOnTheScreen();
});

test('today becomes yesterday at midnight', async () => {
  await renderLogTab({ log: LOG }, '2027-01-09T23:59:55');

  await advanceTime(5000);

  expect(screen.getByRole('heading', { name: 'Yesterday, Sat 9 Jan' })).toBeOnTheScreen();
});

test('each session of a grouped row can be opened', async () => {
  await renderLogTab({ log: LOG });

  await pressButton('Flam, 140 BPM, 25 min, 2 sessions');
  await pressButton(/^Session 2, 120 BPM/);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Cool-down');
});

test('an entry of an unknown exercise stays visible and can be opened', async () => {
  await renderLogTab({ log: [createLogEntry({ exerciseId: 'old-roll' })] });

  await pressButton('Unknown exercise (old-roll), 100 BPM, 10 min');

  expect(screen.getByLabelText('Highest BPM')).toHaveDisplayValue('100');
});

test('a wide window lists the personal bests beside the log', async () => {
  setWindowSize(820, 1180);
  await renderLogTab({ log: LOG });

  expect(screen.getByRole('button', { name: 'Personal best 140 BPM, Flam' })).toBeOnTheScreen();
});

test('a log of 2,000 entries renders only its first rows', async () => {
  await renderLogTab(createSampleData({ language: 'en', logEntryCount: 2000 }));

  expect(screen.getAllByRole('button', { name: /^Show progress/ }).length).toBeLessThan(20);
});

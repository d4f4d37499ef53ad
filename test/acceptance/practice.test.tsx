import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { renderTimeline } from '../services/audio/support/timelines';
import { openTab } from '../support/controlSteps';
import { detectOnsets, getOnsetOffsetsMs } from '../support/detectOnsets';
import { openCategory } from '../support/practiceSteps';
import { advanceTime, renderApp } from '../support/renderApp';

async function playFlam() {
  const { services, user } = await renderApp();
  await openCategory('Flams');
  await user.press(screen.getByRole('button', { name: 'Play' }));
  return services;
}

function getCursorX() {
  return getAnimatedStyle(screen.getByTestId('score-cursor')).transform[0].translateX;
}

function sumCategoryCounts() {
  return screen
    .getAllByRole('button', { name: /, \d+ exercises$/ })
    .map((row) => Number(/(\d+) exercises/.exec(row.props.accessibilityLabel)[1]))
    .reduce((sum, count) => sum + count);
}

test('acceptance check 7: the library lists 55 exercises', async () => {
  await renderApp();

  await openTab('Practice');

  expect(screen.getByRole('radio', { name: 'All 55' })).toBeChecked();
  expect(sumCategoryCounts()).toBe(55);
});

test('acceptance check 7: the rudiment filter lists 40', async () => {
  const { user } = await renderApp();
  await openTab('Practice');

  await user.press(screen.getByRole('radio', { name: 'Rudiments 40' }));

  expect(sumCategoryCounts()).toBe(40);
});

test('acceptance check 8: the PCM has a grace stroke 30 ms before each main stroke', async () => {
  const { audioEngine } = await playFlam();

  const onsets = detectOnsets(renderTimeline(audioEngine.getTimeline(), -0.1, 1));

  expect(getOnsetOffsetsMs(onsets)).toEqual([0, 30, 600, 630]);
});

test('acceptance check 8: the cursor moves right by the same distance in each beat', async () => {
  await playFlam();
  await advanceTime(100);

  const firstX = getCursorX();
  await advanceTime(608);
  const secondX = getCursorX();
  await advanceTime(608);
  const thirdX = getCursorX();

  expect(secondX - firstX).toBeGreaterThan(70);
  expect(thirdX - secondX).toBeCloseTo(secondX - firstX);
});

test('acceptance check 8: the list does not scroll during playback', async () => {
  await playFlam();

  await advanceTime(6000);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

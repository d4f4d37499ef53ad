import { screen } from '@testing-library/react-native';
import { getTempoField, tapTempoAt, typeTempo } from '../support/metronomeSteps';
import { renderApp } from '../support/renderApp';

test('acceptance check 1: typing 500 shows 400 and a toast that names the limit', async () => {
  await renderApp();

  await typeTempo('500');

  expect(getTempoField()).toHaveDisplayValue('400');
  expect(screen.getByText('Tempo can be at most 400')).toBeOnTheScreen();
});

test.each([120, 90])(
  'acceptance check 2: four taps 0.5 s apart give 120, starting from %d',
  async (bpm) => {
    await renderApp({ metronome: { bpm } });

    tapTempoAt([1000, 1500, 2000, 2500]);

    expect(getTempoField()).toHaveDisplayValue('120');
  },
);

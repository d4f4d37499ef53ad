import { screen } from '@testing-library/react-native';
import { createMetronomeState, type MetronomeOverrides } from '../../support/createMetronomeState';
import { renderApp } from '../../support/renderApp';
import { setWindowSize } from '../../support/setWindowSize';

test.each<[string, string, MetronomeOverrides]>([
  ['Meter & Subdivision', '7/8 · 2+2+3 · 16th', { num: 7, den: 8, subdivision: 'eighth' }],
  ['Training', 'Play 2, mute 1 · Swing 60%', { drop: { on: true }, feel: 'swing' }],
  ['Training', 'Off', { poly: { mode: 'rhythm' } }],
  ['Poly', 'Poly 4:3 · Modulation', { poly: { mode: 'rhythm' }, modulation: { on: true } }],
  ['Sound & Haptics', 'Cowbell · Phone haptics', { soundSet: 'cowbell', hapticsPhone: true }],
])('the %s card reads "%s"', async (name, expectedSummary, overrides) => {
  setWindowSize(1440, 900);

  await renderApp({ metronome: createMetronomeState(overrides) });

  expect(screen.getByRole('button', { name })).toHaveTextContent(expectedSummary, { exact: false });
});

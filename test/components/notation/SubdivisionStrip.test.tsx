import { screen } from '@testing-library/react-native';
import { SubdivisionStrip } from '../../../src/components/notation/SubdivisionStrip';
import { createMetronomeState, type MetronomeOverrides } from '../../support/createMetronomeState';
import { renderThemed } from './renderThemed';

function renderStrip(overrides: MetronomeOverrides) {
  return renderThemed(<SubdivisionStrip state={createMetronomeState(overrides)} width={240} />);
}

test('tells a screen reader the notes per beat', async () => {
  await renderStrip({ subdivision: 'quintuplet' });

  expect(screen.getByRole('img')).toHaveAccessibleName('5 notes per beat');
});

test('has no caption for a straight whole bar', async () => {
  await renderStrip({ subdivision: 'sixteenth' });

  expect(screen.getByRole('img')).toHaveTextContent('');
});

test('says when it shows only one beat', async () => {
  await renderStrip({ num: 32, den: 16, subdivision: 'septuplet' });

  expect(screen.getByText('1 beat')).toBeOnTheScreen();
});

test('names a swing feel', async () => {
  await renderStrip({ feel: 'swing' });

  expect(screen.getByText('Swing')).toBeOnTheScreen();
});

test('does not name a feel that a tuplet ignores', async () => {
  await renderStrip({ feel: 'swing', subdivision: 'triplet' });

  expect(screen.queryByText('Swing')).toBeNull();
});

test('says when the subdivisions are too fast to sound', async () => {
  await renderStrip({
    bpm: 400,
    den: 8,
    subdivision: 'nested',
    tupletNest: { outer: 8, inner: 8 },
  });

  expect(screen.getByText('Too fast, so only the beats sound')).toBeOnTheScreen();
});

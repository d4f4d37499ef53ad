import { screen } from '@testing-library/react-native';
import { StickingPreview } from '../../../src/components/notation/StickingPreview';
import { findExercise } from '../../../src/data/exerciseLibrary';
import { renderThemed } from './renderThemed';

test.each([
  ['five-stroke-roll', 'RRLLR'],
  ['seventeen-stroke-roll', 'RRLLRRLLRRLLRRLLR'],
  ['single-paradiddle', 'RLRR LRLL'],
  ['flam', 'LR RL LR RL'],
])('previews %s as %s', async (id, expectedLetters) => {
  await renderThemed(<StickingPreview exercise={findExercise(id)} />);

  expect(screen.root).toHaveTextContent(expectedLetters);
});

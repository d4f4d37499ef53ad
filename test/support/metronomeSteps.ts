import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

export function getTempoField() {
  return screen.getByLabelText('Enter Tempo');
}

export async function typeTempo(text: string) {
  await userEvent.type(getTempoField(), text);
}

export function tapTempoAt(timesMs: number[]) {
  for (const timestamp of timesMs) {
    fireEvent(screen.getByRole('button', { name: 'Tap tempo' }), 'responderStart', {
      nativeEvent: { timestamp },
    });
  }
}

export function dragTempo(upwardPoints: number) {
  act(() =>
    fireGestureHandler(getByGestureTestId('tempo-drag'), [
      { state: State.BEGAN, absoluteY: 400 },
      { state: State.ACTIVE, absoluteY: 399 },
      { state: State.ACTIVE, absoluteY: 400 - upwardPoints },
    ]),
  );
}

import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export function getTempoField() {
  return screen.getByLabelText('Enter Tempo');
}

export async function typeTempo(text: string) {
  await userEvent.type(getTempoField(), text);
}

export function tapTempoAt(timesMs: number[]) {
  for (const timestamp of timesMs) {
    fireEvent(screen.getByRole('button', { name: 'Tap tempo' }), 'startShouldSetResponderCapture', {
      nativeEvent: { timestamp },
    });
  }
}

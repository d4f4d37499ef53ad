import { act, screen, userEvent } from '@testing-library/react-native';
import { showToast } from '../../../src/utils/showToast';
import { getButton } from '../../support/controlSteps';
import { renderApp } from '../../support/renderApp';

async function renderUndoToast() {
  await renderApp();
  act(() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } }));
}

test('a touch on the message dismisses the toast', async () => {
  await renderUndoToast();

  await userEvent.press(screen.getByText('Deleted'));

  expect(screen.queryByText('Deleted')).not.toBeOnTheScreen();
});

test('the action keeps a touch that the swipe handler requests', async () => {
  await renderUndoToast();

  const isTouchReleased = getButton('Undo').props.onResponderTerminationRequest();

  expect(isTouchReleased).toBe(false);
});

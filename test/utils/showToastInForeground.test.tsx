import { AppState, type AppStateStatus } from 'react-native';
import { createEmitter } from '../../src/utils/createEmitter';
import { showToast } from '../../src/utils/showToast';
import { showToastInForeground } from '../../src/utils/showToastInForeground';

jest.mock('../../src/utils/showToast');

const CONTENT = { message: 'Playback stopped.' };

/** Returns a function that reports a change of state. */
function setUpAppState(initialState: AppStateStatus) {
  const { subscribe, emit } = createEmitter<AppStateStatus>();
  AppState.currentState = initialState;
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => ({ remove: subscribe(listener) }));
  jest.mocked(showToast).mockClear();
  return emit;
}

test('shows the toast at once in the foreground', () => {
  setUpAppState('active');

  showToastInForeground(CONTENT);

  expect(showToast).toHaveBeenCalledWith(CONTENT);
});

test.each(['background', 'inactive'] as const)('shows nothing while the state is %s', (state) => {
  setUpAppState(state);

  showToastInForeground(CONTENT);

  expect(showToast).not.toHaveBeenCalled();
});

test('shows the toast only on the first return to the app', () => {
  const changeAppState = setUpAppState('background');

  showToastInForeground(CONTENT);
  changeAppState('active');
  changeAppState('background');
  changeAppState('active');

  expect(jest.mocked(showToast).mock.calls).toEqual([[CONTENT]]);
});

import { AppState, type AppStateStatus, Linking } from 'react-native';
import { createNativeShortcuts } from '../../../src/services/shortcuts/createNativeShortcuts.ios';
import { createEmitter } from '../../../src/utils/createEmitter';
import { intentsModule, resetNativeModules } from '../../fakes/fakeNativeModules';

jest.mock('../../../modules/intents', () => jest.requireActual('../../fakes/fakeNativeModules'));

const createHandler = () => jest.fn(() => ({ isSuccess: true, message: 'Done' }));
const handlers = {
  start: createHandler(),
  stop: createHandler(),
  openPreset: createHandler(),
  rejectLink: createHandler(),
};

function sendIntent(command: object) {
  intentsModule.emit('onCommand', { requestId: 'a', command });
}

/** Sends a start intent for 96 BPM while the app is in `appState`. */
function requestStart(appState: AppStateStatus) {
  const { subscribe, emit: changeAppState } = createEmitter<AppStateStatus>();
  AppState.currentState = appState;
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => ({ remove: subscribe(listener) }));
  const unsubscribe = createNativeShortcuts().subscribe(handlers);
  sendIntent({ type: 'start', bpm: 96 });
  return { changeAppState, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  resetNativeModules();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(Linking.addEventListener).mockReturnValue({ remove: jest.fn() });
});

test('completes the intent at once, with no message to speak', () => {
  requestStart('inactive');

  expect(intentsModule.sendReply.mock.calls).toEqual([['a', true, '']]);
});

test('does not start in the first second', () => {
  requestStart('active');

  jest.advanceTimersByTime(999);

  expect(handlers.start).not.toHaveBeenCalled();
});

test('starts at the requested tempo after one second in the active state', () => {
  requestStart('active');

  jest.advanceTimersByTime(1000);

  expect(handlers.start.mock.calls).toEqual([[96]]);
});

test('does not start while Siri keeps the app inactive', () => {
  requestStart('inactive');

  jest.advanceTimersByTime(5000);

  expect(handlers.start).not.toHaveBeenCalled();
});

test('starts one second after the app becomes active', () => {
  const { changeAppState } = requestStart('inactive');

  changeAppState('active');
  jest.advanceTimersByTime(1000);

  expect(handlers.start.mock.calls).toEqual([[96]]);
});

test('does not start when the app becomes inactive during the delay', () => {
  const { changeAppState } = requestStart('active');

  changeAppState('inactive');
  jest.advanceTimersByTime(5000);

  expect(handlers.start).not.toHaveBeenCalled();
});

test('does not start again when the app next becomes active', () => {
  const { changeAppState } = requestStart('active');
  jest.advanceTimersByTime(1000);

  changeAppState('inactive');
  changeAppState('active');
  jest.advanceTimersByTime(1000);

  expect(handlers.start).toHaveBeenCalledTimes(1);
});

test('moving to the background cancels the pending start', () => {
  const { changeAppState } = requestStart('inactive');

  changeAppState('background');
  changeAppState('active');
  jest.advanceTimersByTime(1000);

  expect(handlers.start).not.toHaveBeenCalled();
});

test('unsubscribing cancels the pending start', () => {
  const { unsubscribe } = requestStart('active');

  unsubscribe();
  jest.advanceTimersByTime(1000);

  expect(handlers.start).not.toHaveBeenCalled();
});

test.each([
  ['a stop intent cancels', { type: 'stop' }, []],
  ['a second start intent replaces', { type: 'start', bpm: 500 }, [[500]]],
  ['a preset intent keeps', { type: 'openPreset', name: 'Samba' }, [[96]]],
])('%s the pending start', (_description, command, expectedCalls) => {
  requestStart('active');

  sendIntent(command);
  jest.advanceTimersByTime(1000);

  expect(handlers.start.mock.calls).toEqual(expectedCalls);
});

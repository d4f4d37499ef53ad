import { setImmediate as flushPromises } from 'node:timers/promises';
import { createLiveActivity } from 'expo-widgets';
import { AppState } from 'react-native';
import { createNativeLiveStatus } from '../../../src/services/liveStatus/createNativeLiveStatus.ios';

jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));

const CONTENT = {
  title: 'Metronome',
  tempoText: '120',
  meterText: '7/8',
  playStateText: 'Playing',
};

const activity = { update: jest.fn(async () => {}), end: jest.fn(async () => {}) };
const factory = { start: jest.fn(() => activity), getInstances: () => [activity] };

function enterForeground() {
  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(createLiveActivity).mockReturnValue(factory);
});

test('starts an activity with the content and a label for Stop', () => {
  createNativeLiveStatus().showStatus(CONTENT);

  expect(factory.start.mock.calls).toMatchObject([[{ ...CONTENT, stopLabel: 'ストップ' }]]);
});

test('updates the running activity instead of starting another', () => {
  const liveStatus = createNativeLiveStatus();

  liveStatus.showStatus(CONTENT);
  liveStatus.showStatus({ ...CONTENT, tempoText: '125' });

  expect(factory.start).toHaveBeenCalledTimes(1);
  expect(activity.update.mock.calls).toMatchObject([[{ tempoText: '125' }]]);
});

test('ends an activity left by an earlier launch', () => {
  createNativeLiveStatus().hideStatus();

  expect(activity.end.mock.calls).toEqual([['immediate']]);
});

test('starts a new activity while the previous one is still ending', () => {
  const liveStatus = createNativeLiveStatus();

  liveStatus.showStatus(CONTENT);
  liveStatus.hideStatus();
  liveStatus.showStatus(CONTENT);

  expect(factory.start).toHaveBeenCalledTimes(2);
});

test('repeats a refused start when the app enters the foreground', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  factory.start.mockImplementationOnce(() => {
    throw new Error('Target is not foreground');
  });
  createNativeLiveStatus().showStatus(CONTENT);
  await flushPromises();

  enterForeground();

  expect(factory.start).toHaveBeenCalledTimes(2);
});

test('starts nothing in the foreground after the status was hidden', () => {
  const liveStatus = createNativeLiveStatus();
  liveStatus.showStatus(CONTENT);
  liveStatus.hideStatus();

  enterForeground();

  expect(factory.start).toHaveBeenCalledTimes(1);
});

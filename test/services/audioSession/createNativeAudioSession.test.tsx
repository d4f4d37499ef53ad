import { setImmediate as flushPromises } from 'node:timers/promises';
import { addUserInteractionListener } from 'expo-widgets';
import { i18n } from '../../../src/i18n';
import { createNativeAudioSession as createAndroidSession } from '../../../src/services/audioSession/createNativeAudioSession.android';
import { createNativeAudioSession as createIosSession } from '../../../src/services/audioSession/createNativeAudioSession.ios';
import {
  audioSessionModule,
  playbackServiceModule,
  resetNativeModules,
} from '../../fakes/fakeNativeModules';

jest.mock('expo-widgets', () => ({
  addUserInteractionListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('../../../modules/audio-session', () =>
  jest.requireActual('../../fakes/fakeNativeModules'),
);
jest.mock('../../../modules/playback-service', () =>
  jest.requireActual('../../fakes/fakeNativeModules'),
);

const listener = jest.fn();

beforeEach(resetNativeModules);

describe.each([
  ['iOS', createIosSession],
  ['Android', createAndroidSession],
])('monitoring on %s', (_platform, createNativeAudioSession) => {
  test('starts monitoring when the session begins', () => {
    createNativeAudioSession().beginSession();

    expect(audioSessionModule.startMonitoring).toHaveBeenCalledTimes(1);
  });

  test('stops monitoring when the session ends', () => {
    createNativeAudioSession().endSession();

    expect(audioSessionModule.stopMonitoring).toHaveBeenCalledTimes(1);
  });

  test.each(['interruption', 'outputChange', 'mediaServicesReset'])('reports %s', (reason) => {
    createNativeAudioSession().subscribe(listener);

    audioSessionModule.emit('onStop', { reason });

    expect(listener.mock.calls).toEqual([[reason]]);
  });

  test('reports nothing after unsubscribing', () => {
    createNativeAudioSession().subscribe(listener)();

    audioSessionModule.emit('onStop', { reason: 'interruption' });
    playbackServiceModule.emit('onStopRequest');

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('iOS', () => {
  test('reports Stop in the Live Activity as a user request', () => {
    createIosSession().subscribe(listener);

    jest.mocked(addUserInteractionListener).mock.lastCall[0]({ target: 'stop' });

    expect(listener.mock.calls).toEqual([['userRequest']]);
  });
});

describe('Android', () => {
  test("starts the foreground service with labels in the app's language", async () => {
    await i18n.changeLanguage('ja');

    createAndroidSession().beginSession();

    expect(playbackServiceModule.startService).toHaveBeenCalledWith({
      channelName: '再生',
      defaultTitle: '再生中',
      stopAction: 'ストップ',
    });
  });

  test('stops the foreground service when the session ends', () => {
    createAndroidSession().endSession();

    expect(playbackServiceModule.stopService).toHaveBeenCalledTimes(1);
  });

  test('reports Stop in the notification as a user request', () => {
    createAndroidSession().subscribe(listener);

    playbackServiceModule.emit('onStopRequest');

    expect(listener.mock.calls).toEqual([['userRequest']]);
  });

  test('logs a refused service start instead of throwing', async () => {
    const error = new Error('ForegroundServiceStartNotAllowedException');
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    playbackServiceModule.startService.mockRejectedValueOnce(error);

    createAndroidSession().beginSession();
    await flushPromises();

    expect(warn).toHaveBeenCalledWith('Native call failed:', error);
  });
});

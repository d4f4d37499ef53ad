import { setImmediate as flushPromises } from 'node:timers/promises';
import { PermissionsAndroid, Platform } from 'react-native';
import { i18n } from '../../../src/i18n';
import { createNativeLiveStatus } from '../../../src/services/liveStatus/createNativeLiveStatus.android';
import { playbackServiceModule, resetNativeModules } from '../../fakes/fakeNativeModules';

jest.mock('../../../modules/playback-service', () =>
  jest.requireActual('../../fakes/fakeNativeModules'),
);

const CONTENT = {
  title: 'Metronome',
  tempoText: '100 → 110',
  meterText: '7/8',
  playStateText: 'Playing',
};
const STATUS = { title: '100 → 110 BPM · 7/8', text: 'Metronome · Playing' };

const getApiLevel = jest.spyOn(Platform, 'Version', 'get');
const requestPermission = jest.spyOn(PermissionsAndroid, 'request');

beforeEach(async () => {
  resetNativeModules();
  getApiLevel.mockReturnValue(33);
  requestPermission.mockResolvedValue('denied');
  await i18n.changeLanguage('en');
});

test('puts the tempo, meter and play state in the notification', () => {
  createNativeLiveStatus().showStatus(CONTENT);

  expect(playbackServiceModule.setStatus.mock.calls).toEqual([[STATUS]]);
});

test('clears the status without stopping the service', () => {
  createNativeLiveStatus().hideStatus();

  expect(playbackServiceModule.setStatus.mock.calls).toEqual([[null]]);
  expect(playbackServiceModule.stopService).not.toHaveBeenCalled();
});

test('does not ask for the notification permission before there is a status to show', () => {
  createNativeLiveStatus().hideStatus();

  expect(requestPermission).not.toHaveBeenCalled();
});

test('asks for the notification permission once per launch', () => {
  const liveStatus = createNativeLiveStatus();

  liveStatus.showStatus(CONTENT);
  liveStatus.hideStatus();
  liveStatus.showStatus(CONTENT);

  expect(requestPermission.mock.calls).toEqual([['android.permission.POST_NOTIFICATIONS']]);
});

test('does not ask for the notification permission before API level 33', () => {
  getApiLevel.mockReturnValue(32);

  createNativeLiveStatus().showStatus(CONTENT);

  expect(requestPermission).not.toHaveBeenCalled();
});

test('posts the status again once the permission is granted', async () => {
  requestPermission.mockResolvedValue('granted');

  createNativeLiveStatus().showStatus(CONTENT);
  await flushPromises();

  expect(playbackServiceModule.setStatus.mock.calls).toEqual([[STATUS], [STATUS]]);
});

test('does not restore a status that was hidden while the permission dialog was open', async () => {
  requestPermission.mockResolvedValue('granted');
  const liveStatus = createNativeLiveStatus();

  liveStatus.showStatus(CONTENT);
  liveStatus.hideStatus();
  await flushPromises();

  expect(playbackServiceModule.setStatus).toHaveBeenLastCalledWith(null);
});

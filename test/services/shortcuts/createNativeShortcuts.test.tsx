import { setImmediate as flushPromises } from 'node:timers/promises';
import { speak } from 'expo-speech';
import { Linking } from 'react-native';
import { i18n } from '../../../src/i18n';
import { createNativeShortcuts as createAndroidShortcuts } from '../../../src/services/shortcuts/createNativeShortcuts.android';
import { createNativeShortcuts as createIosShortcuts } from '../../../src/services/shortcuts/createNativeShortcuts.ios';
import {
  intentsModule,
  launcherShortcutsModule,
  resetNativeModules,
} from '../../fakes/fakeNativeModules';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));
jest.mock('../../../modules/intents', () => jest.requireActual('../../fakes/fakeNativeModules'));
jest.mock('../../../modules/launcher-shortcuts', () =>
  jest.requireActual('../../fakes/fakeNativeModules'),
);

const handlers = {
  start: jest.fn(() => ({ isSuccess: true, message: 'Started' })),
  stop: jest.fn(() => ({ isSuccess: true, message: 'Stopped' })),
  openPreset: jest.fn(() => ({ isSuccess: false, message: 'No such preset' })),
  rejectLink: jest.fn(() => ({ isSuccess: false, message: 'Invalid link' })),
};

let unsubscribe = () => {};

function openLink(url: string) {
  jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url });
}

beforeEach(async () => {
  unsubscribe();
  await i18n.changeLanguage('en');
  resetNativeModules();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(Linking.addEventListener).mockReturnValue({ remove: jest.fn() });
});

describe.each([
  ['iOS', createIosShortcuts],
  ['Android', createAndroidShortcuts],
])('links on %s', (_platform, createNativeShortcuts) => {
  test('runs the link that launched the app', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue('kizami://start?bpm=96');

    unsubscribe = createNativeShortcuts().subscribe(handlers);
    await flushPromises();

    expect(handlers.start.mock.calls).toEqual([[96]]);
  });

  test('drops the launch link when unsubscribed before it is read', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue('kizami://start?bpm=96');

    createNativeShortcuts().subscribe(handlers)();
    await flushPromises();

    expect(handlers.start).not.toHaveBeenCalled();
  });

  test.each([
    ['kizami://start', 'start', [null]],
    ['kizami://start?bpm=１２０', 'start', [120]],
    ['kizami://stop', 'stop', []],
    ['kizami://preset?name=%E5%A4%89%E6%8B%8D%E5%AD%90', 'openPreset', ['変拍子']],
    ['kizami://start?bpm=fast', 'rejectLink', []],
    ['kizami://start?bpm=%E5%', 'rejectLink', []],
  ])('passes %s to the %s handler', (url, handlerName, expectedArguments) => {
    unsubscribe = createNativeShortcuts().subscribe(handlers);

    openLink(url);

    expect(handlers[handlerName].mock.calls).toEqual([expectedArguments]);
  });
});

describe('iOS', () => {
  test('does not repeat the launch link when the app mounts again', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue('kizami://start');
    const shortcuts = createIosShortcuts();
    unsubscribe = shortcuts.subscribe(handlers);
    await flushPromises();
    unsubscribe();

    unsubscribe = shortcuts.subscribe(handlers);
    await flushPromises();

    expect(handlers.start).toHaveBeenCalledTimes(1);
  });

  test.each([
    [{ type: 'stop' }, ['a', true, 'Stopped']],
    [{ type: 'openPreset', name: 'Samba' }, ['a', false, 'No such preset']],
  ])("answers the intent %j with the handler's reply", (command, expectedArguments) => {
    unsubscribe = createIosShortcuts().subscribe(handlers);

    intentsModule.emit('onCommand', { requestId: 'a', command });

    expect(intentsModule.sendReply.mock.calls).toEqual([expectedArguments]);
  });

  test('runs no intent after unsubscribing', () => {
    createIosShortcuts().subscribe(handlers)();

    intentsModule.emit('onCommand', { requestId: 'a', command: { type: 'stop' } });

    expect(handlers.stop).not.toHaveBeenCalled();
  });

  test('offers Siri at most 200 preset names', () => {
    createIosShortcuts().setPresetNames(Array(201).fill('Warmup'));

    expect(intentsModule.setPresetNames.mock.lastCall[0]).toHaveLength(200);
  });
});

describe('Android', () => {
  test('runs the launch link of a second activity in the same process', async () => {
    const shortcuts = createAndroidShortcuts();
    shortcuts.subscribe(handlers)();
    jest.mocked(Linking.getInitialURL).mockResolvedValue('kizami://start');

    unsubscribe = shortcuts.subscribe(handlers);
    await flushPromises();

    expect(handlers.start).toHaveBeenCalledTimes(1);
  });

  test("speaks a failure in the app's language", () => {
    unsubscribe = createAndroidShortcuts().subscribe(handlers);

    openLink('kizami://preset?name=Samba');

    expect(speak).toHaveBeenCalledWith('No such preset', { language: 'en' });
  });

  test('does not speak over the first beats of a successful start', () => {
    unsubscribe = createAndroidShortcuts().subscribe(handlers);

    openLink('kizami://start');

    expect(speak).not.toHaveBeenCalled();
  });

  test('puts Start, Stop and the first two presets in the launcher', () => {
    createAndroidShortcuts().setPresetNames(['R&B', '2+2+3', 'Samba']);

    expect(launcherShortcutsModule.setShortcuts).toHaveBeenCalledWith([
      { url: 'kizami://start', label: 'Start', icon: 'start' },
      { url: 'kizami://stop', label: 'Stop', icon: 'stop' },
      { url: 'kizami://preset?name=R%26B', label: 'R&B', icon: 'preset' },
      { url: 'kizami://preset?name=2%2B2%2B3', label: '2+2+3', icon: 'preset' },
    ]);
  });

  test('relabels the launcher shortcuts when the language changes', async () => {
    unsubscribe = createAndroidShortcuts().subscribe(handlers);

    await i18n.changeLanguage('ja');

    expect(launcherShortcutsModule.setShortcuts.mock.lastCall[0]).toMatchObject([
      { label: 'スタート' },
      { label: 'ストップ' },
    ]);
  });
});

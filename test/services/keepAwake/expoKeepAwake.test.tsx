import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { expoKeepAwake } from '../../../src/services/keepAwake/expoKeepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));

test('releases the tag that it activated', () => {
  expoKeepAwake.setScreenAwake(true);
  expoKeepAwake.setScreenAwake(false);

  expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual([['playback']]);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([['playback']]);
});

import { createNativeWatchLink as createAndroidWatchLink } from '../../../src/services/watch/createNativeWatchLink.android';
import { createNativeWatchLink as createIosWatchLink } from '../../../src/services/watch/createNativeWatchLink.ios';
import { resetNativeModules, watchLinkModule } from '../../fakes/fakeNativeModules';

jest.mock('../../../modules/watch-link', () => jest.requireActual('../../fakes/fakeNativeModules'));

const listener = jest.fn();

beforeEach(resetNativeModules);

describe('iOS', () => {
  test('sends a stop message as JSON that keeps the null startedAt', () => {
    createIosWatchLink().send({
      bpm: 66.5,
      num: 2,
      den: 4,
      accents: ['accent', 'off'],
      startedAt: null,
    });

    expect(watchLinkModule.sendMessage).toHaveBeenCalledWith(
      '{"bpm":66.5,"num":2,"den":4,"accents":["accent","off"],"startedAt":null}',
    );
  });

  test('reads the current status from the native module', () => {
    watchLinkModule.getStatus.mockReturnValueOnce('appNotInstalled');

    expect(createIosWatchLink().getStatus()).toBe('appNotInstalled');
  });

  test('reports status changes until unsubscribed', () => {
    const unsubscribe = createIosWatchLink().subscribe(listener);

    watchLinkModule.emit('onStatusChange', { status: 'connected' });
    unsubscribe();
    watchLinkModule.emit('onStatusChange', { status: 'unreachable' });

    expect(listener.mock.calls).toEqual([['connected']]);
  });
});

describe('Android', () => {
  test('reports that no watch is paired', () => {
    expect(createAndroidWatchLink().getStatus()).toBe('notPaired');
  });
});

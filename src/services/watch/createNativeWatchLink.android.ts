import type { WatchLink } from './WatchLink';

/** Wear OS is not supported, so Android never has a paired watch. */
export function createNativeWatchLink(): WatchLink {
  return {
    send: () => undefined,
    getStatus: () => 'notPaired',
    subscribe: () => () => undefined,
  };
}

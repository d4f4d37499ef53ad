import { watchLinkModule } from '../../../modules/watch-link';
import type { WatchLink } from './WatchLink';

export function createNativeWatchLink(): WatchLink {
  return {
    // WatchConnectivity carries property lists, which cannot hold a null `startedAt`.
    send: (message) => watchLinkModule.sendMessage(JSON.stringify(message)),
    getStatus: () => watchLinkModule.getStatus(),
    subscribe(listener) {
      const subscription = watchLinkModule.addListener('onStatusChange', ({ status }) =>
        listener(status),
      );
      return () => subscription.remove();
    },
  };
}

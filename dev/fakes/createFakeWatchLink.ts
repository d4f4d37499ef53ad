import type { WatchLink, WatchMessage, WatchStatus } from '../../src/services/watch/WatchLink';
import type { Unsubscribe } from '../../src/types/subscription';
import { createEmitter } from '../../src/utils/createEmitter';

export interface FakeWatchLink extends WatchLink {
  setStatus: (status: WatchStatus) => void;
  /** Returns every message sent, oldest first. */
  getMessages: () => WatchMessage[];
  subscribeToMessages: (listener: (message: WatchMessage) => void) => Unsubscribe;
}

export function createFakeWatchLink(initialStatus: WatchStatus = 'notPaired'): FakeWatchLink {
  const statusEmitter = createEmitter<WatchStatus>();
  const messageEmitter = createEmitter<WatchMessage>();
  let status = initialStatus;
  let messages: WatchMessage[] = [];

  return {
    send(message) {
      messages = [...messages, message];
      messageEmitter.emit(message);
    },
    getStatus: () => status,
    subscribe: statusEmitter.subscribe,
    setStatus(nextStatus) {
      status = nextStatus;
      statusEmitter.emit(nextStatus);
    },
    getMessages: () => messages,
    subscribeToMessages: messageEmitter.subscribe,
  };
}

import { EventEmitter } from 'node:events';

// One mock for every directory of modules/: each adapter imports only its own export.

function createEvents() {
  const emitter = new EventEmitter();
  return {
    addListener(eventName: string, listener: (event: unknown) => void) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    emit: (eventName: string, event?: unknown) => emitter.emit(eventName, event),
    removeAllListeners: () => emitter.removeAllListeners(),
  };
}

const createAsyncFunction = () => jest.fn(async (..._args: unknown[]) => undefined);

export const audioSessionModule = {
  ...createEvents(),
  startMonitoring: createAsyncFunction(),
  stopMonitoring: createAsyncFunction(),
};

export const playbackServiceModule = {
  ...createEvents(),
  startService: createAsyncFunction(),
  stopService: createAsyncFunction(),
  setStatus: createAsyncFunction(),
};

export const launcherShortcutsModule = { setShortcuts: createAsyncFunction() };

export const intentsModule = {
  ...createEvents(),
  sendReply: jest.fn(),
  setPresetNames: createAsyncFunction(),
};

export const watchLinkModule = { ...createEvents(), getStatus: jest.fn(), sendMessage: jest.fn() };

export function resetNativeModules() {
  jest.clearAllMocks();
  for (const nativeModule of [
    audioSessionModule,
    playbackServiceModule,
    intentsModule,
    watchLinkModule,
  ]) {
    nativeModule.removeAllListeners();
  }
}

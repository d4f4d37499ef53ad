import type { AudioSession, SessionStopReason } from '../../src/services/audioSession/AudioSession';
import { createEmitter } from '../../src/utils/createEmitter';

export interface FakeAudioSession extends AudioSession {
  /** Returns true between `beginSession` and `endSession`. */
  isActive: () => boolean;
  /** Reports a call (`interruption`), an output change or another reason to stop. */
  emitStop: (reason: SessionStopReason) => void;
}

export function createFakeAudioSession(): FakeAudioSession {
  const emitter = createEmitter<SessionStopReason>();
  let isActive = false;

  return {
    beginSession() {
      isActive = true;
    },
    endSession() {
      isActive = false;
    },
    subscribe: emitter.subscribe,
    isActive: () => isActive,
    emitStop: emitter.emit,
  };
}

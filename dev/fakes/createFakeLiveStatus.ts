import type { LiveStatus, LiveStatusContent } from '../../src/services/liveStatus/LiveStatus';
import type { Unsubscribe } from '../../src/types/subscription';
import { createEmitter } from '../../src/utils/createEmitter';

interface LiveStatusUpdate {
  content: LiveStatusContent;
  monotonicMs: number;
}

export interface FakeLiveStatus extends LiveStatus {
  /** Returns what the lock screen shows, or null while the status is hidden. */
  getContent: () => LiveStatusContent | null;
  /** Returns every `showStatus` call, oldest first. */
  getUpdates: () => LiveStatusUpdate[];
  subscribe: (listener: (content: LiveStatusContent | null) => void) => Unsubscribe;
}

/** `initialContent` stands for a status left by an earlier launch. */
export function createFakeLiveStatus(
  initialContent: LiveStatusContent | null = null,
): FakeLiveStatus {
  const emitter = createEmitter<LiveStatusContent | null>();
  let visibleContent = initialContent;
  let updates: LiveStatusUpdate[] = [];

  return {
    showStatus(content) {
      visibleContent = content;
      updates = [...updates, { content, monotonicMs: performance.now() }];
      emitter.emit(content);
    },
    hideStatus() {
      visibleContent = null;
      emitter.emit(null);
    },
    getContent: () => visibleContent,
    getUpdates: () => updates,
    subscribe: emitter.subscribe,
  };
}

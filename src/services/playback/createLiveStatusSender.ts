import type { Language } from '../../types/language';
import type { Position } from '../../types/timeline';
import { isDeepEqual } from '../../utils/isDeepEqual';
import type { LiveStatus, LiveStatusContent } from '../liveStatus/LiveStatus';
import type { ClockReading, PlaybackTimeline } from './ClockReading';
import { getLiveStatusContent } from './getLiveStatusContent';
import { isSameBar } from './isSameBar';

const MIN_UPDATE_INTERVAL_MS = 1000;

interface LiveStatusSender {
  /** Shows the status at once. iOS starts a Live Activity only from the foreground. */
  showStart: (timeline: PlaybackTimeline, language: Language) => void;
  /** Shows a hidden status at once, and a change only at a barline. */
  handleReading: (reading: ClockReading, language: Language) => void;
  /** Hides the status. Safe to call while it is hidden. */
  reset: () => void;
}

export function createLiveStatusSender(liveStatus: LiveStatus): LiveStatusSender {
  let lastUpdate: { content: LiveStatusContent; monotonicMs: number } | null = null;
  let lastPosition: Position | null = null;

  function showIfChanged(content: LiveStatusContent): void {
    if (isDeepEqual(content, lastUpdate?.content)) return;
    lastUpdate = { content, monotonicMs: performance.now() };
    liveStatus.showStatus(content);
  }

  return {
    showStart(timeline, language) {
      lastPosition = timeline.getPosition(0);
      showIfChanged(getLiveStatusContent(timeline, lastPosition.bpm, language));
    },
    handleReading({ timeline, position }, language) {
      const isNewBar = lastPosition === null || !isSameBar(position, lastPosition);
      lastPosition = position;
      const isUpdateAllowed =
        lastUpdate === null ||
        (isNewBar && performance.now() - lastUpdate.monotonicMs >= MIN_UPDATE_INTERVAL_MS);
      if (isUpdateAllowed) showIfChanged(getLiveStatusContent(timeline, position.bpm, language));
    },
    reset() {
      if (lastUpdate) liveStatus.hideStatus();
      lastUpdate = null;
    },
  };
}

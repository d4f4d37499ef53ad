import { getPrimaryLevels } from '../../rhythm/accentLevels';
import { getGroupingAccents } from '../../rhythm/grouping';
import { getBarDurationSeconds } from '../../rhythm/tempo';
import type { AccentLevel, Meter } from '../../types/metronome';
import { extrapolateMonotonicMs, MS_PER_SECOND } from '../../utils/clockAnchor';
import { isDeepEqual } from '../../utils/isDeepEqual';
import type { WatchLink } from '../watch/WatchLink';
import type { ClockConsumer, ClockReading, PlaybackTimeline } from './ClockReading';
import { getTimelineMeter } from './getTimelineMeter';

/** Above the jitter of a clock reading, so that only a real shift of the bar is resent. */
const MAX_PHASE_ERROR_MS = 40;

interface WatchPattern extends Meter {
  bpm: number;
  accents: AccentLevel[];
}

/** The watch plays the meter's beats, also where a polyrhythm's layer A has another count. */
function getWatchAccents(timeline: PlaybackTimeline): AccentLevel[] {
  const { num } = getTimelineMeter(timeline);
  const levels = timeline.kind === 'metronome' ? getPrimaryLevels(timeline.state) : [];
  return levels.length === num ? levels : getGroupingAccents([num]);
}

function getDownbeatEpochMs({ anchor, position }: ClockReading): number {
  const monotonicMs = extrapolateMonotonicMs(anchor, position.barStartSeconds);
  return Math.round(Date.now() - performance.now() + monotonicMs);
}

/** Returns how far `intervalMs` is from a whole number of bars. */
function getPhaseErrorMs(intervalMs: number, pattern: WatchPattern): number {
  const barMs = getBarDurationSeconds(pattern.bpm, pattern) * MS_PER_SECOND;
  return Math.abs(intervalMs - Math.round(intervalMs / barMs) * barMs);
}

/** Sends a message whenever the last one no longer predicts the sounding beats. */
export function createWatchSender(watchLink: WatchLink): ClockConsumer {
  let lastSent: { pattern: WatchPattern; startedAt: number } | null = null;
  let wasConnected = false;

  return {
    handleReading(reading) {
      const { timeline, position } = reading;
      const pattern = {
        bpm: position.bpm,
        ...getTimelineMeter(timeline),
        accents: getWatchAccents(timeline),
      };
      const startedAt = getDownbeatEpochMs(reading);
      const isConnected = watchLink.getStatus() === 'connected';
      const hasReconnected = isConnected && !wasConnected;
      wasConnected = isConnected;

      const isUpToDate =
        lastSent !== null &&
        isDeepEqual(lastSent.pattern, pattern) &&
        getPhaseErrorMs(startedAt - lastSent.startedAt, pattern) <= MAX_PHASE_ERROR_MS;
      if (isUpToDate && !hasReconnected) return;
      lastSent = { pattern, startedAt };
      watchLink.send({ ...pattern, startedAt });
    },
    reset() {
      if (lastSent) watchLink.send({ ...lastSent.pattern, startedAt: null });
      lastSent = null;
    },
  };
}

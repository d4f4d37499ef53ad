import { isBefore } from '../../rhythm/timeTolerance';
import type { Beat } from '../../types/timeline';
import { extrapolateMonotonicMs } from '../../utils/clockAnchor';
import type { Haptics, ImpactStrength } from '../haptics/Haptics';
import type { ClockConsumer, ClockReading } from './ClockReading';
import { isSameBar } from './isSameBar';

/** Above this tempo only downbeats have an impact. */
const MAX_EVERY_BEAT_BPM = 300;
/** A later impact would be felt as off the beat. */
const MAX_LATENESS_MS = 50;
/** Closer impacts merge into one vibration. */
const MIN_INTERVAL_SECONDS = 0.1;

function hasImpact({ layer, level, bpm, beatIndex }: Beat): boolean {
  return layer === 'primary' && level !== 'off' && (bpm <= MAX_EVERY_BEAT_BPM || beatIndex === 0);
}

function canFollowImpact(beat: Beat, lastBeat: Beat | null): boolean {
  if (lastBeat === null) return true;
  // A tempo change within a long beat gives that beat a new onset.
  const isSameBeat = beat.beatIndex === lastBeat.beatIndex && isSameBar(beat, lastBeat);
  return !isSameBeat && !isBefore(beat.onsetSeconds, lastBeat.onsetSeconds + MIN_INTERVAL_SECONDS);
}

function getImpactStrength({ level, beatIndex }: Beat): ImpactStrength {
  if (level !== 'accent') return 'light';
  return beatIndex === 0 ? 'heavy' : 'medium';
}

/** Plays an impact on each beat, from one timer that every clock reading corrects. */
export function createHapticScheduler(haptics: Haptics): ClockConsumer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastBeat: Beat | null = null;

  function scheduleNextImpact(reading: ClockReading): void {
    const getLatenessMs = (beat: Beat): number =>
      performance.now() - extrapolateMonotonicMs(reading.anchor, beat.onsetSeconds);

    clearTimeout(timer);
    const nextBeat = reading.beats.find(
      (beat) =>
        hasImpact(beat) &&
        canFollowImpact(beat, lastBeat) &&
        getLatenessMs(beat) <= MAX_LATENESS_MS,
    );
    if (!nextBeat) return;

    const delayMs = Math.max(0, Math.round(-getLatenessMs(nextBeat)));
    timer = setTimeout(() => {
      if (getLatenessMs(nextBeat) <= MAX_LATENESS_MS) {
        haptics.playImpact(getImpactStrength(nextBeat));
        lastBeat = nextBeat;
      }
      scheduleNextImpact(reading);
    }, delayMs);
  }

  return {
    handleReading: scheduleNextImpact,
    reset() {
      clearTimeout(timer);
      lastBeat = null;
    },
  };
}

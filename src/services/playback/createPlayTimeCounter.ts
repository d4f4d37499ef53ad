import type { PlayedInterval } from '../../types/playback';
import type { ClockConsumer } from './ClockReading';

const REPORT_INTERVAL_SECONDS = 1;

/** Reports each second of the audio clock during which an exercise sounded. */
export function createPlayTimeCounter(
  reportInterval: (interval: PlayedInterval) => void,
): ClockConsumer {
  let intervalStartSeconds: number | null = null;

  return {
    handleReading({ anchor: { audioSeconds }, timeline, position }) {
      if (timeline.kind !== 'exercise' || position.isCountIn) return;
      intervalStartSeconds ??= audioSeconds;
      const durationSeconds = audioSeconds - intervalStartSeconds;
      if (durationSeconds < REPORT_INTERVAL_SECONDS) return;
      intervalStartSeconds = audioSeconds;
      reportInterval({
        exerciseId: timeline.setup.exercise.id,
        bpm: position.bpm,
        durationSeconds,
      });
    },
    reset() {
      intervalStartSeconds = null;
    },
  };
}

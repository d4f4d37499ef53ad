import type { Meter } from '../../types/metronome';
import type { PlaybackTimeline } from './ClockReading';

export function getTimelineMeter(timeline: PlaybackTimeline): Meter {
  const { num, den } =
    timeline.kind === 'metronome' ? timeline.state : timeline.setup.exercise.meter;
  return { num, den };
}

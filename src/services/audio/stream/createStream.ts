import type { ClockAnchor } from '../../../types/playback';
import type { Timeline } from '../../../types/timeline';
import type { SegmentPlayer, SegmentPlayerStatus } from '../AudioBackend';
import type { Cancel, Runtime } from '../Runtime';
import { createMixer, type SampleLookup } from '../createMixer';
import { convertSecondsToFrames } from '../pcm';
import { createSegmentWriter } from './createSegmentWriter';
import { createStreamClock, type StreamClock, type StreamTiming } from './createStreamClock';
import { getSegmentDurationSeconds, getSegmentOffsetSeconds } from './segmentSchedule';

/** iOS reports no playback error, so a player that never loads or hangs is found by timeout. */
const PROGRESS_TIMEOUT_MS = 5000;

/** An error thrown by a timer callback or by `onStatus` ends playback with a failure event. */
export interface StreamContext extends Pick<Runtime, 'getMonotonicMs' | 'startTimer'> {
  createSegmentPlayer: (firstSegment: Int16Array, onStatus: () => void) => SegmentPlayer;
  getSample: SampleLookup;
  onClock: (anchor: ClockAnchor, timeline: Timeline) => void;
}

/** One timeline on one player. */
export interface Stream {
  timeline: Timeline;
  isLoaded: () => boolean;
  getTiming: () => StreamTiming | null;
  /** Plays now if the stream is loaded, and otherwise as soon as it is. */
  play: () => void;
  pause: () => void;
  dispose: () => void;
}

function getPlayedSeconds({ segmentIndex, positionSeconds }: SegmentPlayerStatus): number {
  return getSegmentOffsetSeconds(segmentIndex) + positionSeconds;
}

/** Returns a paused stream that begins at `startSeconds` of `timeline`. */
export function createStream(
  timeline: Timeline,
  startSeconds: number,
  context: StreamContext,
): Stream {
  const mixSegment = createMixer(timeline, context.getSample);
  const startFrame = convertSecondsToFrames(startSeconds);
  const firstSegment = mixAudio(0, getSegmentDurationSeconds(0));
  const player = context.createSegmentPlayer(firstSegment, handleStatus);
  const writer = createSegmentWriter(player, mixAudio);
  // Loading can end before the listener is attached.
  let isLoaded = player.readStatus().isLoaded;
  let isPlayRequested = false;
  let playingIndex = 0;
  let clock: StreamClock | null = null;
  let cancelTimeout: Cancel | null = null;

  function mixAudio(offsetSeconds: number, durationSeconds: number): Int16Array {
    return mixSegment(
      startFrame + convertSecondsToFrames(offsetSeconds),
      convertSecondsToFrames(durationSeconds),
    );
  }

  function startPlayerIfReady(): void {
    if (!isLoaded || !isPlayRequested) return;
    clock = createStreamClock(startSeconds, context.getMonotonicMs());
    player.play();
  }

  // Status events drive all the work, because Android suspends timers in the background.
  function handleStatus(): void {
    const status = player.readStatus();
    if (!clock) {
      isLoaded = status.isLoaded;
      startPlayerIfReady();
      return;
    }
    const anchor = clock.addReading(getPlayedSeconds(status), context.getMonotonicMs());
    if (anchor) playingIndex = status.segmentIndex;
    writer.updateQueue(playingIndex);
    // This comes last because a listener can dispose the stream.
    if (anchor) context.onClock(anchor, timeline);
  }

  function watchProgress(previousSeconds: number): void {
    cancelTimeout = context.startTimer(() => {
      const playedSeconds = getPlayedSeconds(player.readStatus());
      if (!isLoaded || Object.is(playedSeconds, previousSeconds)) {
        throw new Error(
          `player made no progress in ${PROGRESS_TIMEOUT_MS} ms: isLoaded=${String(isLoaded)}, playedSeconds=${playedSeconds}`,
        );
      }
      watchProgress(playedSeconds);
    }, PROGRESS_TIMEOUT_MS);
  }

  return {
    timeline,
    isLoaded: () => isLoaded,
    getTiming: () => clock?.getTiming() ?? null,
    play() {
      isPlayRequested = true;
      startPlayerIfReady();
      watchProgress(0);
    },
    pause: player.pause,
    dispose() {
      cancelTimeout?.();
      player.dispose();
    },
  };
}

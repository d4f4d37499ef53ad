import type { SegmentPlayer } from '../AudioBackend';
import { convertSecondsToFrames } from '../pcm';
import { getSegmentDurationSeconds, getSegmentOffsetSeconds } from './segmentSchedule';

/** Bounds the time for which one status event blocks JS. It divides every segment duration. */
const CHUNK_SECONDS = 1;
const SEGMENTS_AHEAD_COUNT = 2;
/** Just after a boundary the player can still hold the previous segment open. */
const SEGMENTS_BEHIND_COUNT = 1;

interface SegmentWriter {
  /** Writes at most one chunk ahead of `playingIndex`, and deletes the segments far behind it. */
  updateQueue: (playingIndex: number) => void;
}

/** Keeps `player` supplied from segment 1 on. `offsetSeconds` counts from the start of segment 0. */
export function createSegmentWriter(
  player: SegmentPlayer,
  mixAudio: (offsetSeconds: number, durationSeconds: number) => Int16Array,
): SegmentWriter {
  let oldestIndex = 0;
  let writingIndex = 1;
  let writtenSeconds = getSegmentOffsetSeconds(writingIndex);

  function writeChunk(): void {
    if (writtenSeconds === getSegmentOffsetSeconds(writingIndex)) {
      const frameCount = convertSecondsToFrames(getSegmentDurationSeconds(writingIndex));
      player.beginSegment(writingIndex, frameCount);
    }
    player.appendFrames(writingIndex, mixAudio(writtenSeconds, CHUNK_SECONDS));
    writtenSeconds += CHUNK_SECONDS;
    if (writtenSeconds === getSegmentOffsetSeconds(writingIndex + 1)) {
      player.queueSegment(writingIndex);
      writingIndex++;
    }
  }

  return {
    updateQueue(playingIndex) {
      if (writingIndex <= playingIndex + SEGMENTS_AHEAD_COUNT) writeChunk();
      for (; oldestIndex < playingIndex - SEGMENTS_BEHIND_COUNT; oldestIndex++) {
        player.deleteSegment(oldestIndex);
      }
    },
  };
}

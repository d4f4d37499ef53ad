import { type SegmentPlayer, STATUS_INTERVAL_MS } from '../../src/services/audio/AudioBackend';
import {
  convertFramesToSeconds,
  convertSecondsToFrames,
  FRAMES_PER_SECOND,
} from '../../src/services/audio/pcm';
import { getSegmentOffsetSeconds } from '../../src/services/audio/stream/segmentSchedule';

const INT16_FULL_SCALE = 32_768;
/** A start time that the audio thread has already passed would shift the first segment only. */
const START_DELAY_SECONDS = 0.05;

function createAudioBuffer(audioContext: AudioContext, pcm: Int16Array): AudioBuffer {
  const buffer = audioContext.createBuffer(1, pcm.length, FRAMES_PER_SECOND);
  const channel = buffer.getChannelData(0);
  for (let frame = 0; frame < pcm.length; frame++) {
    channel[frame] = (pcm[frame] ?? 0) / INT16_FULL_SCALE;
  }
  return buffer;
}

/** Schedules each segment as an AudioBuffer at the exact end of the previous one. */
export function createWebAudioSegmentPlayer(
  audioContext: AudioContext,
  firstSegment: Int16Array,
  onStatus: () => void,
): SegmentPlayer {
  // Converting it in `play` would use up the start delay.
  const firstBuffer = createAudioBuffer(audioContext, firstSegment);
  const sources = new Map<number, AudioBufferSourceNode>();
  let pendingSegment = new Int16Array(0);
  let pendingFrameCount = 0;
  let playingIndex = 0;
  let startSeconds = Infinity;
  let statusTimerId: ReturnType<typeof setInterval> | undefined;

  function scheduleSegment(segmentIndex: number, buffer: AudioBuffer): void {
    const source = new AudioBufferSourceNode(audioContext, { buffer });
    source.connect(audioContext.destination);
    source.start(startSeconds + getSegmentOffsetSeconds(segmentIndex));
    sources.set(segmentIndex, source);
  }

  function stopSources(): void {
    clearInterval(statusTimerId);
    for (const source of sources.values()) source.stop();
    sources.clear();
  }

  return {
    beginSegment(_segmentIndex, frameCount) {
      pendingSegment = new Int16Array(frameCount);
      pendingFrameCount = 0;
    },
    appendFrames(_segmentIndex, pcm) {
      pendingSegment.set(pcm, pendingFrameCount);
      pendingFrameCount += pcm.length;
    },
    queueSegment: (segmentIndex) =>
      scheduleSegment(segmentIndex, createAudioBuffer(audioContext, pendingSegment)),
    deleteSegment(segmentIndex) {
      sources.delete(segmentIndex);
    },
    play() {
      void audioContext.resume();
      // Web Audio would interpolate a buffer that starts between two frames.
      const startFrame = convertSecondsToFrames(audioContext.currentTime + START_DELAY_SECONDS);
      startSeconds = convertFramesToSeconds(startFrame);
      scheduleSegment(0, firstBuffer);
      statusTimerId = setInterval(onStatus, STATUS_INTERVAL_MS);
    },
    pause: stopSources,
    readStatus() {
      const audibleSeconds = audioContext.currentTime - audioContext.outputLatency;
      const playedSeconds = Math.max(0, audibleSeconds - startSeconds);
      while (playedSeconds >= getSegmentOffsetSeconds(playingIndex + 1)) playingIndex++;
      return {
        isLoaded: true,
        segmentIndex: playingIndex,
        positionSeconds: playedSeconds - getSegmentOffsetSeconds(playingIndex),
      };
    },
    dispose: stopSources,
  };
}

import { closeSync, openSync, writeFileSync } from 'node:fs';
import { createMixer } from '../../src/services/audio/createMixer';
import { convertSecondsToFrames } from '../../src/services/audio/pcm';
import { encodeWavData, encodeWavHeader } from '../../src/services/audio/wav';
import type { Timeline } from '../../src/types/timeline';
import { readSample } from '../sounds/sampleFiles';

const CHUNK_FRAME_COUNT = convertSecondsToFrames(4);

/** Mixes and writes one chunk at a time, so memory does not grow with `durationSeconds`. */
export function writeWavFile(
  outputPath: string,
  timeline: Timeline,
  startSeconds: number,
  durationSeconds: number,
): void {
  const mixSegment = createMixer(timeline, readSample);
  const startFrame = convertSecondsToFrames(startSeconds);
  const frameCount = convertSecondsToFrames(durationSeconds);
  const fileDescriptor = openSync(outputPath, 'w');
  try {
    writeFileSync(fileDescriptor, encodeWavHeader(frameCount));
    for (let offset = 0; offset < frameCount; offset += CHUNK_FRAME_COUNT) {
      const chunkFrameCount = Math.min(CHUNK_FRAME_COUNT, frameCount - offset);
      const pcm = mixSegment(startFrame + offset, chunkFrameCount);
      writeFileSync(fileDescriptor, encodeWavData(pcm));
    }
  } finally {
    closeSync(fileDescriptor);
  }
}

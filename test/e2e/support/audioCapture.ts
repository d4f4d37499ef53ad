import type { Page } from '@playwright/test';
import { convertSecondsToFrames } from '../../../src/services/audio/pcm';

/** The buffers from one start or edit to the next stop or edit. */
interface CapturedStream {
  buffers: AudioBuffer[];
  frameCount: number;
  isStopped: boolean;
}

declare global {
  interface Window {
    capturedStreams: CapturedStream[];
  }
}

/** Runs in the page, so it can refer to nothing outside itself. */
function recordAudioBuffers(): void {
  const { start, stop } = AudioBufferSourceNode.prototype;
  const streams: CapturedStream[] = [];
  window.capturedStreams = streams;

  AudioBufferSourceNode.prototype.start = function (...args) {
    let stream = streams.at(-1);
    if (!stream || stream.isStopped) {
      stream = { buffers: [], frameCount: 0, isStopped: false };
      streams.push(stream);
    }
    if (this.buffer) {
      stream.buffers.push(this.buffer);
      stream.frameCount += this.buffer.length;
    }
    start.apply(this, args);
  };

  AudioBufferSourceNode.prototype.stop = function (...args) {
    const stream = streams.at(-1);
    if (stream) stream.isStopped = true;
    stop.apply(this, args);
  };
}

/** Records every buffer that the page gives to Web Audio. Call it before the page loads. */
export async function installAudioCapture(page: Page): Promise<void> {
  await page.addInitScript(recordAudioBuffers);
}

/** Each start, and each edit that has reached the output, is one stream. */
export function getStreamCount(page: Page): Promise<number> {
  return page.evaluate(() => window.capturedStreams.length);
}

export function isAudioPlaying(page: Page): Promise<boolean> {
  return page.evaluate(() => window.capturedStreams.at(-1)?.isStopped === false);
}

/**
 * Returns the first `durationSeconds` of the latest stream. It waits until they are scheduled,
 * which happens long before they sound. After a start, the first beat is at 0.1 s.
 */
export async function readStreamPcm(page: Page, durationSeconds: number): Promise<Int16Array> {
  const frameCount = convertSecondsToFrames(durationSeconds);
  await page.waitForFunction(
    (minFrameCount) => (window.capturedStreams.at(-1)?.frameCount ?? 0) >= minFrameCount,
    frameCount,
  );
  return page.evaluate((pcmFrameCount) => {
    const pcm = new Int16Array(pcmFrameCount);
    let frame = 0;
    for (const buffer of window.capturedStreams.at(-1)?.buffers ?? []) {
      for (const value of buffer.getChannelData(0).subarray(0, pcmFrameCount - frame)) {
        pcm[frame++] = value * 2 ** 15;
      }
    }
    return pcm;
  }, frameCount);
}

import type { AudioPlaylistOptions, AudioSource } from 'expo-audio';
import type { Cancel } from '../../src/services/audio/Runtime';
import type { Playlist, PlaylistStatusEvent } from '../../src/services/audio/expo/ExpoApi';
import { convertFramesToSeconds, convertSecondsToFrames } from '../../src/services/audio/pcm';
import { decodeWav } from '../../src/services/audio/wav';
import { createEmitter } from '../../src/utils/createEmitter';
import { getItemAt } from '../../src/utils/getItemAt';
import type { FakeEventLoop } from './createFakeEventLoop';

/** For this long after a boundary, the index is the new item's and the time is the old item's. */
const BOUNDARY_MISMATCH_FRAME_COUNT = convertSecondsToFrames(0.1);

export interface PlayerLatencies {
  loadMs: number;
  /** From `play()` until the first frame is rendered. */
  startMs: number;
  /** From rendering a frame until it is audible. */
  outputMs: number;
  /** Whether the reported position is the audible frame rather than the rendered one. */
  isOutputInClock: boolean;
}

export interface PlaylistEnvironment {
  eventLoop: FakeEventLoop;
  latencies: PlayerLatencies;
  readFile: (uri: string) => Uint8Array;
  /** Receives rendered PCM and the frame of simulated time at which it is audible. */
  onOutput: (pcm: Int16Array, audibleFrame: number) => void;
}

export interface FakePlaylist extends Playlist {
  /** Returns the calls of `play`, `pause`, `destroy` and `release`, in order. */
  getLifecycleCalls: () => string[];
  /** Fails as Android does, with an event. */
  failWithError: (message: string) => void;
  /** Fails as iOS does, without one. */
  failSilently: () => void;
  /** Adds `offsetSeconds`, which may be NaN, to every reported position. */
  setPositionOffset: (offsetSeconds: number) => void;
}

interface Item {
  index: number;
  uri: string;
  startFrame: number;
  endFrame: number;
}

/** expo-audio's AudioPlaylist, with the behaviour that its Swift and Kotlin sources show. */
export function createFakePlaylist(
  { sources = [], updateInterval = 500, loop = 'none' }: AudioPlaylistOptions,
  { eventLoop, latencies, readFile, onOutput }: PlaylistEnvironment,
): FakePlaylist {
  const { emit, subscribe } = createEmitter<PlaylistStatusEvent>();
  const items: Item[] = [];
  const lifecycleCalls: string[] = [];
  const loadedMs = eventLoop.getNowMs() + latencies.loadMs;
  let renderStartMs = Infinity;
  let renderEndMs = Infinity;
  let renderedFrameCount = 0;
  let openItem: (Item & { pcm: Int16Array }) | null = null;
  let positionOffsetSeconds = 0;
  let cancelEvent: Cancel = eventLoop.scheduleTask(loadedMs, () => emit(getStatus(loadedMs)));

  const getTotalFrameCount = (): number => items.at(-1)?.endFrame ?? 0;
  const isFinished = (timeMs: number): boolean => getFrame(timeMs) === getTotalFrameCount();

  function getFrame(timeMs: number): number {
    const elapsedMs = Math.max(0, Math.min(timeMs, renderEndMs) - renderStartMs);
    return Math.min(convertSecondsToFrames(elapsedMs / 1000), getTotalFrameCount());
  }

  /** Searches from the end, which keeps a run of many hours quick. */
  function getItem(frame: number): Item {
    let index = items.length - 1;
    while (index > 0 && getItemAt(items, index).startFrame > frame) index--;
    return getItemAt(items, index);
  }

  function getStatus(timeMs: number): PlaylistStatusEvent {
    const frame = getFrame(timeMs - (latencies.isOutputInClock ? latencies.outputMs : 0));
    const { startFrame, endFrame } = getItem(frame - BOUNDARY_MISMATCH_FRAME_COUNT);
    const positionSeconds = convertFramesToSeconds(frame - startFrame) + positionOffsetSeconds;
    return {
      id: 'playlist',
      currentIndex: getItem(frame).index,
      trackCount: items.length,
      // Android reports whole milliseconds.
      currentTime: Math.round(positionSeconds * 1000) / 1000,
      duration: convertFramesToSeconds(endFrame - startFrame),
      playing: timeMs >= renderStartMs && timeMs < renderEndMs && !isFinished(timeMs),
      isBuffering: timeMs < loadedMs,
      isLoaded: timeMs >= loadedMs,
      playbackRate: 1,
      muted: false,
      volume: 1,
      loop,
      didJustFinish: false,
    };
  }

  /** Opens each file only when playback reaches it, so one that was deleted too early throws. */
  function renderOutput(): void {
    const endFrame = getFrame(eventLoop.getNowMs());
    const audibleStartFrame = convertSecondsToFrames((renderStartMs + latencies.outputMs) / 1000);
    while (renderedFrameCount < endFrame) {
      if (!openItem || renderedFrameCount === openItem.endFrame) {
        const item = getItem(renderedFrameCount);
        openItem = { ...item, pcm: decodeWav(readFile(item.uri)) };
      }
      const { pcm, startFrame } = openItem;
      const renderedPcm = pcm.subarray(renderedFrameCount - startFrame, endFrame - startFrame);
      onOutput(renderedPcm, audibleStartFrame + renderedFrameCount);
      renderedFrameCount += renderedPcm.length;
    }
  }

  /** An event describes `dueMs` even when a stall delays its delivery. */
  function scheduleStatusEvent(dueMs: number): void {
    cancelEvent = eventLoop.scheduleTask(dueMs, () => {
      renderOutput();
      const didJustFinish = isFinished(dueMs);
      if (!didJustFinish) scheduleStatusEvent(dueMs + updateInterval);
      emit({ ...getStatus(dueMs), didJustFinish });
    });
  }

  /** Throws unless the file is already complete. */
  function addItem(source: AudioSource): void {
    const { uri } = source as { uri: string };
    const startFrame = getTotalFrameCount();
    const endFrame = startFrame + decodeWav(readFile(uri)).length;
    items.push({ index: items.length, uri, startFrame, endFrame });
  }

  function stopRendering(): void {
    renderOutput();
    renderEndMs = Math.min(renderEndMs, eventLoop.getNowMs());
    cancelEvent();
  }

  function assertNotReleased(): void {
    if (lifecycleCalls.includes('release')) throw new Error('playlist was already released');
  }

  function recordCall(methodName: string): void {
    assertNotReleased();
    lifecycleCalls.push(methodName);
  }

  sources.forEach(addItem);

  return {
    get currentStatus() {
      assertNotReleased();
      return getStatus(eventLoop.getNowMs());
    },
    addListener: (_eventName, listener) => ({ remove: subscribe(listener) }),
    add(source) {
      assertNotReleased();
      if (!isFinished(eventLoop.getNowMs())) addItem(source);
    },
    play() {
      recordCall('play');
      renderStartMs = Math.max(eventLoop.getNowMs(), loadedMs) + latencies.startMs;
      scheduleStatusEvent(eventLoop.getNowMs());
    },
    pause() {
      recordCall('pause');
      stopRendering();
    },
    destroy: () => recordCall('destroy'),
    release() {
      recordCall('release');
      stopRendering();
    },
    getLifecycleCalls: () => lifecycleCalls,
    failWithError(message) {
      stopRendering();
      emit({ ...getStatus(eventLoop.getNowMs()), error: { message, code: 2000 } });
    },
    failSilently: stopRendering,
    setPositionOffset(offsetSeconds) {
      positionOffsetSeconds = offsetSeconds;
    },
  };
}

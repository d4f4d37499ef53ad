import { setImmediate as flushPromises } from 'node:timers/promises';
import type { AudioEngine, AudioEngineEvent } from '../../../../src/services/audio/AudioEngine';
import type { Runtime } from '../../../../src/services/audio/Runtime';
import { createStreamingAudioEngine } from '../../../../src/services/audio/createStreamingAudioEngine';
import { createExpoAudioBackend } from '../../../../src/services/audio/expo/createExpoAudioBackend';
import { convertSecondsToFrames } from '../../../../src/services/audio/pcm';
import type { Timeline } from '../../../../src/types/timeline';
import { getItemAt } from '../../../../src/utils/getItemAt';
import { createFakeEventLoop, type FakeEventLoop } from '../../../fakes/createFakeEventLoop';
import {
  createFakeExpoApi,
  type FakeExpoApi,
  type FakeExpoOptions,
} from '../../../fakes/createFakeExpoApi';
import { createFakeFileSystem, type FakeFileSystem } from '../../../fakes/createFakeFileSystem';
import type { FakePlaylist, PlayerLatencies } from '../../../fakes/createFakePlaylist';
import { detectOnsets } from '../../../support/detectOnsets';
import { createOutputRecorder } from './createOutputRecorder';

const DISPLAY_FRAME_MS = 1000 / 60;

export const DEFAULT_LATENCIES: PlayerLatencies = {
  loadMs: 50,
  startMs: 80,
  outputMs: 20,
  isOutputInClock: true,
};

/** When the first beat is audible: the default latencies plus the 100 ms lead-in. */
export const FIRST_BEAT_MS = 250;

interface OpenResources {
  playlistCount: number;
  taskCount: number;
  cacheFiles: string[];
}

export const NO_OPEN_RESOURCES: OpenResources = { playlistCount: 0, taskCount: 0, cacheFiles: [] };

interface SimulatedPhoneOptions extends Partial<Omit<FakeExpoOptions, 'eventLoop' | 'onOutput'>> {
  /** Output and events before this time are discarded, which bounds the memory of a long run. */
  recordingStartMs?: number;
}

export interface SimulatedPhone extends FakeEventLoop {
  engine: AudioEngine;
  expo: FakeExpoApi;
  fileSystem: FakeFileSystem;
  /** Calls `engine.startPlayback` and waits for its promises. No simulated time passes. */
  startPlayback: (timeline: Timeline) => Promise<void>;
  /** From now on no timer fires, as on Android. */
  enterBackground: () => void;
  getLatestPlaylist: () => FakePlaylist;
  getEvents: <Type extends AudioEngineEvent['type']>(
    type: Type,
  ) => Extract<AudioEngineEvent, { type: Type }>[];
  getFailureMessages: () => string[];
  /** Returns the speaker's output from `recordingStartMs`, as of the latest status event. */
  getOutputPcm: () => Int16Array;
  /** Returns the onsets in that output, rounded to a millisecond. */
  getClickTimesMs: () => number[];
  getOpenResources: () => OpenResources;
}

/** Runs the production engine and its Expo back end on fakes, in simulated time. */
export function createSimulatedPhone({
  fileSystem = createFakeFileSystem(),
  getLatencies = () => DEFAULT_LATENCIES,
  isSampleMissing = () => false,
  isAudioModeRejected = () => false,
  recordingStartMs = 0,
}: SimulatedPhoneOptions = {}): SimulatedPhone {
  const eventLoop = createFakeEventLoop();
  const recorder = createOutputRecorder(convertSecondsToFrames(recordingStartMs / 1000));
  const expo = createFakeExpoApi({
    eventLoop,
    onOutput: recorder.recordOutput,
    fileSystem,
    getLatencies,
    isSampleMissing,
    isAudioModeRejected,
  });

  let isInBackground = false;
  const runtime: Runtime = {
    getMonotonicMs: eventLoop.getNowMs,
    startTimer(callback, delayMs) {
      // React Native checks its timers once for each display frame.
      const displayFrameIndex = Math.ceil((eventLoop.getNowMs() + delayMs) / DISPLAY_FRAME_MS);
      return eventLoop.scheduleTask(displayFrameIndex * DISPLAY_FRAME_MS, () => {
        if (!isInBackground) callback();
      });
    },
    isInBackground: () => isInBackground,
  };

  const engine = createStreamingAudioEngine(createExpoAudioBackend(expo), runtime);
  const events: AudioEngineEvent[] = [];
  engine.subscribe((event) => {
    if (eventLoop.getNowMs() >= recordingStartMs) events.push(event);
  });

  const getEvents: SimulatedPhone['getEvents'] = (type) =>
    events.filter(
      (event): event is Extract<AudioEngineEvent, { type: typeof type }> => event.type === type,
    );

  return {
    ...eventLoop,
    engine,
    expo,
    fileSystem,
    async startPlayback(timeline) {
      engine.startPlayback(timeline);
      await flushPromises();
    },
    enterBackground() {
      isInBackground = true;
    },
    getLatestPlaylist: () => getItemAt(expo.playlists, -1),
    getEvents,
    getFailureMessages: () => getEvents('failure').map(({ error }) => error.message),
    getOutputPcm: recorder.getPcm,
    getClickTimesMs: () =>
      detectOnsets(recorder.getPcm()).map(({ seconds }) => Math.round(seconds * 1000)),
    getOpenResources: () => ({
      playlistCount: expo.playlists.filter(
        (playlist) => !playlist.getLifecycleCalls().includes('release'),
      ).length,
      taskCount: eventLoop.getTaskCount(),
      cacheFiles: fileSystem.listCacheFiles(),
    }),
  };
}

import type { AudioBackend } from '../../src/services/audio/AudioBackend';
import type { AudioEngine } from '../../src/services/audio/AudioEngine';
import { createStreamingAudioEngine } from '../../src/services/audio/createStreamingAudioEngine';
import { getSampleAsset } from '../../src/services/audio/expo/getSampleAsset';
import { FRAMES_PER_SECOND } from '../../src/services/audio/pcm';
import { systemRuntime } from '../../src/services/audio/systemRuntime';
import { createWebAudioSegmentPlayer } from './createWebAudioSegmentPlayer';

/**
 * The production engine with Web Audio as its output, for the browser preview.
 * expo-audio's web playlist has gaps between items, and expo-file-system has no web version.
 */
export function createWebAudioEngine(): AudioEngine {
  let audioContext: AudioContext | undefined;

  const backend: AudioBackend = {
    initialize: () => Promise.resolve(),
    async readSampleFile(sampleId) {
      const response = await fetch(getSampleAsset(sampleId).uri);
      return new Uint8Array(await response.arrayBuffer());
    },
    createSegmentPlayer(firstSegment, { onStatus }) {
      // Browsers suspend a context that is created before the first user gesture.
      audioContext ??= new AudioContext({ sampleRate: FRAMES_PER_SECOND });
      return createWebAudioSegmentPlayer(audioContext, firstSegment, onStatus);
    },
  };
  return createStreamingAudioEngine(backend, systemRuntime);
}

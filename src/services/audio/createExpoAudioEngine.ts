import { createAudioPlaylist, setAudioModeAsync } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import type { AudioEngine } from './AudioEngine';
import { createStreamingAudioEngine } from './createStreamingAudioEngine';
import { createExpoAudioBackend } from './expo/createExpoAudioBackend';
import { getSampleAsset } from './expo/getSampleAsset';
import { systemRuntime } from './systemRuntime';

/** Call once, at launch: it sets the audio mode, clears the segment cache and loads the samples. */
export function createExpoAudioEngine(): AudioEngine {
  const backend = createExpoAudioBackend({
    createAudioPlaylist,
    setAudioModeAsync,
    Directory,
    File,
    cacheDirectoryUri: Paths.cache.uri,
    loadSampleAsset: (sampleId) => getSampleAsset(sampleId).downloadAsync(),
  });
  return createStreamingAudioEngine(backend, systemRuntime);
}

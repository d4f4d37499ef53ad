import type { AudioMode } from 'expo-audio';
import type { AudioBackend } from '../AudioBackend';
import type { ExpoApi } from './ExpoApi';
import { createExpoSegmentPlayer } from './createExpoSegmentPlayer';
import { deleteDirectory } from './deleteDirectory';

/** Every field is set, because the native side resets an omitted one to its default. */
const AUDIO_MODE: AudioMode = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'mixWithOthers',
  allowsRecording: false,
  allowsBackgroundRecording: false,
  shouldRouteThroughEarpiece: false,
};

export function createExpoAudioBackend(expo: ExpoApi): AudioBackend {
  const streamsDirectoryUri = new expo.Directory(expo.cacheDirectoryUri, 'audio-streams').uri;
  let streamCount = 0;

  return {
    async initialize() {
      // Deletes the segment files of a process that was killed during playback.
      deleteDirectory(expo, streamsDirectoryUri);
      await expo.setAudioModeAsync(AUDIO_MODE);
    },
    async readSampleFile(sampleId) {
      const { localUri } = await expo.loadSampleAsset(sampleId);
      if (localUri === null) throw new Error(`asset for sampleId=${sampleId} has no localUri`);
      return new expo.File(localUri).bytes();
    },
    createSegmentPlayer(firstSegment, listener) {
      streamCount++;
      const directoryUri = new expo.Directory(streamsDirectoryUri, String(streamCount)).uri;
      return createExpoSegmentPlayer(expo, directoryUri, firstSegment, listener);
    },
  };
}

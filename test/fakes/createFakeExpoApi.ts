import type { AudioMode } from 'expo-audio';
import { readSample } from '../../scripts/sounds/sampleFiles';
import type { ExpoApi } from '../../src/services/audio/expo/ExpoApi';
import { encodeWav } from '../../src/services/audio/wav';
import type { SampleId } from '../../src/types/sound';
import type { FakeFileSystem } from './createFakeFileSystem';
import {
  createFakePlaylist,
  type FakePlaylist,
  type PlayerLatencies,
  type PlaylistEnvironment,
} from './createFakePlaylist';

export interface FakeExpoOptions extends Pick<PlaylistEnvironment, 'eventLoop' | 'onOutput'> {
  fileSystem: FakeFileSystem;
  /** Called once for each playlist, so that the latencies can vary. */
  getLatencies: () => PlayerLatencies;
  isSampleMissing: (sampleId: SampleId) => boolean;
  isAudioModeRejected: () => boolean;
}

export interface FakeExpoApi extends ExpoApi {
  /** Every playlist in order of creation, released ones too. */
  playlists: FakePlaylist[];
  audioModes: AudioMode[];
}

/** Stands in for expo-audio, expo-file-system and expo-asset. The assets are the committed samples. */
export function createFakeExpoApi(options: FakeExpoOptions): FakeExpoApi {
  const { eventLoop, onOutput, fileSystem, getLatencies } = options;
  const { Directory, File, cacheDirectoryUri, readFile } = fileSystem;
  const playlists: FakePlaylist[] = [];
  const audioModes: AudioMode[] = [];

  return {
    playlists,
    audioModes,
    Directory,
    File,
    cacheDirectoryUri,
    createAudioPlaylist(playlistOptions) {
      const environment = { eventLoop, onOutput, readFile, latencies: getLatencies() };
      const playlist = createFakePlaylist(playlistOptions, environment);
      playlists.push(playlist);
      return playlist;
    },
    async setAudioModeAsync(mode) {
      if (options.isAudioModeRejected()) throw new Error('audio session is unavailable');
      audioModes.push(mode);
    },
    async loadSampleAsset(sampleId) {
      if (options.isSampleMissing(sampleId)) throw new Error(`no asset for ${sampleId}`);
      const localUri = `file:///bundle/${sampleId}.wav`;
      fileSystem.putFile(localUri, encodeWav(readSample(sampleId)));
      return { localUri };
    },
  };
}

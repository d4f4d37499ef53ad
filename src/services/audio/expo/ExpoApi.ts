import type {
  AudioMode,
  AudioPlaylist,
  AudioPlaylistOptions,
  AudioPlaylistStatus,
} from 'expo-audio';
import type { Directory, File } from 'expo-file-system';
import type { SampleId } from '../../../types/sound';

/** Android adds `error` to the event, though expo-audio's types omit it. */
export interface PlaylistStatusEvent extends AudioPlaylistStatus {
  error?: { message: string | null; code: number };
}

export interface Playlist extends Pick<
  AudioPlaylist,
  'currentStatus' | 'add' | 'play' | 'pause' | 'destroy' | 'release'
> {
  addListener: (
    eventName: 'playlistStatusUpdate',
    listener: (event: PlaylistStatusEvent) => void,
  ) => { remove: () => void };
}

/** The Expo calls that the back end makes. They are passed in so that it also runs in plain Node. */
export interface ExpoApi {
  createAudioPlaylist: (options: AudioPlaylistOptions) => Playlist;
  setAudioModeAsync: (mode: AudioMode) => Promise<void>;
  Directory: new (...uris: string[]) => Pick<Directory, 'uri' | 'exists' | 'create' | 'delete'>;
  File: new (...uris: string[]) => Pick<File, 'uri' | 'bytes' | 'write' | 'delete'>;
  cacheDirectoryUri: string;
  loadSampleAsset: (sampleId: SampleId) => Promise<{ localUri: string | null }>;
}

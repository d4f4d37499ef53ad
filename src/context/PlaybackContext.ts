import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { SoundSet } from '../types/metronome';
import type { DisplayFrame } from '../types/playbackClock';
import { useRequiredContext } from './useRequiredContext';

interface PlaybackContextValue {
  /** Written on the UI thread in each display frame. Null while idle. */
  displayFrame: SharedValue<DisplayFrame | null>;
  previewSoundSet: (soundSet: SoundSet) => void;
}

export const PlaybackContext = createContext<PlaybackContextValue | null>(null);

export function usePlaybackContext(): PlaybackContextValue {
  return useRequiredContext(PlaybackContext, 'PlaybackContext');
}

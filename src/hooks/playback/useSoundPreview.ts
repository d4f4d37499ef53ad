import { usePlaybackContext } from '../../context/PlaybackContext';
import type { SoundSet } from '../../types/metronome';

/** Returns a function that plays a few clicks of a set. It does nothing during playback. */
export function useSoundPreview(): (soundSet: SoundSet) => void {
  return usePlaybackContext().previewSoundSet;
}

import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { usePlaybackContext } from '../../context/PlaybackContext';
import type { SoundingBeat } from '../../types/playbackClock';
import type { BeatLayer } from '../../types/timeline';

/** Returns the metronome's current beat in `layer`, silent ones too, or null while it is idle. */
export function useSoundingBeat(layer: BeatLayer): SharedValue<SoundingBeat | null> {
  const { displayFrame } = usePlaybackContext();
  return useDerivedValue(() => {
    const frame = displayFrame.get();
    return frame?.exerciseId === null ? frame.beats[layer] : null;
  });
}

import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { usePlaybackContext } from '../../context/PlaybackContext';

/** Returns the zero-based beat in the bar while the exercise counts in, and otherwise null. */
export function useCountInBeatIndex(exerciseId: string): SharedValue<number | null> {
  const { displayFrame } = usePlaybackContext();
  return useDerivedValue(() => {
    const frame = displayFrame.get();
    const beat = frame?.exerciseId === exerciseId ? frame.beats.primary : null;
    return beat?.isCountIn ? beat.beatIndex : null;
  });
}

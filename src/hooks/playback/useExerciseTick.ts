import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { PHRASE_TICKS } from '../../constants/phrase';
import { usePlaybackContext } from '../../context/PlaybackContext';

/** Returns the fractional tick in [0, PHRASE_TICKS), or null unless the phrase is sounding. */
export function useExerciseTick(exerciseId: string): SharedValue<number | null> {
  const { displayFrame } = usePlaybackContext();
  return useDerivedValue(() => {
    const frame = displayFrame.get();
    if (frame?.exerciseId !== exerciseId || frame.elapsedTicks === null) return null;
    return frame.elapsedTicks % PHRASE_TICKS;
  });
}

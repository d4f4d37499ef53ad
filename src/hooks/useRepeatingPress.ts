import { useEffect, useEffectEvent, useState } from 'react';
import type { PressableProps } from 'react-native';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 80;

/** Returns Pressable props that call `onStep` once for a tap, and repeatedly while held. */
export function useRepeatingPress(
  onStep: () => void,
): Pick<PressableProps, 'delayLongPress' | 'onPress' | 'onLongPress' | 'onPressOut'> {
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isRepeating) return;
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRepeating]);

  return {
    delayLongPress: REPEAT_DELAY_MS,
    onPress: onStep,
    onLongPress: () => {
      onStep();
      setIsRepeating(true);
    },
    onPressOut: () => setIsRepeating(false),
  };
}

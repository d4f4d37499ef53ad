import { useCallback } from 'react';
import {
  type FrameInfo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { getDisplayFrame } from '../services/playback/getDisplayFrame';
import type { BeatWindow, DisplayFrame } from '../types/playbackClock';

interface DisplayFrameDriver {
  displayFrame: SharedValue<DisplayFrame | null>;
  /** Hands a clock reading to the UI thread. Null stops the frame callback. */
  setBeatWindow: (beatWindow: BeatWindow | null) => void;
}

/** Owns the app's one frame callback, which extrapolates the audio clock on the UI thread. */
export function useDisplayFrame(): DisplayFrameDriver {
  const sharedBeatWindow = useSharedValue<BeatWindow | null>(null);
  const displayFrame = useSharedValue<DisplayFrame | null>(null);

  // `timestamp` shares its clock with `performance.now()` on the JS thread. The UI runtime's own
  // `performance.now()` does not on iOS: it reads `steady_clock`, not `mach_absolute_time`.
  const updateDisplayFrame = useCallback(
    ({ timestamp }: FrameInfo) => {
      'worklet';
      const beatWindow = sharedBeatWindow.get();
      if (beatWindow) displayFrame.set(getDisplayFrame(beatWindow, timestamp, displayFrame.get()));
    },
    [sharedBeatWindow, displayFrame],
  );
  const frameCallback = useFrameCallback(updateDisplayFrame, false);

  const setBeatWindow = useCallback(
    (beatWindow: BeatWindow | null) => {
      const isPlaying = beatWindow !== null;
      sharedBeatWindow.set(beatWindow);
      if (frameCallback.isActive !== isPlaying) frameCallback.setActive(isPlaying);
      if (!isPlaying) displayFrame.set(null);
    },
    [sharedBeatWindow, displayFrame, frameCallback],
  );

  return { displayFrame, setBeatWindow };
}

import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { createPlaybackController } from '../services/playback/createPlaybackController';
import { useAppStore } from '../state/hooks';
import { connectPlayback } from '../state/playback/connectPlayback';
import { connectShortcuts } from '../state/playback/connectShortcuts';
import { selectMetronome } from '../state/slices/metronomeSlice';
import type { SoundSet } from '../types/metronome';
import { combineSubscriptions } from '../utils/combineSubscriptions';
import { showToastInForeground } from '../utils/showToastInForeground';
import { PlaybackContext } from './PlaybackContext';
import { useServices } from './ServicesContext';
import { useDisplayFrame } from './useDisplayFrame';

/** Connects the store to the device. Mount it once the stored data has loaded. */
export function PlaybackProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const store = useAppStore();
  const controller = useMemo(() => createPlaybackController(services), [services]);
  const { displayFrame, setBeatWindow } = useDisplayFrame();

  useEffect(() => {
    // Shortcuts come last, because the command that launched the app can start playback at once.
    return combineSubscriptions([
      controller.subscribe((event) => {
        if (event.type === 'beatWindow') setBeatWindow(event.beatWindow);
      }),
      connectPlayback(store, controller, showToastInForeground),
      connectShortcuts(store, services.shortcuts, showToastInForeground),
    ]);
  }, [store, services, controller, setBeatWindow]);

  const contextValue = useMemo(
    () => ({
      displayFrame,
      previewSoundSet: (soundSet: SoundSet) =>
        controller.previewSoundSet(soundSet, selectMetronome(store.getState()).volumes),
    }),
    [store, controller, displayFrame],
  );

  return <PlaybackContext value={contextValue}>{children}</PlaybackContext>;
}

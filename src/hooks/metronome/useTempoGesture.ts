import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { DRAG_POINTS_PER_BPM, getDraggedBpm } from '../../rhythm/tempo';
import { useAppStore } from '../../state/hooks';
import { setBpm } from '../../state/slices/metronomeSlice';
import { selectDisplayBpm } from '../../state/slices/playbackSlice';
import type { AppStore } from '../../state/store';
import { commitNumberDraft } from '../../utils/numberDraft';

function createTempoGesture(store: AppStore, onTap: () => void): ComposedGesture {
  // The worklets plugin copies the variables that a gesture callback captures, so the callbacks
  // share an object.
  const drag = { startBpm: 0, startY: 0, bpm: 0 };

  // The pan activates on the first movement, before the scroll view around it can. Travel comes
  // from `absoluteY`, because `translationY` restarts at activation.
  const pan = Gesture.Pan()
    .withTestId('tempo-drag')
    .runOnJS(true)
    .minDistance(1)
    .onBegin(({ absoluteY }) => {
      commitNumberDraft();
      drag.startBpm = Math.round(selectDisplayBpm(store.getState()));
      drag.startY = absoluteY;
      drag.bpm = drag.startBpm;
    })
    .onUpdate(({ absoluteY }) => {
      const bpm = getDraggedBpm(drag.startBpm, drag.startY - absoluteY);
      if (bpm !== drag.bpm) store.dispatch(setBpm(bpm));
      drag.bpm = bpm;
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_POINTS_PER_BPM - 0.5)
    .onStart(onTap);

  return Gesture.Simultaneous(pan, tap);
}

/** A vertical drag sets the tempo. A touch that is too short to change it calls `onTap`. */
export function useTempoGesture(onTap: () => void): ComposedGesture {
  const store = useAppStore();
  return useMemo(() => createTempoGesture(store, onTap), [store, onTap]);
}

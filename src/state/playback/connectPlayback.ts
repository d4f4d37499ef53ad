import { i18n } from '../../i18n';
import type { PlaybackController, PlaybackEvent } from '../../services/playback/PlaybackController';
import type { Unsubscribe } from '../../types/subscription';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import type { ToastContent } from '../../utils/showToast';
import { selectPlaybackSource, setBarProgress, stopPlayback } from '../slices/playbackSlice';
import { addPlayedInterval } from '../slices/practiceSlice';
import { selectCountInBars } from '../slices/settingsSlice';
import type { AppStore, RootState } from '../store';
import { selectPlaybackRequest } from './selectPlaybackRequest';

function forwardStateChange(
  controller: PlaybackController,
  previousState: RootState,
  state: RootState,
): void {
  const source = selectPlaybackSource(state);
  const isSourceChanged = source !== selectPlaybackSource(previousState);
  if (source === null) {
    if (isSourceChanged) controller.stopPlayback();
    return;
  }

  const request = selectPlaybackRequest(state);
  if (isSourceChanged) {
    controller.startPlayback(request, selectCountInBars(state));
    return;
  }

  const isTempoSet = state.playback.tempoEditCount !== previousState.playback.tempoEditCount;
  const isPresetOpened = state.playback.presetOpenCount !== previousState.playback.presetOpenCount;
  if (isTempoSet || isPresetOpened || request !== selectPlaybackRequest(previousState)) {
    // An exercise has its own tempo and meter, and takes only the sound from a preset.
    const options = source.kind === 'metronome' ? { isTempoSet, isPresetOpened } : {};
    controller.updatePlayback(request, options);
  }
}

/** Makes `controller` play what the store asks for, and records its progress in the store. */
export function connectPlayback(
  store: AppStore,
  controller: PlaybackController,
  showToast: (content: ToastContent) => void,
): Unsubscribe {
  let lastState = store.getState();

  function handleStateChange(): void {
    // The controller can dispatch, which calls this function again.
    const previousState = lastState;
    lastState = store.getState();
    forwardStateChange(controller, previousState, lastState);
  }

  function handlePlaybackEvent(event: PlaybackEvent): void {
    switch (event.type) {
      case 'barProgress':
        store.dispatch(setBarProgress(event.progress));
        break;
      case 'playedInterval':
        store.dispatch(addPlayedInterval(event.interval));
        break;
      case 'soundFallback':
        showToast({ message: i18n.t('playback.soundFallback'), tone: 'error' });
        break;
      case 'stop':
        store.dispatch(stopPlayback());
        if (event.reason === 'userRequest') break;
        showToast({
          message: i18n.t(`playback.stopped.${event.reason}`),
          tone: event.reason === 'failure' ? 'error' : 'info',
        });
    }
  }

  return combineSubscriptions([
    controller.connectDevice(),
    controller.subscribe(handlePlaybackEvent),
    store.subscribe(handleStateChange),
  ]);
}

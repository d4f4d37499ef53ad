import { createLiveActivity } from 'expo-widgets';
import type { LiveActivity } from 'expo-widgets';
import { AppState } from 'react-native';
import { DARK_COLORS } from '../../constants/theme';
import { i18n } from '../../i18n';
import { logNativeFailure } from '../../utils/logNativeFailure';
import type { LiveStatus } from './LiveStatus';
import { renderPlaybackActivity } from './renderPlaybackActivity';
import type { PlaybackActivityProps } from './renderPlaybackActivity';

export function createNativeLiveStatus(): LiveStatus {
  const factory = createLiveActivity('PlaybackActivity', renderPlaybackActivity);
  let activity: LiveActivity<PlaybackActivityProps> | null = null;
  let props: PlaybackActivityProps | null = null;

  async function startOrUpdateActivity(): Promise<void> {
    if (props === null) return;
    // `start` throws in the background, and when Live Activities are turned off in Settings.
    if (activity === null) activity = factory.start(props);
    else await activity.update(props);
  }

  // Repeats a start or an update that iOS refused while the app was not in the foreground.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') startOrUpdateActivity().catch(logNativeFailure);
  });

  return {
    showStatus(content) {
      // The Dynamic Island is always black, so every presentation uses the dark theme.
      props = { ...content, stopLabel: i18n.t('native.stop'), colors: DARK_COLORS };
      startOrUpdateActivity().catch(logNativeFailure);
    },
    hideStatus() {
      props = null;
      activity = null;
      for (const instance of factory.getInstances()) {
        instance.end('immediate').catch(logNativeFailure);
      }
    },
  };
}

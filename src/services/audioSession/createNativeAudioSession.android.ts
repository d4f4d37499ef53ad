import { audioSessionModule } from '../../../modules/audio-session';
import { playbackServiceModule } from '../../../modules/playback-service';
import { i18n } from '../../i18n';
import { logNativeFailure } from '../../utils/logNativeFailure';
import type { AudioSession } from './AudioSession';

export function createNativeAudioSession(): AudioSession {
  return {
    beginSession() {
      const labels = {
        channelName: i18n.t('native.notificationChannel'),
        defaultTitle: i18n.t('native.notificationDefaultTitle'),
        stopAction: i18n.t('native.stop'),
      };
      audioSessionModule.startMonitoring().catch(logNativeFailure);
      playbackServiceModule.startService(labels).catch(logNativeFailure);
    },
    endSession() {
      audioSessionModule.stopMonitoring().catch(logNativeFailure);
      playbackServiceModule.stopService().catch(logNativeFailure);
    },
    subscribe(listener) {
      const subscriptions = [
        audioSessionModule.addListener('onStop', ({ reason }) => listener(reason)),
        playbackServiceModule.addListener('onStopRequest', () => listener('userRequest')),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

import { PermissionsAndroid, Platform } from 'react-native';
import { playbackServiceModule } from '../../../modules/playback-service';
import type { NotificationStatus } from '../../../modules/playback-service';
import { i18n } from '../../i18n';
import { logNativeFailure } from '../../utils/logNativeFailure';
import type { LiveStatus } from './LiveStatus';

/** Android 13. Without the permission the service still runs, but its notification is hidden. */
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

export function createNativeLiveStatus(): LiveStatus {
  let currentStatus: NotificationStatus | null = null;
  let shouldRequestPermission = Number(Platform.Version) >= NOTIFICATION_PERMISSION_API_LEVEL;

  function setStatus(status: NotificationStatus | null): void {
    currentStatus = status;
    playbackServiceModule.setStatus(status).catch(logNativeFailure);
  }

  async function requestPermission(): Promise<void> {
    shouldRequestPermission = false;
    const result = await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    // Android discarded the notification that was posted before the grant.
    if (result === 'granted') setStatus(currentStatus);
  }

  return {
    showStatus({ title, tempoText, meterText, playStateText }) {
      setStatus({
        title: i18n.t('native.notificationTitle', { tempo: tempoText, meter: meterText }),
        text: i18n.t('native.notificationText', { title, playState: playStateText }),
      });
      if (shouldRequestPermission) requestPermission().catch(logNativeFailure);
    },
    hideStatus: () => setStatus(null),
  };
}

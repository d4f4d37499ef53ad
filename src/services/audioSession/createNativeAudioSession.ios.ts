import { addUserInteractionListener } from 'expo-widgets';
import { audioSessionModule } from '../../../modules/audio-session';
import { logNativeFailure } from '../../utils/logNativeFailure';
import type { AudioSession } from './AudioSession';

export function createNativeAudioSession(): AudioSession {
  return {
    beginSession() {
      audioSessionModule.startMonitoring().catch(logNativeFailure);
    },
    endSession() {
      audioSessionModule.stopMonitoring().catch(logNativeFailure);
    },
    subscribe(listener) {
      const subscriptions = [
        audioSessionModule.addListener('onStop', ({ reason }) => listener(reason)),
        // Stop is the only button of the Live Activity.
        addUserInteractionListener(() => listener('userRequest')),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

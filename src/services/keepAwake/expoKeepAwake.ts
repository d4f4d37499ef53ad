import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from './KeepAwake';

const KEEP_AWAKE_TAG = 'playback';

export const expoKeepAwake: KeepAwake = {
  setScreenAwake(isAwake) {
    const request = isAwake
      ? activateKeepAwakeAsync(KEEP_AWAKE_TAG)
      : deactivateKeepAwake(KEEP_AWAKE_TAG);
    // Android rejects both calls once the activity is gone, when there is no screen to keep on.
    request.catch(() => undefined);
  },
};

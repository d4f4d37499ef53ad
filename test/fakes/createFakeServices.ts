import { createFakeAudioSession } from '../../dev/fakes/createFakeAudioSession';
import { createFakeLiveStatus } from '../../dev/fakes/createFakeLiveStatus';
import { createFakeShortcuts } from '../../dev/fakes/createFakeShortcuts';
import { createFakeWatchLink } from '../../dev/fakes/createFakeWatchLink';
import { createFakeAudioEngine } from './createFakeAudioEngine';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeKeepAwake } from './createFakeKeepAwake';
import { createFakeStorage } from './createFakeStorage';

/** A freshly installed phone with no watch. */
export function createFakeServices() {
  return {
    audioEngine: createFakeAudioEngine(),
    audioSession: createFakeAudioSession(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    liveStatus: createFakeLiveStatus(),
    shortcuts: createFakeShortcuts(),
    storage: createFakeStorage(),
    watchLink: createFakeWatchLink(),
    getFontScale: () => 1,
  };
}

import type { AudioEngine } from './audio/AudioEngine';
import type { AudioSession } from './audioSession/AudioSession';
import type { Haptics } from './haptics/Haptics';
import type { KeepAwake } from './keepAwake/KeepAwake';
import type { LiveStatus } from './liveStatus/LiveStatus';
import type { Shortcuts } from './shortcuts/Shortcuts';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { WatchLink } from './watch/WatchLink';

/** Everything the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  audioEngine: AudioEngine;
  audioSession: AudioSession;
  haptics: Haptics;
  keepAwake: KeepAwake;
  liveStatus: LiveStatus;
  shortcuts: Shortcuts;
  storage: KeyValueStorage;
  watchLink: WatchLink;
  /** Returns the system text size as a multiplier. */
  getFontScale: () => number;
}

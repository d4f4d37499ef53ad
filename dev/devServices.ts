import AsyncStorage from '@react-native-async-storage/async-storage';
import { PixelRatio, Platform } from 'react-native';
import type { Services } from '../src/services/Services';
import { createExpoAudioEngine } from '../src/services/audio/createExpoAudioEngine';
import { expoHaptics } from '../src/services/haptics/expoHaptics';
import { expoKeepAwake } from '../src/services/keepAwake/expoKeepAwake';
import { createWebAudioEngine } from './audio/createWebAudioEngine';
import { createFakeAudioSession } from './fakes/createFakeAudioSession';
import { createFakeLiveStatus } from './fakes/createFakeLiveStatus';
import { createFakeShortcuts } from './fakes/createFakeShortcuts';
import { createFakeWatchLink } from './fakes/createFakeWatchLink';

const isBrowser = Platform.OS === 'web';

/** A browser has no system text size, so `?fontScale=2` in the address stands in for it. */
function getBrowserFontScale(): number {
  return Number(new URLSearchParams(window.location.search).get('fontScale') ?? 1);
}

/** The real services where they can run. Expo Go and the browser lack the native extensions. */
export const devServices = {
  audioEngine: isBrowser ? createWebAudioEngine() : createExpoAudioEngine(),
  audioSession: createFakeAudioSession(),
  haptics: expoHaptics,
  keepAwake: expoKeepAwake,
  liveStatus: createFakeLiveStatus(),
  shortcuts: createFakeShortcuts(),
  storage: AsyncStorage,
  watchLink: createFakeWatchLink(),
  getFontScale: isBrowser ? getBrowserFontScale : () => PixelRatio.getFontScale(),
} satisfies Services;

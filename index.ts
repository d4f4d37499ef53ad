import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { PixelRatio } from 'react-native';
import { App } from './App';
import type { Services } from './src/services/Services';
import { createExpoAudioEngine } from './src/services/audio/createExpoAudioEngine';
import { createNativeAudioSession } from './src/services/audioSession/createNativeAudioSession';
import { expoHaptics } from './src/services/haptics/expoHaptics';
import { expoKeepAwake } from './src/services/keepAwake/expoKeepAwake';
import { createNativeLiveStatus } from './src/services/liveStatus/createNativeLiveStatus';
import { createNativeShortcuts } from './src/services/shortcuts/createNativeShortcuts';
import { createNativeWatchLink } from './src/services/watch/createNativeWatchLink';

const services: Services = {
  audioEngine: createExpoAudioEngine(),
  audioSession: createNativeAudioSession(),
  haptics: expoHaptics,
  keepAwake: expoKeepAwake,
  liveStatus: createNativeLiveStatus(),
  shortcuts: createNativeShortcuts(),
  storage: AsyncStorage,
  watchLink: createNativeWatchLink(),
  getFontScale: () => PixelRatio.getFontScale(),
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));

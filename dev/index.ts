import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { DevApp } from './DevApp';
import { keepFocusOnGestureTap } from './keepFocusOnGestureTap';

if (Platform.OS === 'web') keepFocusOnGestureTap();
void preventAutoHideAsync();
registerRootComponent(DevApp);

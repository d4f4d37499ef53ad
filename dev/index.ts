import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { DevApp } from './DevApp';

void preventAutoHideAsync();
registerRootComponent(DevApp);

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '../App';
import { devServices } from './devServices';

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services: devServices }));

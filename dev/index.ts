import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '../App';
import { devServices as services } from './devServices';
import { Inspector } from './inspector/Inspector';

void preventAutoHideAsync();
registerRootComponent(() =>
  createElement(Inspector, { services }, createElement(App, { services })),
);

import type { ReactElement } from 'react';
import { App } from '../App';
import { devServices } from './devServices';
import { Inspector } from './inspector/Inspector';

export function DevApp(): ReactElement {
  return (
    <Inspector services={devServices}>
      <App services={devServices} />
    </Inspector>
  );
}

import type { ReactElement } from 'react';
import { MetronomeSheet } from '../components/metronome/MetronomeSheet';
import { ModulationCard } from '../components/poly/ModulationCard';
import { PolymeterCard } from '../components/poly/PolymeterCard';
import { PolyrhythmCard } from '../components/poly/PolyrhythmCard';

export function PolyScreen(): ReactElement {
  return (
    <MetronomeSheet name="Poly">
      <PolyrhythmCard />
      <PolymeterCard />
      <ModulationCard />
    </MetronomeSheet>
  );
}

import type { ReactElement } from 'react';
import { BeatLevelsCard } from '../components/meter/BeatLevelsCard';
import { GroupingCard } from '../components/meter/GroupingCard';
import { MeterPreview } from '../components/meter/MeterPreview';
import { SubdivisionCard } from '../components/meter/SubdivisionCard';
import { TimeSignatureCard } from '../components/meter/TimeSignatureCard';
import { MetronomeSheet } from '../components/metronome/MetronomeSheet';

export function MeterScreen(): ReactElement {
  return (
    <MetronomeSheet name="Meter" pinnedContent={<MeterPreview />}>
      <TimeSignatureCard />
      <SubdivisionCard />
      <GroupingCard />
      <BeatLevelsCard />
    </MetronomeSheet>
  );
}

import type { ReactElement } from 'react';
import { MetronomeSheet } from '../components/metronome/MetronomeSheet';
import { AccentPracticeCard } from '../components/training/AccentPracticeCard';
import { ClickDropCard } from '../components/training/ClickDropCard';
import { FeelCard } from '../components/training/FeelCard';
import { TempoBuildCard } from '../components/training/TempoBuildCard';

export function TrainingScreen(): ReactElement {
  return (
    <MetronomeSheet name="Training">
      <ClickDropCard />
      <TempoBuildCard />
      <AccentPracticeCard />
      <FeelCard />
    </MetronomeSheet>
  );
}

import type { ReactElement } from 'react';
import { MetronomeSheet } from '../components/metronome/MetronomeSheet';
import { FeedbackCard } from '../components/sound/FeedbackCard';
import { SoundSetCard } from '../components/sound/SoundSetCard';
import { VolumeCard } from '../components/sound/VolumeCard';

export function SoundScreen(): ReactElement {
  return (
    <MetronomeSheet name="Sound">
      <SoundSetCard />
      <VolumeCard />
      <FeedbackCard />
    </MetronomeSheet>
  );
}

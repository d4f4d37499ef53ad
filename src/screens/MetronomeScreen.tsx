import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import { HomeLayout } from '../components/metronome/HomeLayout';
import { useAppSelector } from '../state/hooks';
import { selectIsMetronomePlaying } from '../state/slices/playbackSlice';

export function MetronomeScreen(): ReactElement {
  const isPlaying = useAppSelector(selectIsMetronomePlaying);

  return (
    <Screen isSourceVisible={isPlaying}>
      <HomeLayout />
    </Screen>
  );
}

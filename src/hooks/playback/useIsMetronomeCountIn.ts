import { useAppSelector } from '../../state/hooks';
import { selectIsMetronomePlaying, selectPlaybackStatus } from '../../state/slices/playbackSlice';

export function useIsMetronomeCountIn(): boolean {
  return useAppSelector(
    (state) => selectIsMetronomePlaying(state) && selectPlaybackStatus(state) === 'countIn',
  );
}

import { useAppSelector } from '../../state/hooks';
import { selectPlaybackSource } from '../../state/slices/playbackSlice';

export function usePlayingExerciseId(): string | undefined {
  const source = useAppSelector(selectPlaybackSource);
  return source?.kind === 'exercise' ? source.exerciseId : undefined;
}

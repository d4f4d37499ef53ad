import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../state/hooks';
import { setBpm } from '../../../state/slices/metronomeSlice';
import { startPlayback } from '../../../state/slices/playbackSlice';
import { Badge } from './Badge';

interface ContinueBadgeProps {
  bpm: number;
}

/** Restarts at the tempo that a build or modulation had reached. */
export function ContinueBadge({ bpm }: ContinueBadgeProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function continuePlayback(): void {
    dispatch(setBpm(bpm));
    dispatch(startPlayback({ kind: 'metronome' }));
  }

  return (
    <Badge
      icon="play-forward"
      text={t('home.continueFrom', { bpm })}
      tone="prominent"
      onPress={continuePlayback}
    />
  );
}

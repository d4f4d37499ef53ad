import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../state/hooks';
import { selectIsBarMuted } from '../../../state/slices/playbackSlice';
import { Badge } from './Badge';
import type { TrainerBadgeProps } from './TrainerBadgeProps';

export function DropBadge({ metronome, progress, onPress }: TrainerBadgeProps): ReactElement {
  const { t } = useTranslation();
  const isMuted = useAppSelector(selectIsBarMuted);
  const { playBars, muteBars } = metronome.drop;
  const count = progress?.dropBarsRemaining ?? null;
  const text =
    count === null
      ? t('home.badges.drop', { playBars, muteBars })
      : t(isMuted ? 'home.badges.dropReturnsIn' : 'home.badges.dropMutesIn', { count });

  return (
    <Badge
      icon="volume-mute"
      text={text}
      tone={isMuted ? 'prominent' : 'active'}
      onPress={onPress}
    />
  );
}

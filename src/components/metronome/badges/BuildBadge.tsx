import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBpm } from '../../../rhythm/tempo';
import { useAppSelector } from '../../../state/hooks';
import { selectDisplayBpm } from '../../../state/slices/playbackSlice';
import { Badge } from './Badge';
import type { TrainerBadgeProps } from './TrainerBadgeProps';

export function BuildBadge({ metronome, progress, onPress }: TrainerBadgeProps): ReactElement {
  const { t } = useTranslation();
  const soundingBpm = useAppSelector(selectDisplayBpm);
  const startBpm = metronome.bpm;
  const { targetBpm } = metronome.build;

  function getText(): string {
    if (progress === null) return t('home.badges.build', { startBpm, targetBpm });
    if (progress.nextBuildBpm !== null)
      return t('home.badges.buildNext', { bpm: formatBpm(progress.nextBuildBpm) });
    return soundingBpm === targetBpm
      ? t('home.badges.buildReached', { bpm: targetBpm })
      : t('home.badges.buildEnded');
  }

  return (
    <Badge
      icon={targetBpm < startBpm ? 'trending-down' : 'trending-up'}
      text={getText()}
      onPress={onPress}
    />
  );
}

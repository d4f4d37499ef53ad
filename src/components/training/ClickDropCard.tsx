import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMetronomeSelector } from '../../hooks/metronome/useMetronomeSelector';
import { useAppDispatch } from '../../state/hooks';
import { updateDrop } from '../../state/slices/metronomeSlice';
import { BarCountRow } from '../setup/BarCountRow';
import { FeatureCard } from '../setup/FeatureCard';
import { DropDiagram } from './DropDiagram';

export function ClickDropCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const drop = useMetronomeSelector((state) => state.drop);

  return (
    <FeatureCard
      tile="volume-mute"
      title={t('training.drop.title')}
      description={t('training.drop.description', {
        count: drop.playBars,
        muteBars: drop.muteBars,
      })}
      isOn={drop.on}
      onChange={(on) => dispatch(updateDrop({ on }))}
      diagram={<DropDiagram drop={drop} />}
    >
      <BarCountRow
        name={t('training.drop.playBars')}
        value={drop.playBars}
        onChange={(playBars) => dispatch(updateDrop({ playBars }))}
      />
      <BarCountRow
        name={t('training.drop.muteBars')}
        value={drop.muteBars}
        onChange={(muteBars) => dispatch(updateDrop({ muteBars }))}
      />
    </FeatureCard>
  );
}

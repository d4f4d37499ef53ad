import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMetronomeSelector } from '../../hooks/metronome/useMetronomeSelector';
import { getPolymeterCycle } from '../../rhythm/poly';
import { useAppDispatch } from '../../state/hooks';
import { updatePoly } from '../../state/slices/metronomeSlice';
import { formatMeter } from '../../utils/formatMeter';
import { MeterFields } from '../meter/MeterFields';
import { FeatureCard } from '../setup/FeatureCard';
import { PolymeterDiagram } from './PolymeterDiagram';

export function PolymeterCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOn = useMetronomeSelector(({ poly }) => poly.mode === 'meter');
  const primaryMeter = useMetronomeSelector(({ num, den }) => ({ num, den }));
  const secondaryMeter = useMetronomeSelector(({ poly }) => poly.meter2);

  return (
    <FeatureCard
      tile="git-compare"
      title={t('poly.meter.title')}
      description={t('poly.meter.description', {
        primaryMeter: formatMeter(primaryMeter),
        secondaryMeter: formatMeter(secondaryMeter),
        count: getPolymeterCycle(primaryMeter, secondaryMeter).primaryBarCount,
      })}
      isOn={isOn}
      onChange={(isNextOn) => dispatch(updatePoly({ mode: isNextOn ? 'meter' : 'none' }))}
      diagram={<PolymeterDiagram primaryMeter={primaryMeter} secondaryMeter={secondaryMeter} />}
    >
      <MeterFields meter={secondaryMeter} onChange={(meter2) => dispatch(updatePoly({ meter2 }))} />
    </FeatureCard>
  );
}

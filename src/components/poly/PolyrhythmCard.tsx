import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { POLYRHYTHM_RANGE } from '../../constants/limits';
import { useMetronomeSelector } from '../../hooks/metronome/useMetronomeSelector';
import { useAppDispatch } from '../../state/hooks';
import { updatePoly } from '../../state/slices/metronomeSlice';
import { StepperRow } from '../common/StepperRow';
import { CommonValueChips } from '../setup/CommonValueChips';
import { FeatureCard } from '../setup/FeatureCard';
import { PolyrhythmDiagram } from './PolyrhythmDiagram';

const COMMON_RATIOS = [
  { a: 2, b: 3 },
  { a: 3, b: 2 },
  { a: 3, b: 4 },
  { a: 4, b: 3 },
  { a: 4, b: 5 },
  { a: 5, b: 4 },
  { a: 4, b: 7 },
  { a: 7, b: 4 },
];

export function PolyrhythmCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOn = useMetronomeSelector(({ poly }) => poly.mode === 'rhythm');
  const ratio = useMetronomeSelector(({ poly: { a, b } }) => ({ a, b }));

  return (
    <FeatureCard
      tile="layers"
      title={t('poly.rhythm.title')}
      description={t('poly.rhythm.description', ratio)}
      isOn={isOn}
      onChange={(isNextOn) => dispatch(updatePoly({ mode: isNextOn ? 'rhythm' : 'none' }))}
      diagram={<PolyrhythmDiagram {...ratio} isOn={isOn} />}
    >
      <CommonValueChips
        label={t('poly.rhythm.common')}
        options={COMMON_RATIOS}
        value={ratio}
        formatValue={({ a, b }) => `${a}:${b}`}
        onChange={(nextRatio) => dispatch(updatePoly(nextRatio))}
      />
      <StepperRow
        name={t('poly.rhythm.layerA')}
        value={ratio.a}
        range={POLYRHYTHM_RANGE}
        onChange={(a) => dispatch(updatePoly({ a }))}
      />
      <StepperRow
        name={t('poly.rhythm.layerB')}
        value={ratio.b}
        range={POLYRHYTHM_RANGE}
        onChange={(b) => dispatch(updatePoly({ b }))}
      />
    </FeatureCard>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BPM_RANGE, BUILD_STEP_RANGE } from '../../constants/limits';
import { useMetronomeSelector } from '../../hooks/metronome/useMetronomeSelector';
import { getEarlyBuildEndBarNumber } from '../../rhythm/getEarlyBuildEndBarNumber';
import { getBuildTargetBarNumber } from '../../rhythm/tempoBuild';
import { useAppDispatch } from '../../state/hooks';
import { updateBuild } from '../../state/slices/metronomeSlice';
import { AppText } from '../common/AppText';
import { StepperRow } from '../common/StepperRow';
import { BarCountRow } from '../setup/BarCountRow';
import { FeatureCard } from '../setup/FeatureCard';
import { Notice } from '../setup/Notice';
import { BuildDiagram } from './BuildDiagram';

export function TempoBuildCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const startBpm = useMetronomeSelector((state) => state.bpm);
  const build = useMetronomeSelector((state) => state.build);
  const endBarNumber = useMetronomeSelector(getEarlyBuildEndBarNumber);
  const isDownward = build.on && build.targetBpm < startBpm;
  const description =
    build.targetBpm === startBpm
      ? t('training.build.atTarget')
      : t('training.build.description', {
          startBpm,
          targetBpm: build.targetBpm,
          barNumber: getBuildTargetBarNumber(build, startBpm),
        });

  return (
    <FeatureCard
      tile={isDownward ? 'trending-down' : 'trending-up'}
      title={t(isDownward ? 'training.build.downwardTitle' : 'training.build.title')}
      description={description}
      isOn={build.on}
      onChange={(on) => dispatch(updateBuild({ on }))}
      diagram={<BuildDiagram build={build} startBpm={startBpm} />}
    >
      <StepperRow
        name={t('training.build.step')}
        value={build.stepBpm}
        range={BUILD_STEP_RANGE}
        prefix={isDownward ? '−' : '+'}
        unit="BPM"
        onChange={(stepBpm) => dispatch(updateBuild({ stepBpm }))}
      />
      <BarCountRow
        name={t('training.build.interval')}
        value={build.everyBars}
        onChange={(everyBars) => dispatch(updateBuild({ everyBars }))}
      />
      <StepperRow
        name={t('training.build.target')}
        value={build.targetBpm}
        range={BPM_RANGE}
        unit="BPM"
        onChange={(targetBpm) => dispatch(updateBuild({ targetBpm }))}
      />
      <AppText variant="caption" color="textMuted">
        {t('training.build.downwardHint', { startBpm })}
      </AppText>
      {endBarNumber !== null && (
        <Notice message={t('training.build.endsEarly', { barNumber: endBarNumber })} />
      )}
    </FeatureCard>
  );
}

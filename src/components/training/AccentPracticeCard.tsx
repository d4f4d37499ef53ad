import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMetronomeSelector } from '../../hooks/metronome/useMetronomeSelector';
import { getAccentGridSize, isAccentPracticeOn } from '../../rhythm/accentPattern';
import { useAppDispatch } from '../../state/hooks';
import { setAccentPractice } from '../../state/slices/metronomeSlice';
import { AppText } from '../common/AppText';
import { FeatureCard } from '../setup/FeatureCard';
import { LiveStrip } from '../setup/LiveStrip';
import { useCardContentWidth } from '../setup/useCardContentWidth';
import { AccentGrid } from './AccentGrid';

export function AccentPracticeCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const width = useCardContentWidth();
  const isOn = useMetronomeSelector(isAccentPracticeOn);
  const { subdivisionCount, isRepeatedBeat } = useMetronomeSelector(getAccentGridSize);

  return (
    <FeatureCard
      tile="flash"
      title={t('training.accent.title')}
      description={t('training.accent.description')}
      isOn={isOn}
      onChange={(isNextOn) => dispatch(setAccentPractice(isNextOn))}
    >
      <LiveStrip width={width} />
      <AccentGrid subdivisionCount={subdivisionCount} />
      {(isRepeatedBeat || subdivisionCount === 1) && (
        <AppText variant="caption" color="textMuted">
          {t(
            isRepeatedBeat ? 'training.accent.repeatedBeatHint' : 'training.accent.subdivisionHint',
          )}
        </AppText>
      )}
    </FeatureCard>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { isAccentPracticeOn } from '../../../rhythm/accentPattern';
import { isFeelApplicable } from '../../../rhythm/grid';
import { useAppSelector } from '../../../state/hooks';
import { selectMetronome } from '../../../state/slices/metronomeSlice';
import { selectContinueBpm, selectTrainerProgress } from '../../../state/slices/playbackSlice';
import { formatMeter } from '../../../utils/formatMeter';
import { AppText } from '../../common/AppText';
import { Badge } from './Badge';
import { BuildBadge } from './BuildBadge';
import { ContinueBadge } from './ContinueBadge';
import { DropBadge } from './DropBadge';
import { ModulationBadge } from './ModulationBadge';

/** One badge for each feature that is on, or the dial's hint when there is none. */
export function TrainerBadges(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const metronome = useAppSelector(selectMetronome);
  const progress = useAppSelector(selectTrainerProgress);
  const continueBpm = useAppSelector(selectContinueBpm);
  const { drop, build, feel, swingPct, poly, modulation } = metronome;

  const openTraining = (): void => navigation.navigate('Training');
  const openPoly = (): void => navigation.navigate('Poly');

  const badges = [
    continueBpm !== null && <ContinueBadge key="continue" bpm={continueBpm} />,
    drop.on && (
      <DropBadge key="drop" metronome={metronome} progress={progress} onPress={openTraining} />
    ),
    build.on && (
      <BuildBadge key="build" metronome={metronome} progress={progress} onPress={openTraining} />
    ),
    isAccentPracticeOn(metronome) && (
      <Badge
        key="accent"
        icon="flash"
        text={t('home.badges.accentPractice')}
        onPress={openTraining}
      />
    ),
    feel !== 'straight' && (
      <Badge
        key="feel"
        icon="pulse"
        text={t(`home.badges.${feel}`, { swingPct })}
        tone={isFeelApplicable(metronome.subdivision) ? 'active' : 'inactive'}
        onPress={openTraining}
      />
    ),
    poly.mode === 'rhythm' && (
      <Badge
        key="polyrhythm"
        icon="layers"
        text={t('home.badges.polyrhythm', { a: poly.a, b: poly.b })}
        onPress={openPoly}
      />
    ),
    poly.mode === 'meter' && (
      <Badge
        key="polymeter"
        icon="layers"
        text={t('home.badges.polymeter', {
          primaryMeter: formatMeter(metronome),
          secondaryMeter: formatMeter(poly.meter2),
        })}
        onPress={openPoly}
      />
    ),
    modulation.on && (
      <ModulationBadge
        key="modulation"
        metronome={metronome}
        progress={progress}
        onPress={openPoly}
      />
    ),
  ].filter(Boolean);

  return (
    <View style={styles.container}>
      {badges.length > 0 ? (
        <View style={styles.row}>{badges}</View>
      ) : (
        <AppText variant="caption" color="textMuted" align="center">
          {t('home.dialHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', marginBottom: 2, minHeight: MIN_TARGET_SIZE },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 6 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useLayout } from '../../hooks/useLayout';
import { describeMeter, describeTrainers } from '../../rhythm/describeSetup';
import type { MetronomeState } from '../../types/metronome';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PrimaryGradient } from '../common/PrimaryGradient';

const TEMPO_TILE_SIZE = 56;

interface SetupSummaryProps {
  title: string;
  state: MetronomeState;
  /** Marks the open preset, and fills its tempo tile. */
  statusLabel?: string;
}

export function SetupSummary({ title, state, statusLabel }: SetupSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const trainers = describeTrainers(state, t);
  const isOpen = statusLabel !== undefined;
  const tempoColor = isOpen ? 'onPrimary' : 'primary';

  return (
    <View style={[styles.summary, !isLargeText && styles.row]}>
      <View
        style={[
          styles.tempoTile,
          isLargeText && styles.wideTempoTile,
          { backgroundColor: colors[isOpen ? 'gradientStart' : 'primaryContainer'] },
        ]}
      >
        {isOpen && <PrimaryGradient />}
        <AppText variant="numeral" color={tempoColor}>
          {state.bpm}
        </AppText>
        <AppText variant="captionBold" color={tempoColor} style={styles.tempoUnit}>
          BPM
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {isOpen && (
            <AppText variant="captionBold" color="primary">
              {statusLabel + t('meter.summary.separator')}
            </AppText>
          )}
          {describeMeter(state, t)}
        </AppText>
        {trainers.length > 0 && (
          <View style={styles.badges}>
            {trainers.map(({ icon, label }) => (
              <View key={label} style={[styles.badge, { backgroundColor: colors.surfaceInset }]}>
                <Icon name={icon} size={12} color="textMuted" />
                <AppText variant="captionBold" color="textMuted" style={styles.badgeLabel}>
                  {label}
                </AppText>
              </View>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', columnGap: SPACING.md, rowGap: SPACING.xs },
  row: { flexDirection: 'row' },
  tempoTile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TEMPO_TILE_SIZE,
    minHeight: TEMPO_TILE_SIZE,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  wideTempoTile: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.xs,
    minHeight: 0,
    paddingHorizontal: SPACING.md,
  },
  tempoUnit: { marginTop: -SPACING.xs },
  text: { flexShrink: 1, flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: 6 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: 8,
  },
  badgeLabel: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayout } from '../../hooks/useLayout';
import { type EntryGroup, getRecentBpms } from '../../state/log/logDays';
import { AppPressable } from '../common/AppPressable';
import { Icon } from '../common/Icon';
import { Quantity } from '../common/Quantity';
import { Sparkline } from './Sparkline';

interface TrendButtonProps {
  group: EntryGroup;
  exerciseTitle: string;
}

/** Shows a group's highest tempo and its recent trend, and opens the exercise's chart. */
export function TrendButton({ group, exerciseTitle }: TrendButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const navigation = useAppNavigation();

  return (
    <AppPressable
      aria-label={t('log.showProgress', { title: exerciseTitle })}
      onPress={() => navigation.navigate('ExerciseProgress', { exerciseId: group.exerciseId })}
      style={[styles.button, { backgroundColor: colors.surfaceInset }]}
    >
      <View style={isLargeText ? styles.wideTrend : styles.trend}>
        <Quantity value={group.maxBpm} unit={t('log.bpmUnit')} variant="numeral" />
        {group.previous && <Sparkline bpms={getRecentBpms(group)} />}
      </View>
      <Icon name="chevron-forward" size={14} color="textMuted" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 54,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  trend: { alignItems: 'center', minWidth: 66 },
  wideTrend: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
});

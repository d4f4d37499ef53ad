import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useRepeatingPress } from '../../../hooks/useRepeatingPress';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { useSurfaceStyle } from '../../common/Card';
import { IconButton } from '../../common/IconButton';

const LARGE_STEP_BPM = 5;

interface TempoStepButtonsProps {
  direction: 1 | -1;
  size: number;
  onStep: (deltaBpm: number) => void;
}

/** The ±1 and ±5 buttons on one side of the dial. */
export function TempoStepButtons({ direction, size, onStep }: TempoStepButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const surfaceStyle = useSurfaceStyle();
  const smallStepProps = useRepeatingPress(() => onStep(direction));
  const isIncrease = direction > 0;
  const labelKey = isIncrease ? 'home.increaseTempo' : 'home.decreaseTempo';
  const largeStepSize = size - SPACING.sm;

  return (
    <View style={styles.column}>
      <IconButton
        icon={isIncrease ? 'add' : 'remove'}
        label={t(labelKey, { stepBpm: 1 })}
        variant="surface"
        size={size}
        style={surfaceStyle}
        {...smallStepProps}
      />
      <AppPressable
        aria-label={t(labelKey, { stepBpm: LARGE_STEP_BPM })}
        onPress={() => onStep(direction * LARGE_STEP_BPM)}
        style={[
          styles.largeStep,
          { width: largeStepSize, height: largeStepSize, backgroundColor: colors.surfaceInset },
        ]}
      >
        <AppText
          variant="numeralSmall"
          color="textMuted"
          maxScale={1.4}
        >{`${isIncrease ? '+' : '−'}${LARGE_STEP_BPM}`}</AppText>
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: SPACING.md },
  largeStep: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});

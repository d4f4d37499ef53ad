import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useLayout } from '../../hooks/useLayout';
import { Adjustable } from '../common/Adjustable';
import { AppText } from '../common/AppText';

const STEP_PCT = 5;

interface VolumeSliderProps {
  name: string;
  /** From 0 to 1. */
  volume: number;
  /** Called once for a drag, on release. */
  onChange: (volume: number) => void;
  onPreview: () => void;
}

export function VolumeSlider({
  name,
  volume,
  onChange,
  onPreview,
}: VolumeSliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const [draggedPct, setDraggedPct] = useState<number | null>(null);
  const volumePct = Math.round(volume * 100);
  const valueText = `${draggedPct ?? volumePct}%`;

  function handleValueChange(pct: number): void {
    // Arrow keys move Android's slider without starting or completing a drag.
    if (draggedPct === null) onChange(pct / 100);
    else setDraggedPct(pct);
  }

  function completeDrag(pct: number): void {
    setDraggedPct(null);
    onChange(pct / 100);
    onPreview();
  }

  return (
    <Adjustable
      name={t('sound.volume.sliderLabel', { name })}
      valueText={valueText}
      onStep={(delta) => onChange((volumePct + delta * STEP_PCT) / 100)}
      onActivate={onPreview}
      style={!isLargeText && styles.row}
    >
      <AppText style={styles.name}>{name}</AppText>
      <View aria-hidden style={[styles.row, !isLargeText && styles.control]}>
        <Slider
          testID="volume-slider"
          value={volumePct}
          maximumValue={100}
          step={STEP_PCT}
          tapToSeek
          onSlidingStart={setDraggedPct}
          onValueChange={handleValueChange}
          onSlidingComplete={completeDrag}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outlineStrong}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <AppText
          variant="numeralSmall"
          align="right"
          style={isLargeText ? styles.largeValue : styles.value}
        >
          {valueText}
        </AppText>
      </View>
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { minWidth: 88 },
  control: { flex: 1 },
  // The library applies `style` to a wrapper. As a row, it stretches the native view to this height.
  slider: { flex: 1, flexDirection: 'row', height: MIN_TARGET_SIZE },
  value: { minWidth: 52 },
  largeValue: { minWidth: 96 },
});

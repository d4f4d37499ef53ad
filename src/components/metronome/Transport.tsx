import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTransportButton } from '../../hooks/playback/useTransportButton';
import { Button } from '../common/Button';
import { TapTempoButton } from './TapTempoButton';

interface TransportProps {
  /** Lowers the buttons, so that the sheet buttons fit above them on a small phone. */
  isCompact: boolean;
  style: StyleProp<ViewStyle>;
}

export function Transport({ isCompact, style }: TransportProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <TapTempoButton />
      <Button
        size="large"
        style={[styles.startButton, isCompact && styles.compactButton]}
        {...useTransportButton({ kind: 'metronome' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  startButton: { flex: 1 },
  compactButton: { minHeight: 54 },
});

import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTransportButton } from '../../hooks/playback/useTransportButton';
import { Button } from '../common/Button';
import { TapTempoButton } from './TapTempoButton';

interface TransportProps {
  style: StyleProp<ViewStyle>;
}

export function Transport({ style }: TransportProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <TapTempoButton />
      <Button
        size="large"
        style={styles.startButton}
        {...useTransportButton({ kind: 'metronome' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  startButton: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { PrimaryGradient } from './PrimaryGradient';

interface AppMarkProps {
  size: number;
}

export function AppMark({ size }: AppMarkProps): ReactElement {
  return (
    <View style={[styles.mark, { width: size, height: size, borderRadius: size * 0.28 }]}>
      <PrimaryGradient />
      <View>
        <Icon name="metronome-outline" size={size * 0.64} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

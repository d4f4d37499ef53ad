import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../../state/hooks';
import { setBpm } from '../../../state/slices/metronomeSlice';
import { selectDisplayBpm } from '../../../state/slices/playbackSlice';
import { TempoDial } from './TempoDial';
import { TempoStepButtons } from './TempoStepButtons';

const MAX_DIAL_SIZE = 520;
const MIN_WIDTH_FOR_LARGE_BUTTONS = 520;

interface TempoPanelProps {
  width: number;
  minHeight: number;
}

/** The dial between its step buttons. It takes whatever height the screen has left. */
export function TempoPanel({ width, minHeight }: TempoPanelProps): ReactElement {
  const store = useAppStore();
  const [height, setHeight] = useState(minHeight);
  const buttonSize = width >= MIN_WIDTH_FOR_LARGE_BUTTONS ? 72 : 56;
  const dialSize = Math.min(width - 2 * buttonSize - 4, Math.max(height, minHeight), MAX_DIAL_SIZE);

  function stepTempo(deltaBpm: number): void {
    store.dispatch(setBpm(selectDisplayBpm(store.getState()) + deltaBpm));
  }

  return (
    <View
      style={[styles.panel, { minHeight }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {/* Positioned absolutely, so that the dial's size does not feed back into the measured height. */}
      <View style={styles.row}>
        <TempoStepButtons direction={-1} size={buttonSize} onStep={stepTempo} />
        <TempoDial size={dialSize} onStep={stepTempo} />
        <TempoStepButtons direction={1} size={buttonSize} onStep={stepTempo} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  row: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
});

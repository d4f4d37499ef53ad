import { memo, type ReactElement, type RefObject, useCallback } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTempoGesture } from '../../../hooks/metronome/useTempoGesture';

interface TempoTouchAreaProps {
  inputRef: RefObject<TextInput | null>;
}

/** Covers the dial and takes its touches, so that a drag on the number does not focus the field. */
export const TempoTouchArea = memo(function TempoTouchArea({
  inputRef,
}: TempoTouchAreaProps): ReactElement {
  const openKeypad = useCallback(() => inputRef.current?.focus(), [inputRef]);
  const gesture = useTempoGesture(openKeypad);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});

import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Platform, StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { addTap, getTappedBpm } from '../../rhythm/tapTempo';
import { useAppDispatch } from '../../state/hooks';
import { setBpm } from '../../state/slices/metronomeSlice';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function TapTempoButton(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const tapTimesMs = useRef<number[]>([]);

  function recordTap(tapTimeMs: number): void {
    tapTimesMs.current = addTap(tapTimesMs.current, tapTimeMs);
    const bpm = getTappedBpm(tapTimesMs.current);
    if (bpm !== null) dispatch(setBpm(bpm));
  }

  function handleTouchDown({ nativeEvent }: GestureResponderEvent): void {
    // A busy JS thread does not delay the touch's own timestamp.
    recordTap(nativeEvent.timestamp);
  }

  return (
    <AppPressable
      aria-label={t('home.tapTempo')}
      // Unlike `onPressIn`, this also reports a second finger that lands before the first has lifted.
      onResponderStart={handleTouchDown}
      // TalkBack activates the button without a touch. VoiceOver simulates one.
      accessibilityActions={Platform.select({ android: [{ name: 'activate' }] })}
      onAccessibilityAction={() => recordTap(performance.now())}
      style={[styles.button, { backgroundColor: colors.surfaceInset }]}
    >
      <Icon name="hand-left-outline" size={24} />
      <AppText variant="label" maxScale={1.4}>
        {t('home.tap')}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: '28%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
});

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayout } from '../../hooks/useLayout';
import { useSwipeToDismiss } from '../../hooks/useSwipeToDismiss';
import { AppText } from './AppText';
import { Button } from './Button';
import { NowPlayingBar } from './NowPlayingBar';

interface SheetProps {
  title: string;
  /** Defaults to "Done". */
  closeLabel?: string;
  /** A control between the title and the close button. */
  headerAccessory?: ReactNode;
  /** True while the sheet has its own Stop button, which hides the now-playing bar. */
  isSourceVisible?: boolean;
  /** Usually a `SheetScrollView` or a list. */
  children: ReactNode;
}

/** The frame of a sheet route: a bottom sheet on a phone, a centred dialog on a tablet. */
export function Sheet({
  title,
  closeLabel,
  headerAccessory,
  isSourceVisible = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sizeClass, sheetWidth } = useLayout();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const isDialog = sizeClass === 'tablet';

  function closeSheet(): void {
    // Blurring commits a half-typed number.
    Keyboard.dismiss();
    // A second tap during the closing animation must not pop the screen below.
    if (navigation.isFocused()) navigation.goBack();
  }

  const { gesture, animatedStyle } = useSwipeToDismiss(closeSheet);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + SPACING.md }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={closeSheet}
        style={[
          styles.sheet,
          {
            width: sheetWidth,
            backgroundColor: colors.background,
            boxShadow: `0 0 0 1px ${colors.outline}`,
          },
          isDialog ? styles.dialog : { paddingBottom: insets.bottom },
          animatedStyle,
        ]}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: colors.outline }]} />
            <View style={styles.header}>
              <AppText role="heading" variant="heading" maxScale={1.4} style={styles.title}>
                {title}
              </AppText>
              {headerAccessory}
              <Button
                label={closeLabel ?? t('common.done')}
                variant="plain"
                size="small"
                onPress={closeSheet}
              />
            </View>
          </View>
        </GestureDetector>
        <View style={styles.body}>{children}</View>
        {!isSourceVisible && <NowPlayingBar />}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  sheet: {
    flex: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  dialog: { maxHeight: 820, marginVertical: SPACING.xl, borderRadius: RADIUS.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: 20,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
  body: { flex: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useLayout } from '../../hooks/useLayout';
import { NowPlayingBar } from './NowPlayingBar';

interface ScreenProps {
  /** True while the playing source's own Stop button is in view, which hides the now-playing bar. */
  isSourceVisible?: boolean;
  children: ReactNode;
}

/** The frame of a screen inside the tabs: safe areas, the keyboard and the now-playing bar. */
export function Screen({ isSourceVisible = false, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { contentWidth } = useLayout();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        style={[
          styles.safeArea,
          { width: contentWidth, marginTop: insets.top, marginRight: insets.right },
        ]}
      >
        <View style={styles.fill}>{children}</View>
        {!isSourceVisible && <NowPlayingBar />}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  safeArea: { flex: 1, alignSelf: 'flex-end' },
});

import type { ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { AppText } from '../../src/components/common/AppText';
import { IconButton } from '../../src/components/common/IconButton';
import { RADIUS, SPACING } from '../../src/constants/theme';
import { useTheme } from '../../src/context/ThemeContext';
import { AudioSessionSection } from './AudioSessionSection';
import { DataSection } from './DataSection';
import type { InspectorServices } from './InspectorServices';
import { LiveStatusSection } from './LiveStatusSection';
import { VoiceSection } from './VoiceSection';
import { WatchSection } from './WatchSection';

const PANEL_WIDTH = 400;

interface InspectorPanelProps {
  services: InspectorServices;
  onRelaunch: () => void;
  onClose: () => void;
}

export function InspectorPanel({
  services,
  onRelaunch,
  onClose,
}: InspectorPanelProps): ReactElement {
  const { colors } = useTheme();
  // On a phone, the upper half of the app stays visible.
  const maxHeight = useWindowDimensions().width < 2 * PANEL_WIDTH ? '50%' : '100%';
  const themeStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    boxShadow: `0 8px 32px ${colors.scrim}`,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <View role="dialog" aria-label="Inspector" style={[styles.panel, themeStyle, { maxHeight }]}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading">
            Inspector
          </AppText>
          <IconButton icon="close" label="Close inspector" color="textMuted" onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled">
          <WatchSection watchLink={services.watchLink} />
          <LiveStatusSection liveStatus={services.liveStatus} />
          <VoiceSection shortcuts={services.shortcuts} />
          <AudioSessionSection audioSession={services.audioSession} />
          <DataSection storage={services.storage} onRelaunch={onRelaunch} />
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: SPACING.sm + (initialWindowMetrics?.insets.top ?? 0),
    bottom: SPACING.sm + (initialWindowMetrics?.insets.bottom ?? 0),
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: PANEL_WIDTH,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
  },
});

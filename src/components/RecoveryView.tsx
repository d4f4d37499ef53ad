import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { DEFAULT_METRONOME_STATE } from '../constants/defaultMetronomeState';
import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useAppDispatch } from '../state/hooks';
import { restoreMetronome } from '../state/slices/metronomeSlice';
import { stopPlayback } from '../state/slices/playbackSlice';
import { restoreOpenPresetId } from '../state/slices/presetsSlice';
import { AppText } from './common/AppText';
import { Button } from './common/Button';
import { EmptyState } from './common/EmptyState';

interface RecoveryViewProps {
  errorText: string;
  onRestart: () => void;
}

export function RecoveryView({ errorText, onRestart }: RecoveryViewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();

  useEffect(() => {
    // No Stop button is left on screen.
    dispatch(stopPlayback());
  }, [dispatch]);

  // The last setup is restored at launch, so one that causes the error would cause it every time.
  function restartWithDefaultSetup(): void {
    dispatch(restoreMetronome(DEFAULT_METRONOME_STATE));
    dispatch(restoreOpenPresetId(null));
    onRestart();
  }

  return (
    <SafeAreaView style={[styles.container, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="construct"
          tone="downbeat"
          message={t('storage.recovery.title')}
          description={t('storage.recovery.description')}
        >
          <Button label={t('storage.recovery.restart')} icon="refresh" onPress={onRestart} />
          <Button
            label={t('storage.recovery.restartWithDefaults')}
            variant="surface"
            onPress={restartWithDefaultSetup}
          />
          <View style={[styles.details, { backgroundColor: colors.surfaceInset }]}>
            <AppText variant="captionBold" color="textMuted">
              {t('storage.recovery.details')}
            </AppText>
            <AppText selectable variant="caption" color="textMuted">
              {errorText}
            </AppText>
          </View>
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
  details: {
    gap: SPACING.xs,
    marginTop: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
